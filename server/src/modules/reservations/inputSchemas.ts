import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import {
  calendarDateSchema,
  createTextSchema,
  paiseSchema,
} from '../../http/inputSchemas.ts';
import { MAX_RESERVED_ROOM_COUNT } from '../../shared/inputLimits.ts';
import { vehicleSchema } from '../drivers/schemas.ts';
import { reservationStatusSchema } from './schemas.ts';

const MAX_BATCH_SIZE = 30;

const tripVersionSchema = createTextSchema(64);

const reservationFieldsSchema = z
  .object({
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    roomCount: z.int().min(1).max(MAX_RESERVED_ROOM_COUNT),
    vehicle: vehicleSchema,
    status: reservationStatusSchema,
  })
  .partial();

const reservationInputSchema = reservationFieldsSchema
  .extend({
    hotelId: z.uuid().optional(),
    driverId: z.uuid().optional(),
    replacedId: z.uuid().optional().meta({
      description: 'A reservation of the same trip to cancel.',
    }),
  })
  .refine(({ hotelId, driverId }) => !hotelId !== !driverId, {
    path: ['hotelId'],
    error: 'Choose a hotel or a driver.',
  })
  .meta({
    id: 'ReservationInput',
    description:
      "Has `hotelId` or `driverId`. The defaults are the trip's dates and rooms, the driver's vehicle and `to_request`.",
  });

export type ReservationInput = z.output<typeof reservationInputSchema>;

export const reservationBatchSchema = z
  .object({
    bookingId: z.uuid().optional(),
    departureId: z.uuid().optional(),
    tripVersion: tripVersionSchema.optional().meta({
      description:
        'If the trip has another `version`, the code is `trip_changed`.',
    }),
    items: z.array(reservationInputSchema).min(1).max(MAX_BATCH_SIZE),
  })
  .refine(({ bookingId, departureId }) => !bookingId !== !departureId, {
    path: ['bookingId'],
    error: 'Choose a booking or a departure.',
  })
  .meta({ id: 'ReservationBatch' });

export type ReservationBatch = z.output<typeof reservationBatchSchema>;

export const reservationChangesSchema = reservationFieldsSchema
  .extend({
    reviewedVersion: tripVersionSchema.optional().meta({
      description:
        "The trip's `version` that staff checked the reservation against. It clears `outdatedReasons`.",
    }),
    expected: expectedValuesSchema,
  })
  .meta({ id: 'ReservationChanges' });

export type ReservationChanges = z.output<typeof reservationChangesSchema>;

export const confirmationSchema = z
  .object({ reservationIds: z.array(z.uuid()).min(1).max(MAX_BATCH_SIZE) })
  .meta({ id: 'ReservationConfirmation' });

export const costChangesSchema = z
  .object({
    costPaise: paiseSchema.nullable(),
    paidPaise: paiseSchema,
    cancellationFeePaise: paiseSchema.nullable().meta({
      description:
        'Only for a cancelled reservation. Restoring that clears it.',
    }),
    expected: expectedValuesSchema,
  })
  .partial()
  .meta({ id: 'ReservationCostChanges' });

export type CostChanges = z.output<typeof costChangesSchema>;
