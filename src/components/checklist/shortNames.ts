import { countBy } from 'es-toolkit';
import { getFirstName } from '../../utils/text';

/** Each first name, or the full name where two travellers share a first name. */
export function listShortNames(names: string[]): string[] {
  const countByFirstName = countBy(names, getFirstName);
  return names.map((name) =>
    countByFirstName[getFirstName(name)] === 1 ? getFirstName(name) : name,
  );
}
