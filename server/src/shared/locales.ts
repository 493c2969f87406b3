export const LOCALES = ['en', 'hi'] as const;

export type Locale = (typeof LOCALES)[number];

/** The text of one feature. Both languages have the same keys and parameters. */
export type Resource = Record<Locale, Record<string, string>>;

type Translations<
  Features extends Record<string, Resource>,
  Language extends Locale,
> = {
  [Name in keyof Features]: Features[Name][Language];
};

/** Returns one language of `features`, in which a key is `<feature>.<name>`. */
export function selectTranslations<
  Features extends Record<string, Resource>,
  Language extends Locale,
>(features: Features, locale: Language): Translations<Features, Language> {
  return Object.fromEntries(
    Object.entries(features).map(([name, resource]) => [
      name,
      resource[locale],
    ]),
  ) as Translations<Features, Language>;
}
