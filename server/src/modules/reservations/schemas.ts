import { z } from 'zod';
import { driverSchema } from '../drivers/schemas.ts';
import { arrivalSchema, pickupSchema } from '../vouchers/schemas.ts';

export const reservationStatusSchema = z
  .enum(['to_request', 'requested', 'confirmed', 'cancelled'])
  .meta({ id: 'ReservationStatus' });

export type ReservationStatus = z.output<typeof reservationStatusSchema>;

const outdatedReasonSchema = z
  .enum(['cancelled', 'moved', 'closure', 'length', 'party', 'rooms', 'tier'])
  .meta({
    id: 'OutdatedReason',
    description:
      'What has changed on the trip since staff reviewed the reservation.',
  });

const reservedHotelSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    location: z.string(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'ReservedHotel' });

export type ReservedHotel = z.output<typeof reservedHotelSchema>;

const scheduleSchema = z
  .object({
    startDate: z.iso.date().nullable().meta({
      description:
        'Check-in, or the first day of transport. Null for a stay whose nights were never recorded.',
    }),
    endDate: z.iso.date().nullable().meta({
      description: 'Check-out, or the last day of transport.',
    }),
    roomCount: z.int().nullable(),
  })
  .meta({ id: 'ReservationSchedule' });

export type Schedule = z.output<typeof scheduleSchema>;

const costSchema = z
  .object({
    costPaise: z.int().nullable(),
    paidPaise: z.int(),
    cancellationFeePaise: z.int().nullable().meta({
      description:
        'What a cancelled reservation costs. While it is null, that is `paidPaise`.',
    }),
  })
  .meta({ id: 'ReservationCost' });

export type ReservationCost = z.output<typeof costSchema>;

const reservationSchema = z
  .object({
    id: z.string(),
    bookingId: z.string().nullable(),
    departureId: z.string().nullable().meta({
      description:
        'Set, in place of `bookingId`, when it is for a whole departure.',
    }),
    kind: z.enum(['stay', 'transport']),
    hotel: reservedHotelSchema.nullable(),
    driver: z
      .object({ id: z.string(), name: z.string(), phone: z.string() })
      .nullable(),
    vehicle: z.string().nullable(),
    ...scheduleSchema.shape,
    status: reservationStatusSchema,
    outdatedReasons: z.array(outdatedReasonSchema),
    matchingSchedule: scheduleSchema.meta({
      description: 'Its dates and rooms, adjusted to the trip as it is now.',
    }),
    overlaps: z
      .array(
        z.object({
          title: z.string().meta({
            description: "The lead traveller's name, or a departure's package.",
          }),
          startDate: z.iso.date(),
          endDate: z.iso.date(),
        }),
      )
      .meta({ description: "The driver's other trips on the same days." }),
    cost: costSchema.optional().meta({ description: 'For managers only.' }),
  })
  .meta({ id: 'Reservation' });

export type Reservation = z.output<typeof reservationSchema>;

const proposedStaySchema = z
  .object({
    hotel: reservedHotelSchema,
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    roomCount: z.int(),
  })
  .meta({ id: 'ProposedStay' });

export type ProposedStay = z.output<typeof proposedStaySchema>;

const partySchema = z
  .object({
    bookingId: z.string(),
    leadName: z.string(),
    leadPhone: z.string(),
    travellers: z.int(),
    children: z.array(z.object({ age: z.int(), hasBed: z.boolean() })),
    roomCount: z.int(),
    arrival: arrivalSchema.nullable(),
    pickup: pickupSchema.nullable(),
    hasOwnDriver: z.boolean(),
  })
  .meta({ id: 'TripParty' });

export type Party = z.output<typeof partySchema>;

export const tripReservationsSchema = z
  .object({
    bookingId: z.string().nullable(),
    departureId: z.string(),
    title: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    roomCount: z.int(),
    isGroup: z.boolean(),
    isCancelled: z.boolean(),
    version: z.string().meta({
      description:
        'Opaque. It changes with anything that can outdate a reservation.',
    }),
    operatorName: z.string(),
    meals: z
      .enum(['breakfast', 'breakfast_and_dinner', 'all_meals'])
      .nullable(),
    itinerary: z.array(z.object({ day: z.int(), title: z.string() })),
    parties: z.array(partySchema),
    reservations: z.array(reservationSchema).meta({
      description: "By date. A booking's list includes those of its departure.",
    }),
    proposedStays: z.array(proposedStaySchema).meta({
      description: 'The coming nights that were sold and have no reservation.',
    }),
    hasSavedDrivers: z.boolean().meta({
      description: 'An operator with no saved driver is not asked for one.',
    }),
    freeDrivers: z.array(driverSchema).meta({
      description:
        'A few drivers without a trip on these days, while this trip has none.',
    }),
  })
  .meta({ id: 'TripReservations' });

export type TripReservations = z.output<typeof tripReservationsSchema>;
