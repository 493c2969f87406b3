import { createReview } from '../../src/modules/reviews/createReview.ts';
import {
  markReviewHelpful,
  reportReview,
} from '../../src/modules/reviews/feedback.ts';
import { setReviewReply } from '../../src/modules/reviews/moderation.ts';
import {
  addCalendarDays,
  countDaysBetween,
  toIndiaDate,
  type CalendarDate,
} from '../../src/utils/calendarDates.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import { signInDemoStaff, signInDemoUser } from './demoUsers.ts';
import type { DemoReview } from './reviews/demoReview.ts';
import { groupReviews } from './reviews/group.ts';
import { honeymoonReviews } from './reviews/honeymoon.ts';
import { soloReviews } from './reviews/solo.ts';
import { yatraReviews } from './reviews/yatra.ts';
import { seedBooking } from './seedBooking.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';

// Longer than the longest demo trip.
const REVIEW_DELAY_DAYS = 10;
const READER_NAMES = ['Vikram Rao', 'Sana Qureshi', 'Harpreet Kaur'];

/** Returns the last 10th of `month` whose trip could have a review by `today`. */
function findTripStartDate(month: number, today: CalendarDate): CalendarDate {
  const monthAndDay = `${String(month).padStart(2, '0')}-10`;
  let date = addCalendarDays(today, -REVIEW_DELAY_DAYS);
  while (!date.endsWith(monthAndDay)) date = addCalendarDays(date, -1);
  return date;
}

async function seedReview(
  context: DevContext,
  catalogue: DemoCatalogue,
  packageTitle: string,
  demoReview: DemoReview,
): Promise<string> {
  const { authorName, tripMonth, rating, text, replyText } = demoReview;
  const today = toIndiaDate(context.clock.now());
  const startDaysAgo = countDaysBetween(
    findTripStartDate(tripMonth, today),
    today,
  );
  const reviewDaysAgo = startDaysAgo - REVIEW_DELAY_DAYS;
  const booking = await seedBooking(context, catalogue, {
    packageTitle,
    travellerNames: [authorName],
    leadPhone: '+919876543220',
    startsInDays: -startDaysAgo,
    history: [
      // Under 7 days before the start, one payment covers the total.
      [startDaysAgo + 6, 'card'],
      [startDaysAgo + 5, 'confirmed'],
      [startDaysAgo, 'on_trip'],
      [reviewDaysAgo, 'completed'],
    ],
  });

  const reviewContext = backdateContext(context, reviewDaysAgo);
  const author = await signInDemoUser(context, authorName);
  const { id } = await createReview(reviewContext, author, booking.id, {
    rating,
    text,
  });
  if (replyText) {
    const staff = await signInDemoStaff(context);
    await setReviewReply(reviewContext, staff, id, { replyText });
  }
  return id;
}

export async function seedReviews(
  context: DevContext,
  catalogue: DemoCatalogue,
): Promise<void> {
  const readers = await Promise.all(
    READER_NAMES.map((name) => signInDemoUser(context, name)),
  );
  const reviewsByTitle = {
    ...honeymoonReviews,
    ...yatraReviews,
    ...soloReviews,
    ...groupReviews,
  };

  for (const [packageTitle, reviews] of Object.entries(reviewsByTitle)) {
    for (const [index, review] of reviews.entries()) {
      const id = await seedReview(context, catalogue, packageTitle, review);
      for (const reader of readers.slice(index)) {
        if (review.isReported) await reportReview(context, reader, id, 'spam');
        else await markReviewHelpful(context, reader, id);
      }
    }
  }
}
