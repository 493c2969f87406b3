import {
  isInIndia,
  OUTSIDE_INDIA_MESSAGE,
  parseCoordinates,
} from '../../../../server/src/shared/coordinates';
import { parseInteger } from '../../../components/editor/integerField';
import { removeBlankItems } from '../../../components/editor/TextListField';
import type {
  Destination,
  DestinationInput,
} from '../../../services/api/generatedApi';

export interface DestinationValues extends Pick<
  Destination,
  'name' | 'picture' | 'highlights' | 'alternativeNames' | 'bestSeason'
> {
  coordinates: string;
  altitudeMetres: string;
}

export function buildDestinationValues(
  stored?: Destination,
): DestinationValues {
  return {
    name: stored?.name ?? '',
    picture: stored?.picture ?? null,
    highlights: stored?.highlights ?? [],
    alternativeNames: stored?.alternativeNames ?? [],
    bestSeason: stored?.bestSeason ?? '',
    coordinates: stored ? `${stored.lat}, ${stored.lon}` : '',
    altitudeMetres: String(stored?.altitudeMetres ?? ''),
  };
}

export function validateCoordinates(text: string): true | string {
  const coordinates = parseCoordinates(text);
  if (!coordinates)
    return 'Enter the latitude and longitude, such as 32.99, 74.93.';
  return isInIndia(coordinates) || OUTSIDE_INDIA_MESSAGE;
}

/** Expects values that have passed their fields' rules. */
export function toDestinationInput({
  picture,
  coordinates,
  ...values
}: DestinationValues): DestinationInput {
  return {
    ...values,
    ...(parseCoordinates(coordinates) ?? { lat: 0, lon: 0 }),
    highlights: removeBlankItems(values.highlights),
    alternativeNames: removeBlankItems(values.alternativeNames),
    altitudeMetres: parseInteger(values.altitudeMetres),
    imageId: picture?.id ?? null,
  };
}
