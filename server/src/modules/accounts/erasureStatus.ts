import { z } from 'zod';
import { queryOneRow, sql, type Database } from '../../database/query.ts';

const MAX_USER_COUNT = 100;

export const erasureStatusQuerySchema = z.object({
  userIds: z
    .string()
    .default('')
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(z.uuid()).max(MAX_USER_COUNT))
    .meta({
      description:
        'The users whom the phone holds data of, separated by commas.',
    }),
});

export const erasureStatusSchema = z
  .object({
    erasedUserIds: z
      .array(z.string())
      .meta({ description: 'Those of `userIds` who are erased.' }),
    lastErasedAt: z
      .date()
      .nullable()
      .meta({ description: 'The latest erasure of any account.' }),
  })
  .meta({ id: 'ErasureStatus' });

export function getErasureStatus(
  database: Database,
  userIds: string[],
): Promise<z.output<typeof erasureStatusSchema>> {
  return queryOneRow(
    database,
    sql`
      SELECT
        to_json(ARRAY(
          SELECT id FROM users WHERE id = ANY (${userIds}) AND erased_at IS NOT NULL
        )) AS erased_user_ids,
        (SELECT max(erased_at) FROM users) AS last_erased_at`,
  );
}
