import { z } from 'zod';
import { createTextSchema } from '../../http/inputSchemas.ts';
import { advisorySchema } from '../advisories/schemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';

const voucherNoteSchema = z.object({
  text: z.string(),
  updatedAt: z.iso.datetime(),
});

export type VoucherNote = z.output<typeof voucherNoteSchema>;

export const voucherDetailsSchema = z
  .object({
    pickup: z
      .object({
        time: z.string().meta({ description: '`HH:mm` in India time.' }),
        location: z.string(),
      })
      .nullable(),
    driver: z.object({ name: z.string(), phone: z.string() }).nullable(),
    vehicle: z.string().nullable(),
    stays: z.array(
      z.object({
        name: z.string(),
        address: z.string(),
        phone: z.string().nullable(),
      }),
    ),
    note: voucherNoteSchema.nullable(),
  })
  .meta({ id: 'VoucherDetails' });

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
      "Each non-empty section of the override replaces the departure's, except that both notes are shown.",
  });

export type VoucherOverride = z.output<typeof voucherOverrideSchema>;

export const voucherAcknowledgementSchema = z
  .object({ version: createTextSchema(64).min(1) })
  .meta({ id: 'VoucherAcknowledgement' });
