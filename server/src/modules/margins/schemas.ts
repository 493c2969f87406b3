import { z } from 'zod';
import { calendarDateSchema } from '../../http/inputSchemas.ts';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { bookingSchema } from '../bookings/schemas.ts';

const reservationKindSchema = z.enum(['stay', 'transport']);

const marginFields = {
  revenuePaise: z.int().meta({
    description:
      'The total without GST; for a cancelled booking, what was kept.',
  }),
  costPaise: z.int(),
  marginPaise: z.int(),
};

const marginSummarySchema = z
  .object({
    ...bookingSchema.pick({
      id: true,
      code: true,
      packageTitle: true,
      startDate: true,
      status: true,
      travellers: true,
      travellerNames: true,
    }).shape,
    ...marginFields,
    hasMissingCosts: z.boolean().meta({
      description:
        'A reservation has no cost, or a night or the transport is not reserved.',
    }),
  })
  .meta({ id: 'MarginSummary' });

export type MarginSummary = z.output<typeof marginSummarySchema>;

const costLineSchema = z
  .object({
    id: z.string().meta({ description: "The reservation's id." }),
    kind: reservationKindSchema,
    supplierName: z.string(),
    isCancelled: z.boolean(),
    costPaise: z.int().nullable(),
    owedPaise: z.int(),
  })
  .meta({ id: 'CostLine' });

export type CostLine = z.output<typeof costLineSchema>;

export const bookingMarginSchema = z
  .object({
    ...marginSummarySchema.shape,
    chargedPaise: z.int(),
    gstRatePercent: z.int(),
    costLines: z
      .array(costLineSchema)
      .meta({ description: "The booking's own reservations." }),
    sharedCostPaise: z.int().meta({
      description: "Its part, by travellers, of the departure's reservations.",
    }),
  })
  .meta({ id: 'BookingMargin' });

export type BookingMargin = z.output<typeof bookingMarginSchema>;

const dateCursorSchema = createCursorSchema(
  z.object({ startDate: calendarDateSchema, id: z.uuid() }),
);

export const monthMarginRequestSchema = z.object({
  dateInMonth: calendarDateSchema,
  cursor: dateCursorSchema,
});

export type MonthMarginRequest = z.output<typeof monthMarginRequestSchema>;

const monthTotalsSchema = z
  .object({
    ...marginFields,
    bookingCount: z.int(),
    missingCostCount: z.int().meta({ description: 'Bookings.' }),
    unsharedCostPaise: z.int().meta({
      description:
        'The part of `costPaise` from departures that have no sold booking.',
    }),
    owedPaise: z.int().meta({ description: 'The unpaid part of `costPaise`.' }),
  })
  .meta({ id: 'MonthTotals' });

export type MonthTotals = z.output<typeof monthTotalsSchema>;

export const monthMarginSchema = createPageSchema(marginSummarySchema)
  .extend({ totals: monthTotalsSchema })
  .meta({ id: 'MonthMargin' });

export type MonthMargin = z.output<typeof monthMarginSchema>;

export const supplierBalanceSchema = z
  .object({
    id: z.string().meta({
      description:
        "A hotel's or a driver's id; the nil UUID for vehicles without a driver.",
    }),
    kind: reservationKindSchema,
    name: z.string(),
    reservationCount: z.int(),
    owedPaise: z.int(),
  })
  .meta({ id: 'SupplierBalance' });

export type SupplierBalance = z.output<typeof supplierBalanceSchema>;

export const unpaidReservationRequestSchema = z.object({
  cursor: dateCursorSchema,
});

export type UnpaidReservationRequest = z.output<
  typeof unpaidReservationRequestSchema
>;

export const unpaidReservationSchema = z
  .object({
    id: z.string(),
    bookingId: z.string().nullable(),
    departureId: z.string(),
    tripName: z.string().meta({
      description: "The lead traveller, or a departure's package.",
    }),
    startDate: z.iso.date(),
    costPaise: z.int(),
    owedPaise: z.int(),
  })
  .meta({ id: 'UnpaidReservation' });

export type UnpaidReservation = z.output<typeof unpaidReservationSchema>;
