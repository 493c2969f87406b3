import type { ParseKeys } from 'i18next';
import type { LocalizedText } from '../../i18n/i18n.ts';
import { translateDestinationText } from '../../shared/destinationText.ts';

type TitleKey = Extract<
  ParseKeys,
  `advisories.${'closure' | 'notice'}${'' | 'Edited'}Title`
>;

export function buildAdvisoryTitle(
  key: TitleKey,
  destinationName: string,
): LocalizedText {
  return (t, locale) =>
    t(key, { destination: translateDestinationText(destinationName, locale) });
}
