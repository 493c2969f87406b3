import type { Coordinates, MapPin } from '../../services/device/map/pinMap';

// At the initial zoom on a small phone, a pin is about 0.3° tall.
const OVERLAP_DISTANCE_DEGREES = 0.3;

/**
 * Separates pins that would overlap, without changing their coordinates: the northern
 * one is drawn above its point, and the southern one below.
 */
export function calculateAnchorY(
  point: Coordinates,
  allPoints: Coordinates[],
): MapPin['anchorY'] {
  const neighbours = allPoints.filter(
    ({ lat, lon }) =>
      Math.hypot(lat - point.lat, lon - point.lon) < OVERLAP_DISTANCE_DEGREES,
  );
  const hasNorthernNeighbour = neighbours.some(({ lat }) => lat > point.lat);
  const hasSouthernNeighbour = neighbours.some(({ lat }) => lat < point.lat);
  if (hasNorthernNeighbour === hasSouthernNeighbour) return 0.5;
  return hasSouthernNeighbour ? 1 : 0;
}
