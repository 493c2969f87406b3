import pg from 'pg';
import type { Context } from '../../context.ts';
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

const FOREIGN_KEY_VIOLATION = '23503';

export function deletePackage(
  context: Context,
  packageId: string,
): Promise<void> {
  return deleteUnbooked(context, 'package', async (transaction) => {
    // The cascade alone would lock the departures after the package.
    await lockPackageSales(transaction, packageId);
    return deletePackageRow(transaction, packageId);
  });
}

export function deleteDeparture(
  context: Context,
  departureId: string,
): Promise<void> {
  return deleteUnbooked(context, 'departure', (transaction) =>
    deleteDepartureRow(transaction, departureId),
  );
}

/** The foreign key decides, because it also covers a concurrent booking. */
async function deleteUnbooked(
  { pool }: Context,
  resourceName: string,
  deleteRow: (transaction: Transaction) => Promise<number>,
): Promise<void> {
  try {
    await runInTransaction(pool, async (transaction) => {
      const rowCount = await deleteRow(transaction);
      if (rowCount === 0) throw new NotFoundError(resourceName);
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
