import { z } from 'zod';
import { instantSchema } from './inputSchemas.ts';
import { PAGE_SIZE } from '../database/keyset.ts';
import { toMessageKey } from '../i18n/i18n.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** An opaque query parameter that holds the sort key of a page's last row. */
export function createCursorSchema<Key>(
  keySchema: z.ZodType<Key>,
): z.ZodOptional<z.ZodType<Key, string>> {
  return z
    .string()
    .transform((cursor, context) => {
      try {
        return keySchema.parse(
          JSON.parse(Buffer.from(cursor, 'base64url').toString()),
        );
      } catch {
        context.addIssue({
          code: 'custom',
          message: toMessageKey('input.cursor'),
        });
        return z.NEVER;
      }
    })
    .optional();
}

export function toPage<Row>(
  rows: Row[],
  getCursorKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || !lastItem) return { items, nextCursor: null };

  const cursorJson = JSON.stringify(getCursorKey(lastItem));
  return { items, nextCursor: Buffer.from(cursorJson).toString('base64url') };
}

/** Wraps all `items` of a bounded list in one page, with a null `nextCursor`. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export interface CreationKey {
  createdAt: Date;
  id: string;
}

export const creationCursorSchema = createCursorSchema<CreationKey>(
  z.object({ createdAt: instantSchema, id: z.uuid() }),
);

export function getCreationKey({ createdAt, id }: CreationKey): CreationKey {
  return { createdAt, id };
}
