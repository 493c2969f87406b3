import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { assertPackageReferences } from './assertPackageReferences.ts';
import { getPackage, getPackageForUpdate } from './getPackage.ts';
import { updatePackageRow } from './packageQueries.ts';
import { publishPackageChange } from './publishPackageChange.ts';
import type { TravelPackage } from './schemas.ts';
import { listPackageSeatsForUpdate } from './staffDepartureQueries.ts';
import type { PackageInput } from './staffSchemas.ts';

const DAYS_FIXED_MESSAGE =
  "Travellers have booked this trip, so its length can't change. Duplicate it to sell a longer or shorter one.";

export async function updatePackage(
  context: Context,
  packageId: string,
  input: PackageInput,
): Promise<TravelPackage> {
  await assertPackageReferences(context, input);
  await runInTransaction(context.pool, async (transaction) => {
    const departures = await listPackageSeatsForUpdate(transaction, packageId);
    const current = await getPackageForUpdate(transaction, packageId);

    // The end date of every booking, past ones included, derives from `days`.
    const hasBookedSeats = departures.some(
      ({ seatsBooked }) => seatsBooked > 0,
    );
    if (input.days !== current.days && hasBookedSeats) {
      throw new ConflictError('has_bookings', DAYS_FIXED_MESSAGE, {
        days: DAYS_FIXED_MESSAGE,
      });
    }

    await updatePackageRow(transaction, packageId, input);
    await publishPackageChange(transaction);
  });
  return getPackage(context, packageId);
}
