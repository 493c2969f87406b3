import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { type CreationKey } from '../../http/pagination.ts';
import type { ReelInput } from './schemas.ts';

export interface ReelRow extends ReelInput, CreationKey {
  videoPath: string;
}

const selectReels = sql`
  SELECT reels.id, video_id, videos.path AS video_path, cover_image_id, title, caption,
    package_id, reels.created_at
  FROM reels JOIN videos ON videos.id = video_id`;

export function findReel(
  database: Database,
  reelId: string,
): Promise<ReelRow | undefined> {
  return queryOptionalRow(
    database,
    sql`${selectReels} WHERE reels.id = ${reelId}`,
  );
}

/** Lock a reel after its package and its video. */
export function findReelForUpdate(
  transaction: Transaction,
  reelId: string,
): Promise<ReelInput | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      SELECT video_id, cover_image_id, title, caption, package_id FROM reels
      WHERE id = ${reelId} FOR NO KEY UPDATE`,
  );
}

export function listReelRows(
  database: Database,
  cursor: CreationKey | undefined,
): Promise<ReelRow[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`reels.created_at`, id: sql`reels.id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      ${selectReels}
      WHERE ${isAfterCursor} ${orderAndLimit}`,
  );
}

export function insertReel(
  database: Database,
  input: ReelInput,
  now: Date,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO reels (video_id, cover_image_id, title, caption, package_id, created_at)
      VALUES (
        ${input.videoId}, ${input.coverImageId}, ${input.title}, ${input.caption},
        ${input.packageId}, ${now}
      )
      RETURNING id`,
  );
}

export function updateReelRow(
  database: Database,
  reelId: string,
  input: ReelInput,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      UPDATE reels SET video_id = ${input.videoId}, cover_image_id = ${input.coverImageId},
        title = ${input.title}, caption = ${input.caption}, package_id = ${input.packageId}
      WHERE id = ${reelId}`,
  );
}

export function deleteReelRow(
  database: Database,
  reelId: string,
): Promise<void> {
  return writeOneRow(database, sql`DELETE FROM reels WHERE id = ${reelId}`);
}
