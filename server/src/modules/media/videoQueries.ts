import {
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';

export interface VideoRow {
  id: string;
  path: string;
}

export function insertVideo(
  database: Database,
  { id, path }: VideoRow,
  now: Date,
): Promise<void> {
  return writeOneRow(
    database,
    sql`INSERT INTO videos (id, path, created_at) VALUES (${id}, ${path}, ${now})`,
  );
}

export function findVideoForUpdate(
  transaction: Transaction,
  videoId: string,
): Promise<VideoRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`SELECT id, path FROM videos WHERE id = ${videoId} FOR NO KEY UPDATE`,
  );
}

export function deleteUnusedVideoRows(
  database: Database,
  createdBefore: Date,
): Promise<VideoRow[]> {
  return queryRows(
    database,
    sql`
      DELETE FROM videos
      WHERE created_at < ${createdBefore}
        AND NOT EXISTS (SELECT FROM reels WHERE video_id = videos.id)
      RETURNING id, path`,
  );
}
