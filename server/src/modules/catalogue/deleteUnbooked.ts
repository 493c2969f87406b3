import pg from 'pg';
import type { Context, Session } from '../../context.ts';
import { queryRows, sql, type Sql } from '../../database/query.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { deletePackageRow } from './packages/packageQueries.ts';
import { publishPackageChange } from './publishPackageChange.ts';
import {
  deleteDepartureRow,
  lockPackageSales,
} from './departures/staffDepartureQueries.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { findDepartureForUpdate } from './departures/departureQueries.ts';
import { describeDeparture } from './departures/describeDeparture.ts';
import { getEditableDeparture } from './departures/readDepartures.ts';
import { getEditablePackage } from './packages/getEditablePackage.ts';

const FOREIGN_KEY_VIOLATION = '23503';

export function deletePackage(
  context: Context,
  session: Session,
  packageId: string,
): Promise<void> {
  return deleteUnbooked(context, 'package', async (transaction) => {
    // The cascade alone would lock the departures after the package.
    await lockPackageSales(transaction, packageId);
    const before = await getEditablePackage(
      transaction,
      context.config,
      packageId,
    );
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'deletePackage',
      description: `Package deleted: ${before.title}`,
      recordType: 'package',
      recordId: packageId,
      before,
    });
    await assertNoReservations(transaction, sql`package_id = ${packageId}`);
    return deletePackageRow(transaction, packageId);
  });
}

export function deleteDeparture(
  context: Context,
  session: Session,
  departureId: string,
): Promise<void> {
  return deleteUnbooked(context, 'departure', async (transaction) => {
    await findDepartureForUpdate(transaction, departureId, context.clock.now());
    const before = await getEditableDeparture(transaction, departureId);
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'deleteDeparture',
      description: `Departure deleted: ${await describeDeparture(transaction, departureId)}`,
      recordType: 'departure',
      recordId: departureId,
      before,
    });
    await assertNoReservations(
      transaction,
      sql`departures.id = ${departureId}`,
    );
    return deleteDepartureRow(transaction, departureId);
  });
}

/** A departure's deletion cascades to its reservations, so only cancelled ones that cost nothing may remain. */
async function assertNoReservations(
  transaction: Transaction,
  departureCondition: Sql,
): Promise<void> {
  const rows = await queryRows(
    transaction,
    sql`
      SELECT FROM reservations JOIN departures ON departures.id = departure_id
      WHERE ${departureCondition} AND (status <> 'cancelled' OR effective_cost_paise > 0)
        AND NOT EXISTS (SELECT FROM bookings WHERE bookings.departure_id = departures.id)`,
  );
  if (rows.length === 0) return;
  throw new ConflictError(
    'has_reservations',
    'A hotel or a driver is reserved for it. Cancel that on the manifest first, or take it off sale instead.',
  );
}

/** Relies on the foreign key violation, which also covers a concurrent booking. */
async function deleteUnbooked(
  { pool }: Context,
  resourceName: 'package' | 'departure',
  deleteRow: (transaction: Transaction) => Promise<number>,
): Promise<void> {
  try {
    await runInTransaction(pool, async (transaction) => {
      const rowCount = await deleteRow(transaction);
      if (rowCount === 0) throw new NotFoundError(`notFound.${resourceName}`);
      await publishPackageChange(transaction);
    });
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === FOREIGN_KEY_VIOLATION
    ) {
      throw new ConflictError(
        'has_bookings',
        `This ${resourceName} has bookings, so it can't be deleted. Take it off sale instead.`,
      );
    }
    throw error;
  }
}
