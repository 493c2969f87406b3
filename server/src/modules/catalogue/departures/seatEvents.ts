import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { Database } from '../../../database/query.ts';
import { publishMessage, type Topic } from '../../../realtime/topics.ts';
import { filterDeparturesOnSale } from './departureQueries.ts';
import { listPackageSummaries } from '../packages/packageQueries.ts';
import { departureSchema, packageSummarySchema } from '../schemas.ts';
import { listUnlistedDays } from './availabilityQueries.ts';
import { daySchema } from './availabilitySchemas.ts';

const packageSeatsSchema = packageSummarySchema
  .pick({ id: true, nextDepartureDate: true, seatsLeft: true })
  .extend({
    departures: z
      .array(
        departureSchema.pick({
          id: true,
          startDate: true,
          seatsBooked: true,
          seatsLeft: true,
        }),
      )
      .meta({ description: 'Only the departures that changed.' }),
    anyDate: packageSummarySchema
      .pick({ firstOpenDate: true })
      .extend({ days: z.array(daySchema) })
      .optional()
      .meta({
        description: 'Present when a private trip took or left one of `days`.',
      }),
  })
  .meta({ id: 'PackageSeats' });

export const seatsChangedEventSchema = z
  .object({
    type: z.literal('seats:changed'),
    packages: z.array(packageSeatsSchema),
  })
  .meta({ id: 'SeatsChangedEvent' });

/** The event carries the counts, so that a rush of bookings causes no refetches. */
export const seatChangeTopic: Topic<string[]> = {
  name: 'seat_change',
  batchIntervalMs: 2_000,
  async deliver(sockets, departureIds, { pool, clock }) {
    const now = clock.now();
    const departures = await filterDeparturesOnSale(pool, departureIds, now);
    const days = await listUnlistedDays(pool, departureIds);
    const packageIds = [...departures, ...days].map(
      ({ packageId }) => packageId,
    );
    if (packageIds.length === 0) return;

    const daysByPackageId = groupBy(days, ({ packageId }) => packageId);
    const summaries = await listPackageSummaries(pool, packageIds, now);
    // Parsing drops the fields that the schema does not name.
    const event = seatsChangedEventSchema.parse({
      type: 'seats:changed',
      packages: summaries.map((summary) => ({
        ...summary,
        departures: departures.filter(
          ({ packageId }) => packageId === summary.id,
        ),
        anyDate: daysByPackageId[summary.id] && {
          ...summary,
          days: daysByPackageId[summary.id],
        },
      })),
    });
    sockets.send({ everyone: true }, event);
  },
};

export function publishSeatChange(
  database: Database,
  departureId: string,
): Promise<void> {
  return publishMessage(database, seatChangeTopic, [departureId]);
}
