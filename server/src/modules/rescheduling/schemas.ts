import { z } from 'zod';
import { departureSchema } from '../catalogue/schemas.ts';

const rescheduleCandidateSchema = z
  .object({
    ...departureSchema.shape,
    balanceDueDate: z.iso.date(),
    isUndo: z.boolean().meta({
      description:
        "The booking's last move left this departure. Moving back restores its due date and cancellation fees.",
    }),
  })
  .meta({ id: 'RescheduleCandidate' });

export const rescheduleOptionsSchema = z
  .object({
    departures: z.array(rescheduleCandidateSchema).meta({
      description:
        "The package's other open departures that have seats for the party.",
    }),
    minimumFeePct: z
      .int()
      .meta({ description: 'The lowest cancellation fee after a move today.' }),
  })
  .meta({ id: 'RescheduleOptions' });

export type RescheduleOptions = z.output<typeof rescheduleOptionsSchema>;

export const rescheduleRequestSchema = z
  .object({
    departureId: z.uuid('Choose a departure.').toLowerCase(),
  })
  .meta({ id: 'RescheduleRequest' });
