import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';
import { z } from 'zod';
import { UNKNOWN_ID } from '../support/builders.ts';

const SEED = Number(process.env.MUTATION_SEED ?? 1);
// MUTATION_RATIO=1 sends every variant, which is about 6,500 requests.
const SAMPLE_RATIO = Number(process.env.MUTATION_RATIO ?? 0.3);
const RANDOM_VALUE_COUNT = 2;

const TEXTS = [
  '',
  ' \n ',
  'NUL \0 character',
  'unpaired \ud800 surrogate',
  `'"\\%_:*&|!(<{$1\r\n\\`,
  '🌸 کٔشِیر कश्मीर \u202e',
  'constructor',
  '9'.repeat(30),
  'x'.repeat(5000),
];
const NUMBERS = [
  -1,
  0,
  0.5,
  1,
  10,
  99,
  2 ** 15,
  1e8,
  1e9,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
];
const DATES = [
  '0000-01-01',
  '2000-01-01',
  '2027-02-30',
  '2100-12-31',
  '9999-12-31',
];
const INSTANTS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '2027-03-03T10:00:00+23:59',
  '2027-03-03T10:00:00.9999999999Z',
  '2027-03-03T23:59:60Z',
];

function listBoundaryValues(value: unknown): unknown[] {
  if (typeof value === 'boolean') return [!value];
  if (typeof value === 'number') return NUMBERS;
  if (Array.isArray(value))
    return [[], [...value, ...value], Array(500).fill(value[0])];
  if (isPlainObject(value)) return [{}];
  if (z.uuid().safeParse(value).success)
    return [UNKNOWN_ID, value.toUpperCase(), `${value}\0`, 'constructor'];
  if (z.iso.date().safeParse(value).success) return DATES;
  if (z.iso.datetime().safeParse(value).success) return INSTANTS;
  return TEXTS;
}

export interface Mutation {
  description: string;
  value: unknown;
}

/** Returns copies of `record`, each with one field at any depth replaced. */
export function listMutations(record: object, recordPath: string): Mutation[] {
  return Object.entries(record).flatMap(([key, field]) =>
    listFieldMutations(field, `${recordPath}.${key}`).map(
      ({ description, value }) => ({
        description,
        value: Object.assign(structuredClone(record), { [key]: value }),
      }),
    ),
  );
}

function listFieldMutations(field: unknown, fieldPath: string): Mutation[] {
  const randomValues = fc.sample(
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    {
      seed: SEED + fc.hash(fieldPath),
      numRuns: RANDOM_VALUE_COUNT,
    },
  );
  const mutations = [
    undefined,
    null,
    [field, field],
    ...listBoundaryValues(field),
    ...randomValues,
  ].map((value) => ({
    description: `${fieldPath} = ${fc.stringify(value).slice(0, 80)}`,
    value,
  }));
  if (typeof field !== 'object') return mutations;
  return [...mutations, ...listMutations(field, fieldPath)];
}

/** Returns copies of `content` that are truncated or overwritten within the header. */
export function listFileMutations(content: Buffer): Buffer[] {
  return fc
    .sample(fc.nat(250), { seed: SEED, numRuns: 15 })
    .flatMap((offset) => [
      content.subarray(0, offset),
      Buffer.from(content).fill(0xff, offset, offset + 4),
    ]);
}

/** The same `name` and seed select the same variants, and at least one. */
export function sampleVariants<Variant>(
  variants: Variant[],
  name: string,
): Variant[] {
  const length = Math.ceil(variants.length * SAMPLE_RATIO);
  const [sample] = fc.sample(
    fc.subarray(variants, { minLength: length, maxLength: length }),
    {
      seed: SEED + fc.hash(name),
      numRuns: 1,
    },
  );
  return sample;
}
