import { z } from 'zod';
import { createTextSchema, instantSchema } from '../../http/inputSchemas.ts';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import { toMessageKey } from '../../i18n/i18n.ts';
import {
  MAX_REVIEW_LENGTH,
  MIN_REVIEW_LENGTH,
} from '../../shared/inputLimits.ts';

const RATING_MESSAGE = 'Choose 1 to 5 stars.';

export const reviewRequestSchema = z
  .object({
    rating: z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE),
    text: createTextSchema(MAX_REVIEW_LENGTH).min(
      MIN_REVIEW_LENGTH,
      toMessageKey('reviews.minLength', { limit: MIN_REVIEW_LENGTH }),
    ),
  })
  .meta({ id: 'ReviewRequest' });

export type ReviewRequest = z.output<typeof reviewRequestSchema>;

export const reviewSchema = z
  .object({
    id: z.string(),
    packageId: z.string(),
    authorName: z
      .string()
      .meta({ description: 'The first name and an initial.' }),
    tripMonth: z.string().meta({ description: '`YYYY-MM` of the start date.' }),
    rating: z.int(),
    text: z.string(),
    status: z.enum(['visible', 'hidden']),
    replyText: z.string().nullable(),
    repliedAt: z.date().nullable(),
    helpfulCount: z.int(),
    isMine: z.boolean(),
    isMarkedHelpful: z.boolean(),
    isReportedByMe: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Review' });

export type Review = z.output<typeof reviewSchema>;

export const ownReviewSchema = z
  .object({ ...reviewSchema.shape, bookingId: z.string(), userId: z.string() })
  .meta({ id: 'OwnReview' });

export type OwnReview = z.output<typeof ownReviewSchema>;

export const bookingReviewSchema = z
  .object({ canReview: z.boolean(), review: ownReviewSchema.nullable() })
  .meta({ id: 'BookingReview' });

export type BookingReview = z.output<typeof bookingReviewSchema>;

export const reviewSummarySchema = z
  .object({
    ratingAvg: z.number(),
    ratingCount: z.int(),
    distribution: z
      .array(z.object({ rating: z.int(), count: z.int() }))
      .meta({ description: 'Five entries, from 5 stars down to 1.' }),
    reviewableBookingId: z.string().nullable().meta({
      description: "One of the user's completed bookings that has no review.",
    }),
  })
  .meta({ id: 'ReviewSummary' });

export type ReviewSummary = z.output<typeof reviewSummarySchema>;

const reportReasonSchema = z
  .enum(['offensive', 'spam', 'personal_information', 'irrelevant', 'other'])
  .meta({ id: 'ReportReason' });

export type ReportReason = z.output<typeof reportReasonSchema>;

export const reportRequestSchema = z
  .object({ reason: reportReasonSchema })
  .meta({ id: 'ReportRequest' });

export const hideAuthorRequestSchema = z
  .object({ reviewId: z.uuid() })
  .meta({ id: 'HideAuthorRequest' });

export const hiddenAuthorSchema = z
  .object({ id: z.string(), authorName: z.string(), createdAt: z.date() })
  .meta({ id: 'HiddenAuthor' });

export type HiddenAuthor = z.output<typeof hiddenAuthorSchema>;

export const moderationRequestSchema = z
  .object({ action: z.enum(['hide', 'restore', 'dismiss_reports']) })
  .meta({ id: 'ModerationRequest' });

export type ModerationAction = z.output<
  typeof moderationRequestSchema
>['action'];

export const replyRequestSchema = z
  .object({
    text: createTextSchema(MAX_REVIEW_LENGTH).min(1, 'Write a reply.'),
  })
  .meta({ id: 'ReplyRequest' });

export const replyChangesSchema = z
  .object({
    replyText: replyRequestSchema.shape.text.nullable().optional(),
    expected: expectedValuesSchema,
  })
  .meta({ id: 'ReplyChanges' });

export type ReplyChanges = z.output<typeof replyChangesSchema>;

const staffReviewSchema = z
  .object({
    ...ownReviewSchema.shape,
    authorFullName: z.string(),
    packageTitle: z.string(),
    bookingCode: z.string(),
    openReportCount: z.int(),
    openReportReasons: z.array(reportReasonSchema),
  })
  .meta({ id: 'StaffReview' });

export type StaffReview = z.output<typeof staffReviewSchema>;

export const moderationQueueSchema = createPageSchema(staffReviewSchema)
  .extend({ reportedCount: z.int() })
  .meta({ id: 'ModerationQueue' });

export type ModerationQueue = z.output<typeof moderationQueueSchema>;

export type ModerationKey = Pick<
  StaffReview,
  'openReportCount' | 'createdAt' | 'id'
>;

export const moderationCursorSchema = createCursorSchema<ModerationKey>(
  z.object({
    openReportCount: z.int32(),
    createdAt: instantSchema,
    id: z.uuid(),
  }),
);
