import type { Coordinates, MapPin } from '../../services/device/map/pinMap';

// At the initial zoom, a pin is about 0.25° tall.
const OVERLAP_DISTANCE_DEGREES = 0.25;
const COINCIDENT_DISTANCE_DEGREES = 0.1;

function calculateDistanceDegrees(
  first: Coordinates,
  second: Coordinates,
): number {
  return Math.hypot(first.lat - second.lat, first.lon - second.lon);
}

/**
 * Separates pins that would overlap, without changing their coordinates: the northern
 * one is drawn above its point and, if that is not enough, the southern one below.
 */
export function calculateAnchorY(
  point: Coordinates,
  allPoints: Coordinates[],
): MapPin['anchorY'] {
  const overlapsSouthernPin = allPoints.some(
    (other) =>
      other.lat < point.lat &&
      calculateDistanceDegrees(point, other) < OVERLAP_DISTANCE_DEGREES,
  );
  if (overlapsSouthernPin) return 1;

  const coincidesWithNorthernPin = allPoints.some(
    (other) =>
      other.lat > point.lat &&
      calculateDistanceDegrees(point, other) < COINCIDENT_DISTANCE_DEGREES,
  );
  return coincidesWithNorthernPin ? 0 : 0.5;
}
