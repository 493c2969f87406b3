import { z } from 'zod';
import { calendarDateSchema } from '../../../http/inputSchemas.ts';
import { createCursorSchema } from '../../../http/pagination.ts';
import { bookingSchema } from '../../bookings/schemas.ts';

const reservationFields = {
  id: z.string().meta({ description: "The reservation's id." }),
  name: z.string(),
  phone: z.string().nullable(),
  status: z.enum(['to_request', 'requested', 'confirmed']),
  isOutdated: z.boolean(),
};

const daySheetStaySchema = z
  .object({ ...reservationFields, roomCount: z.int().nullable() })
  .meta({ id: 'DaySheetStay' });

export type DaySheetStay = z.output<typeof daySheetStaySchema>;

const daySheetDriverSchema = z
  .object({
    ...reservationFields,
    vehicle: z.string().nullable(),
    isShared: z
      .boolean()
      .meta({ description: 'Reserved for the whole departure.' }),
    hasOverlap: z
      .boolean()
      .meta({ description: 'The driver has another trip at the same time.' }),
  })
  .meta({ id: 'DaySheetDriver' });

export type DaySheetDriver = z.output<typeof daySheetDriverSchema>;

export const daySheetFlagSchema = z
  .enum([
    'closure',
    'no_driver',
    'driver_to_confirm',
    'driver_overlap',
    'no_stay',
    'stay_to_confirm',
    'outdated_reservation',
  ])
  .meta({ id: 'DaySheetFlag' });

export type DaySheetFlag = z.output<typeof daySheetFlagSchema>;

const daySheetPartySchema = z
  .object({
    ...bookingSchema.pick({
      id: true,
      code: true,
      departureId: true,
      packageTitle: true,
      startDate: true,
      endDate: true,
      status: true,
      nextStage: true,
      travellers: true,
      travellerNames: true,
      leadPhone: true,
      duePaise: true,
    }).shape,
    phase: z
      .enum(['arriving', 'on_trip', 'leaving'])
      .meta({ description: 'A one-day trip is arriving.' }),
    dayNumber: z.int(),
    dayCount: z.int(),
    dayTitle: z.string().nullable(),
    arrivalTime: z.string().nullable().meta({
      description: "`HH:mm`: the flight's time, or else the pickup's.",
    }),
    flightNumber: z.string().nullable(),
    pickupLocation: z.string().nullable(),
    stays: z.array(daySheetStaySchema).meta({
      description: "That night's hotels; on the last day, the night before's.",
    }),
    drivers: z.array(daySheetDriverSchema),
    flags: z.array(daySheetFlagSchema),
  })
  .meta({ id: 'DaySheetParty' });

export type DaySheetParty = z.output<typeof daySheetPartySchema>;

export const daySheetSchema = z
  .object({
    date: z.iso.date(),
    parties: z.array(daySheetPartySchema).meta({
      description: 'Arrivals by time, then those on trip, then those leaving.',
    }),
  })
  .meta({ id: 'DaySheet' });

export type DaySheet = z.output<typeof daySheetSchema>;

const tripNeedSchema = z.enum(['driver', 'stay', 'review']).meta({
  id: 'TripNeed',
  description:
    '`review` is an outdated reservation that has not ended, however far ahead.',
});

export type TripNeed = z.output<typeof tripNeedSchema>;

export const unreadyTripRequestSchema = z.object({
  need: tripNeedSchema,
  cursor: createCursorSchema(
    z.object({ startDate: calendarDateSchema, id: z.uuid() }),
  ),
});

export type UnreadyTripRequest = z.output<typeof unreadyTripRequestSchema>;

export const unreadyTripSchema = z
  .object({
    id: z.string(),
    bookingId: z.string().nullable().meta({
      description: 'Null for a group departure, which is listed once.',
    }),
    departureId: z.string(),
    leadName: z.string(),
    packageTitle: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    travellerCount: z.int(),
  })
  .meta({ id: 'UnreadyTrip' });

export type UnreadyTrip = z.output<typeof unreadyTripSchema>;
