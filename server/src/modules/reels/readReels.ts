import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { compact } from 'es-toolkit';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  getCreationKey,
  toPage,
  type CreationKey,
  type Page,
} from '../../http/pagination.ts';
import {
  listPackageSummaries,
  type PackageSummaryRow,
} from '../catalogue/packages/packageQueries.ts';
import { buildPackageSummary } from '../catalogue/packages/packageSummary.ts';
import { buildMediaUrl, buildOptionalImage } from '../media/images.ts';
import { findReel, listReelRows, type ReelRow } from './queries.ts';
import type { EditableReel, Reel } from './schemas.ts';

function listLinkedPackages(
  { pool, clock }: Context,
  rows: ReelRow[],
): Promise<PackageSummaryRow[]> {
  const packageIds = compact(rows.map((row) => row.packageId));
  return listPackageSummaries(pool, packageIds, clock.now());
}

function buildReel(
  config: Config,
  row: ReelRow,
  packageRows: PackageSummaryRow[],
): Reel {
  const packageRow = packageRows.find(({ id }) => id === row.packageId);
  const travelPackage = packageRow
    ? buildPackageSummary(config, packageRow)
    : null;
  const cover = buildOptionalImage(config, row.coverImageId);
  return {
    ...row,
    videoUrl: buildMediaUrl(config, row.videoPath),
    cover,
    thumbUrl: (cover ?? travelPackage?.cover)?.cardUrl ?? null,
    packageId: travelPackage?.id ?? null,
    travelPackage,
  };
}

/** Returns null for a missing file, so that staff can still replace or remove its reel. */
function readVideoSizeBytes(
  config: Config,
  videoPath: string,
): Promise<number | null> {
  return stat(join(config.mediaDirectory, videoPath)).then(
    ({ size }) => size,
    () => null,
  );
}

export async function getReel(
  context: Context,
  reelId: string,
): Promise<EditableReel> {
  const { pool, config } = context;
  const row = await findReel(pool, reelId);
  if (!row) throw new NotFoundError('notFound.reel');
  return {
    ...buildReel(config, row, await listLinkedPackages(context, [row])),
    videoSizeBytes: await readVideoSizeBytes(config, row.videoPath),
  };
}

interface ReelListOptions {
  cursor?: CreationKey;
  /** If false, the reel of an inactive package is listed without its package. */
  includeInactivePackages: boolean;
}

export async function listReels(
  context: Context,
  { cursor, includeInactivePackages }: ReelListOptions,
): Promise<Page<Reel>> {
  const rows = await listReelRows(context.pool, cursor);
  const linkedPackages = await listLinkedPackages(context, rows);
  const visiblePackages = linkedPackages.filter(
    ({ active }) => active || includeInactivePackages,
  );
  const reels = rows.map((row) =>
    buildReel(context.config, row, visiblePackages),
  );
  return toPage(reels, getCreationKey);
}
