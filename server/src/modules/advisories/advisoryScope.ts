import type { Database } from '../../database/query.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { listDestinationRows } from '../catalogue/destinations/destinationQueries.ts';
import type { AdvisoryScope } from './schemas.ts';

export async function assertValidScope(
  database: Database,
  { destinationId, endDate }: AdvisoryScope,
  now: Date,
): Promise<void> {
  const destinations = await listDestinationRows(database);
  if (!destinations.some(({ id }) => id === destinationId)) {
    throw new InvalidInputError({
      destinationId: 'Choose a destination from the list.',
    });
  }
  if (endDate < toIndiaDate(now)) {
    throw new InvalidInputError({ endDate: 'Choose today or a later day.' });
  }
}
