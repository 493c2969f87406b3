import { z } from 'zod';
import { createTextSchema } from '../../http/inputSchemas.ts';

export const checklistSchema = z
  .object({
    bookingId: z.string(),
    packageTitle: z.string(),
    startDate: z.iso.date(),
    travellers: z.array(z.object({ id: z.string(), name: z.string() })),
    items: z.array(
      z.object({
        text: z.string(),
        isCompleted: z
          .boolean()
          .meta({ description: 'Every traveller has it.' }),
        completedTravellerIds: z.array(z.string()),
      }),
    ),
    completedCount: z.int(),
  })
  .meta({ id: 'Checklist' });

export type Checklist = z.output<typeof checklistSchema>;

export const checklistItemUpdateSchema = z
  .object({
    text: createTextSchema(120),
    isCompleted: z.boolean(),
    travellerId: z
      .uuid()
      .optional()
      .meta({ description: 'Without it, the whole party is updated.' }),
  })
  .meta({ id: 'ChecklistItemUpdate' });

export type ChecklistItemUpdate = z.output<typeof checklistItemUpdateSchema>;

export const bookingReadinessSchema = z
  .object({
    bookingId: z.string(),
    itemCount: z.int(),
    missingItems: z.array(z.string()).meta({
      description:
        'An item that only some travellers lack says who, or how many.',
    }),
    voucherState: z.enum(['latest', 'outdated', 'missing']).meta({
      description:
        "The newest voucher that any of the traveller's phones has stored.",
    }),
    isVoucherEmpty: z.boolean().meta({
      description: 'It has no pickup, driver, vehicle, stay or note.',
    }),
  })
  .meta({ id: 'BookingReadiness' });

export type BookingReadiness = z.output<typeof bookingReadinessSchema>;
