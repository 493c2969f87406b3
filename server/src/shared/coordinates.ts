import { normalizeTypedText } from './typedText.ts';

// India's bounding box, which also rejects a swapped pair.
export const LATITUDE_RANGE = { min: 6, max: 38 };
export const LONGITUDE_RANGE = { min: 68, max: 98 };

export const OUTSIDE_INDIA_MESSAGE =
  'That is outside India. Give the latitude first, such as 32.99, 74.93.';

const COORDINATES_PATTERN =
  /^\(?(\d+(?:\.\d+)?) ?°? ?n?(?:, ?| )(\d+(?:\.\d+)?) ?°? ?e?\)?$/i;

export interface Coordinates {
  lat: number;
  lon: number;
}

/** Reads a pair as a maps app copies it: `32.99, 74.93` or `32.99° N, 74.93° E`. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const [, lat, lon] = COORDINATES_PATTERN.exec(normalizeTypedText(text)) ?? [];
  return lat && lon ? { lat: Number(lat), lon: Number(lon) } : undefined;
}

export function isInIndia({ lat, lon }: Coordinates): boolean {
  return (
    lat >= LATITUDE_RANGE.min &&
    lat <= LATITUDE_RANGE.max &&
    lon >= LONGITUDE_RANGE.min &&
    lon <= LONGITUDE_RANGE.max
  );
}
