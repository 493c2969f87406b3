import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import ionicons from '@iconify-json/ion/icons.json' with { type: 'json' };
import { memoize } from 'es-toolkit';
import Handlebars, { type HelperOptions } from 'handlebars';
import type { ParseKeys } from 'i18next';
import { getTranslator } from '../i18n/i18n.ts';
import type { Locale } from '../shared/locales.ts';
import { formatCalendarDate, formatIndiaTime } from '../utils/calendarDates.ts';
import { formatCount } from '../utils/formatCount.ts';
import { formatRupees } from '../utils/money.ts';

const TEMPLATE_DIRECTORY = join(import.meta.dirname, '../../templates');
const PARTIAL_DIRECTORY = join(TEMPLATE_DIRECTORY, 'partials');
const ICONS: Record<string, { body: string }> = ionicons.icons;

function renderIcon(name: string): Handlebars.SafeString {
  const icon = ICONS[name];
  if (!icon)
    throw new Error(`renderIcon: unknown Ionicons name (name=${name})`);
  return new Handlebars.SafeString(
    `<svg class="icon" viewBox="0 0 512 512" aria-hidden="true">${icon.body}</svg>`,
  );
}

const loadTemplate = memoize((path: string) =>
  Handlebars.compile(readFileSync(path, 'utf8'), {
    strict: true,
    // Otherwise a partial's indentation is added to each line of a multi-line value.
    preventIndent: true,
  }),
);

function getLocale({ data }: HelperOptions): Locale {
  return (data as { locale: Locale }).locale;
}

Handlebars.registerHelper({
  t: (key: ParseKeys, options: HelperOptions) =>
    getTranslator(getLocale(options))(
      key,
      options.hash as Record<string, unknown>,
    ),
  renderIcon,
  formatCalendarDate: (date: string, options: HelperOptions) =>
    formatCalendarDate(date, getLocale(options)),
  formatIndiaTime: (instant: Date, options: HelperOptions) =>
    formatIndiaTime(instant, undefined, getLocale(options)),
  formatCount,
  formatRupees,
});

for (const fileName of readdirSync(PARTIAL_DIRECTORY)) {
  Handlebars.registerPartial(
    basename(fileName, '.hbs'),
    loadTemplate(join(PARTIAL_DIRECTORY, fileName)),
  );
}

export interface TemplateOptions {
  /** The language of the `t` and date helpers. A template reads it as `@locale`. */
  locale?: Locale;
  directory?: string;
}

/** Renders `<name>.hbs`, escaping every value. */
export function renderTemplate(
  name: string,
  values: object,
  { locale = 'en', directory = TEMPLATE_DIRECTORY }: TemplateOptions = {},
): string {
  return loadTemplate(join(directory, `${name}.hbs`))(values, {
    data: { locale },
  });
}
