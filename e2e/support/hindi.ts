import { i18n } from '../../src/i18n/i18n';

/** The app's Hindi text, for locators. */
export const hindi = i18n.getFixedT('hi');

/** Matches a control whose name continues with a subtitle or an amount. */
export function matchPrefix(text: string) {
  return new RegExp(`^${text}`);
}
