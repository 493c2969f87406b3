/** Builds a link that opens the app at `path`, such as `bookings/<id>`. */
export function buildAppLink(path: string): string {
  return `pamposh://${path}`;
}
