import type { Context } from '../../context.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { listDestinationRows } from '../catalogue/destinationQueries.ts';
import type { AdvisoryScope } from './schemas.ts';

export async function assertValidScope(
  { pool, clock }: Context,
  { destinationId, endDate }: AdvisoryScope,
): Promise<void> {
  const destinations = await listDestinationRows(pool);
  if (!destinations.some(({ id }) => id === destinationId)) {
    throw new InvalidInputError({
      destinationId: 'Choose a destination from the list.',
    });
  }
  if (endDate < toIndiaDate(clock.now())) {
    throw new InvalidInputError({ endDate: 'Choose today or a later day.' });
  }
}
