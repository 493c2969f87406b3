import { translateDestinationText } from '../../server/src/shared/destinationText';
import { getLocale } from '../i18n/i18n';

/** A destination's name, season or highlight in the current language. */
export function formatDestinationText(text: string): string {
  return translateDestinationText(text, getLocale());
}

export function formatDestinationNames(names: string[]): string {
  return names.map(formatDestinationText).join(', ');
}
