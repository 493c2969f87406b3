import { sumBy } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { getNextProgress } from '../bookings/status/statusRules.ts';
import {
  findScheduledDeparture,
  listManifestBookings,
} from './departureQueries.ts';
import { buildScheduledDeparture } from './listSchedule.ts';
import type { Manifest } from './schemas.ts';

export async function getManifest(
  { pool, config }: Context,
  departureId: string,
): Promise<Manifest> {
  const departure = await findScheduledDeparture(pool, departureId);
  if (!departure) throw new NotFoundError('notFound.departure');

  const bookings = await listManifestBookings(pool, departureId);
  return {
    departure: buildScheduledDeparture(config, departure),
    bookings: bookings.map((booking) => ({
      ...booking,
      nextStage: getNextProgress(booking),
    })),
    travellerCount: sumBy(bookings, (booking) => booking.travellers),
    paidPaise: sumBy(bookings, (booking) => booking.paidPaise),
    duePaise: sumBy(bookings, (booking) => booking.duePaise),
  };
}
