import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { dateRangeSchema } from '../../http/inputSchemas.ts';
import { parseInput } from '../../http/parseInput.ts';
import { formatCalendarDate, toIndiaDate } from '../../utils/calendarDates.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { publishPackageChange } from '../catalogue/publishPackageChange.ts';
import {
  deleteSeasonRow,
  findOverlappingSeason,
  findSeasonForUpdate,
  insertSeason,
  lockPackages,
  replaceSeasonPackages,
  updateSeasonRow,
} from './queries.ts';
import { getSeason } from './readSeasons.ts';
import type { Season, SeasonChanges, SeasonInput } from './schemas.ts';

export async function createSeason(
  context: Context,
  session: Session,
  input: SeasonInput,
): Promise<Season> {
  const now = context.clock.now();
  const seasonId = await createOnce(context, async (transaction) => {
    await assertDatesAvailable(transaction, input, now);
    const { id } = await insertSeason(transaction, input);
    await replaceSeasonPackages(transaction, id, input.packageIds);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'createSeason',
      description: `Season added: ${input.name}`,
      recordType: 'season',
      recordId: id,
      after: input,
    });
    await publishPackageChange(transaction);
    return id;
  });
  return getSeason(context, seasonId);
}

export function editSeason(
  { pool, clock }: Context,
  session: Session,
  seasonId: string,
  { expected, ...changes }: SeasonChanges,
): Promise<Season> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const before = await getSeasonForUpdate(transaction, seasonId);
    const input = { ...before, ...changes };
    await assertDatesAvailable(transaction, input, now, seasonId);
    await updateSeasonRow(transaction, seasonId, input);
    await replaceSeasonPackages(transaction, seasonId, input.packageIds);

    const after = await getSeasonForUpdate(transaction, seasonId);
    assertNoEditConflict(before, after, expected, summarizeSeason);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'editSeason',
      description: `Season edited: ${after.name}`,
      recordType: 'season',
      recordId: seasonId,
      before,
      after,
    });
    await publishPackageChange(transaction);
    return after;
  });
}

export function deleteSeason(
  { pool, clock }: Context,
  session: Session,
  seasonId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const before = await getSeasonForUpdate(transaction, seasonId);
    await deleteSeasonRow(transaction, seasonId);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'deleteSeason',
      description: `Season deleted: ${before.name}`,
      recordType: 'season',
      recordId: seasonId,
      before,
    });
    await publishPackageChange(transaction);
  });
}

async function getSeasonForUpdate(
  transaction: Transaction,
  seasonId: string,
): Promise<Season> {
  const season = await findSeasonForUpdate(transaction, seasonId);
  if (!season) throw new NotFoundError('notFound.season');
  return season;
}

/** Locks the packages of `input`, so that no overlapping season is saved concurrently. */
async function assertDatesAvailable(
  transaction: Transaction,
  input: SeasonInput,
  now: Date,
  editedSeasonId?: string,
): Promise<void> {
  parseInput(dateRangeSchema, input);
  if (input.endDate < toIndiaDate(now))
    throw new InvalidInputError({ endDate: 'That date has passed.' });

  const packageCount = await lockPackages(transaction, input.packageIds);
  if (packageCount < input.packageIds.length)
    throw new InvalidInputError({
      packageIds: 'Choose packages from the list.',
    });

  const overlap = await findOverlappingSeason(
    transaction,
    input,
    editedSeasonId,
  );
  if (!overlap) return;
  const { packageTitle, name, startDate, endDate } = overlap;
  const message = `${packageTitle} already has the season ${name}, from ${formatCalendarDate(startDate)} to ${formatCalendarDate(endDate)}. Choose other dates, or leave that package out.`;
  const fieldPath = input.startDate < startDate ? 'endDate' : 'startDate';
  throw new ConflictError('season_overlap', message, { [fieldPath]: message });
}

function summarizeSeason(stored: Season): FieldSummaries<SeasonChanges> {
  return {
    name: ['Name', stored.name],
    startDate: ['First night', formatCalendarDate(stored.startDate)],
    endDate: ['Last night', formatCalendarDate(stored.endDate)],
    surchargePercent: ['Costs more by', `${stored.surchargePercent}%`],
    packageIds: ['Packages', stored.packageTitles.join(', ')],
  };
}
