import { capitalize } from 'es-toolkit';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { PackageSummary } from '../catalogue/schemas.ts';
import type { Review } from '../reviews/schemas.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';

const MAX_RATING = 5;

export interface PackageCard extends PackageSummary {
  path: string;
  categoryLabel: string;
  destinationText: string;
  currentPricePaise: number;
  /** Null when no date is on sale. */
  datesText: string | null;
  /** Null without reviews. */
  ratingText: string | null;
}

export interface ReviewView extends Review {
  stars: string;
  tripMonthText: string;
}

function describeDates({
  firstOpenDate,
  nextDepartureDate,
}: PackageSummary): string | null {
  if (firstOpenDate)
    return `Any date from ${formatCalendarDate(firstOpenDate)}`;
  return (
    nextDepartureDate &&
    `Next departure: ${formatCalendarDate(nextDepartureDate)}`
  );
}

/** The values of the partials `package-card` and `price`. */
export function buildPackageCard(summary: PackageSummary): PackageCard {
  return {
    ...summary,
    path: `/trips/${summary.id}`,
    categoryLabel: capitalize(summary.category),
    destinationText: summary.destinationNames.join(', '),
    currentPricePaise: (summary.deal ?? summary).pricePerPersonPaise,
    datesText: describeDates(summary),
    ratingText: summary.ratingCount > 0 ? summary.ratingAvg.toFixed(1) : null,
  };
}

/** The values of the partial `review-card`. */
export function buildReviewView(review: Review): ReviewView {
  return {
    ...review,
    stars: '★'.repeat(review.rating).padEnd(MAX_RATING, '☆'),
    tripMonthText: format(parseISO(review.tripMonth), 'MMMM yyyy'),
  };
}
