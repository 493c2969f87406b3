// The app's tests import this too.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LOCALES, type Resource } from '../../src/shared/locales.ts';

type Features = Record<string, Resource>;

const PLURAL_SUFFIX = /_(one|other)$/;

function listEntries(features: Features) {
  return Object.entries(features).flatMap(([feature, { en, hi }]) =>
    Object.keys({ ...en, ...hi }).map((name) => ({
      key: `${feature}.${name}`,
      en: en[name],
      hi: hi[name],
    })),
  );
}

function listBaseKeys(features: Features): Set<string> {
  return new Set(
    listEntries(features).map(({ key }) => key.replace(PLURAL_SUFFIX, '')),
  );
}

function formatParameters(text = ''): string {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
}

/** The concatenated source files and templates of `directory`. */
export function readSources(directory: string): string {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'utf8'))
    .join('\n');
}

/** Keys that one language lacks, and plural keys that lack their other form. */
export function findMissingKeys(features: Features): string[] {
  const entries = listEntries(features);
  const keys = new Set(entries.map(({ key }) => key));
  const untranslatedKeys = entries.flatMap((entry) =>
    LOCALES.filter((locale) => !entry[locale]).map(
      (locale) => `${entry.key} (${locale})`,
    ),
  );
  const pluralForms = [...keys]
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) =>
      ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)),
    );
  return [...untranslatedKeys, ...pluralForms.filter((key) => !keys.has(key))];
}

export function findKeysWithDifferentParameters(features: Features): string[] {
  return listEntries(features)
    .filter(({ en, hi }) => formatParameters(en) !== formatParameters(hi))
    .map(({ key }) => key);
}

/** Keys that `sources` never has as a string literal. */
export function findUnusedKeys(features: Features, sources: string): string[] {
  const literals = new Set(sources.match(/(?<=['"])\w+\.\w+(?=['"])/g));
  return [...listBaseKeys(features)].filter((key) => !literals.has(key));
}

/** Keys of a template's `t` helper that no resource defines. The compiler checks those in TypeScript. */
export function findUndefinedTemplateKeys(
  features: Features,
  sources: string,
): string[] {
  const definedKeys = listBaseKeys(features);
  const templateKeys = sources.match(/(?<=[{(~]t ['"])[\w.]+/g) ?? [];
  return templateKeys.filter((key) => !definedKeys.has(key));
}
