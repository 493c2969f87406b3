import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import type { Advisory, AdvisoryInput } from './schemas.ts';

export interface AdvisoryRow extends Advisory {
  liftedAt: Date | null;
}

/** Selects an AdvisoryRow from advisoryTables. */
export const advisoryColumns = sql`
  advisories.id, advisories.destination_id, destinations.name AS destination_name,
  advisories.text, advisories.start_date, advisories.end_date, advisories.is_closure,
  advisories.created_at, advisories.lifted_at`;

export const advisoryTables = sql`
  advisories JOIN destinations ON destinations.id = advisories.destination_id`;

export function findAdvisoryForUpdate(
  transaction: Transaction,
  advisoryId: string,
): Promise<AdvisoryRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      WITH advisories AS (
        SELECT * FROM advisories WHERE id = ${advisoryId} FOR NO KEY UPDATE
      )
      SELECT ${advisoryColumns} FROM ${advisoryTables}`,
  );
}

/** Includes the advisories whose first day is still to come. */
export function listCurrentAdvisories(
  database: Database,
  today: CalendarDate,
): Promise<AdvisoryRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${advisoryColumns} FROM ${advisoryTables}
      WHERE lifted_at IS NULL AND end_date >= ${today}
      ORDER BY is_closure DESC, start_date, advisories.id`,
  );
}

export function listBookingAdvisories(
  database: Database,
  bookingId: string,
): Promise<AdvisoryRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${advisoryColumns} FROM ${advisoryTables}
      WHERE advisories.id IN (
        SELECT advisory_id FROM booking_advisories WHERE booking_id = ${bookingId}
      )
      ORDER BY is_closure DESC, start_date, advisories.id`,
  );
}

/** The advisories of every booking of a departure, each with the booking that it affects. */
export function listAdvisoriesByBooking(
  database: Database,
  departureId: string,
): Promise<(AdvisoryRow & { bookingId: string })[]> {
  return queryRows(
    database,
    sql`
      SELECT ${advisoryColumns}, booking_id FROM ${advisoryTables}
      JOIN booking_advisories ON advisory_id = advisories.id
      JOIN bookings ON bookings.id = booking_id
      WHERE departure_id = ${departureId}
      ORDER BY advisories.is_closure DESC, start_date, advisories.id`,
  );
}

export function insertAdvisory(
  transaction: Transaction,
  advisory: AdvisoryInput & { createdBy: string; createdAt: Date },
): Promise<{ id: string }> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO advisories (
        destination_id, text, start_date, end_date, is_closure, created_by, created_at
      ) VALUES (
        ${advisory.destinationId}, ${advisory.text}, ${advisory.startDate},
        ${advisory.endDate}, ${advisory.isClosure}, ${advisory.createdBy},
        ${advisory.createdAt}
      )
      RETURNING id`,
  );
}

export function updateAdvisory(
  transaction: Transaction,
  advisoryId: string,
  input: AdvisoryInput,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE advisories
      SET destination_id = ${input.destinationId}, text = ${input.text},
        start_date = ${input.startDate}, end_date = ${input.endDate},
        is_closure = ${input.isClosure}
      WHERE id = ${advisoryId}`,
  );
}

export function markAdvisoryLifted(
  transaction: Transaction,
  advisoryId: string,
  now: Date,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE advisories SET lifted_at = ${now} WHERE id = ${advisoryId}`,
  );
}
