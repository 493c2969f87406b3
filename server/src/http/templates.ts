import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import ionicons from '@iconify-json/ion/icons.json' with { type: 'json' };
import { memoize } from 'es-toolkit';
import Handlebars from 'handlebars';
import { formatCalendarDate } from '../utils/calendarDates.ts';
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

Handlebars.registerHelper({
  renderIcon,
  formatCalendarDate,
  formatCount,
  formatRupees,
});

for (const fileName of readdirSync(PARTIAL_DIRECTORY)) {
  Handlebars.registerPartial(
    basename(fileName, '.hbs'),
    loadTemplate(join(PARTIAL_DIRECTORY, fileName)),
  );
}

/** Renders `<name>.hbs`, escaping every value. */
export function renderTemplate(
  name: string,
  values: object,
  templateDirectory: string = TEMPLATE_DIRECTORY,
): string {
  return loadTemplate(join(templateDirectory, `${name}.hbs`))(values);
}
