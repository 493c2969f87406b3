import { z } from 'zod';
import { bookingStatusSchema } from '../bookings/schemas.ts';
import { contactSchema } from '../users/schemas.ts';

const openBookingSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    packageTitle: z.string(),
    status: bookingStatusSchema,
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    paidPaise: z.int(),
    duePaise: z.int(),
  })
  .meta({ id: 'OpenBooking' });

export const deletionPreviewSchema = z
  .object({
    canDelete: z.boolean(),
    blockingBookings: z
      .array(openBookingSchema)
      .meta({ description: 'Bookings with an open balance.' }),
    isLastStaff: z
      .boolean()
      .meta({ description: 'True for the last manager.' }),
    paidTrips: z.array(openBookingSchema).meta({
      description:
        'Paid trips that have not ended. Unless the user cancels them, they stay with the operator.',
    }),
    pendingRefunds: z
      .array(
        z
          .object({
            bookingId: z.string(),
            packageTitle: z.string(),
            amountPaise: z.int(),
          })
          .meta({ id: 'PendingRefund' }),
      )
      .meta({
        description:
          'Each booking keeps its names and phone until its refund is returned.',
      }),
    forfeitPaise: z.int().meta({ description: 'The wallet balance.' }),
    needsManualAppleRevocation: z.boolean().meta({
      description:
        "The server has no token to revoke, so the user must remove the app in Apple's settings.",
    }),
    requestedAt: z.date().nullable(),
    erasesAt: z.date().meta({
      description: 'For the pending request, or else for one made now.',
    }),
  })
  .meta({ id: 'DeletionPreview' });

export type DeletionPreview = z.output<typeof deletionPreviewSchema>;

export const webDeletionRequestSchema = z
  .object({ ...contactSchema.shape, createdAt: z.date() })
  .meta({
    id: 'WebDeletionRequest',
    description: "Has the account's id and the contact details on record.",
  });

export type WebDeletionRequest = z.output<typeof webDeletionRequestSchema>;
