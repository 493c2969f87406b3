import type { Context } from '../../context.ts';
import { InvalidInputError, NotFoundError } from '../../http/errors.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { insertDeparture } from './departureQueries.ts';
import { findPackage } from './packageQueries.ts';
import type { Departure } from './schemas.ts';
import type { DepartureInput } from './staffSchemas.ts';

export async function createDeparture(
  { pool, clock }: Context,
  input: DepartureInput,
): Promise<Departure> {
  const now = clock.now();
  if (input.startDate < toIndiaDate(now)) {
    throw new InvalidInputError({ startDate: 'That date has passed.' });
  }
  if (!(await findPackage(pool, input.packageId, now))) {
    throw new NotFoundError('package');
  }
  return insertDeparture(pool, input);
}
