export function formatAltitude(altitudeMetres: number): string {
  return `${altitudeMetres.toLocaleString('en-IN')} m`;
}
