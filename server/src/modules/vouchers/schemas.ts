import { z } from 'zod';
import {
  createClearableSchema,
  createNormalizedTextSchema,
  createTextSchema,
  timeOfDaySchema,
} from '../../http/inputSchemas.ts';
import { MAX_FLIGHT_LENGTH } from '../../shared/inputLimits.ts';
import { advisorySchema } from '../advisories/schemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';

const voucherNoteSchema = z.object({
  text: z.string(),
  updatedAt: z.iso.datetime(),
});

export type VoucherNote = z.output<typeof voucherNoteSchema>;

const timeSchema = z.string().meta({ description: '`HH:mm` in India time.' });

export const pickupSchema = z.object({
  time: timeSchema,
  location: z.string(),
});

export const arrivalSchema = z
  .object({ flight: z.string().nullable(), time: timeSchema })
  .meta({ id: 'Arrival', description: "On the trip's start date." });

export type Arrival = z.output<typeof arrivalSchema>;

export const arrivalInputSchema = z
  .object({
    flight: createClearableSchema(
      createNormalizedTextSchema(MAX_FLIGHT_LENGTH).toUpperCase(),
    ).default(null),
    time: timeOfDaySchema,
  })
  .meta({ id: 'ArrivalInput' });

const driverSchema = z.object({ name: z.string(), phone: z.string() });

const voucherStaySchema = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  startDate: z.iso.date().optional().meta({
    description: 'Check-in. Absent when the nights were never recorded.',
  }),
  endDate: z.iso.date().optional().meta({ description: 'Check-out.' }),
});

export type VoucherStay = z.output<typeof voucherStaySchema>;

export const voucherDetailsSchema = z
  .object({
    pickup: pickupSchema.nullable(),
    driver: driverSchema.nullable(),
    vehicle: z.string().nullable(),
    otherTransport: z
      .array(
        z.object({
          driver: driverSchema.nullable(),
          vehicle: z.string().nullable(),
          startDate: z.iso.date(),
          endDate: z.iso.date(),
        }),
      )
      .optional()
      .meta({ description: 'Present when the trip has several vehicles.' }),
    stays: z.array(voucherStaySchema),
    note: voucherNoteSchema.nullable(),
  })
  .meta({
    id: 'VoucherDetails',
    description: 'The transport and the stays are the confirmed reservations.',
  });

export type VoucherDetails = z.output<typeof voucherDetailsSchema>;

/** The properties that a voucher's version covers. */
export const voucherContentSchema = z.object({
  ...bookingSchema.pick({
    code: true,
    departureId: true,
    packageTitle: true,
    startDate: true,
    endDate: true,
    travellerNames: true,
    totalPaise: true,
    paidPaise: true,
    duePaise: true,
    balanceDueDate: true,
  }).shape,
  ...voucherDetailsSchema.shape,
  earlierNote: voucherNoteSchema.optional().meta({
    description:
      'When both the booking and its departure have a note, the older of the two.',
  }),
  arrival: arrivalSchema.optional(),
  itinerary: z.array(
    z.object({ day: z.int(), title: z.string(), text: z.string() }),
  ),
  operatorName: z.string(),
  helplinePhone: z.string().nullable(),
  advisories: z.array(advisorySchema),
});

export type VoucherContent = z.output<typeof voucherContentSchema>;

export const voucherSchema = z
  .object({
    bookingId: z.string(),
    ...bookingSchema.pick({ status: true, cover: true }).shape,
    ...voucherContentSchema.shape,
    version: z.string().meta({
      description:
        'Opaque. It changes with the content, but not with `status` or `cover`.',
    }),
    isAcknowledged: z.boolean().meta({
      description: 'Whether this session has acknowledged `version`.',
    }),
  })
  .meta({ id: 'Voucher' });

export type Voucher = z.output<typeof voucherSchema>;

export const voucherOverrideSchema = z
  .object({
    departureDetails: voucherDetailsSchema,
    overrideDetails: voucherDetailsSchema,
  })
  .meta({
    id: 'VoucherOverride',
    description:
      "The override's pickup, driver and vehicle replace the departure's, and its stays replace those whose nights they cover. Both notes are shown.",
  });

export type VoucherOverride = z.output<typeof voucherOverrideSchema>;

export const voucherAcknowledgementSchema = z
  .object({ version: createTextSchema(64).min(1) })
  .meta({ id: 'VoucherAcknowledgement' });
