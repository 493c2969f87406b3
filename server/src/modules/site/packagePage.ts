import { compact } from 'es-toolkit';
import type { Context } from '../../context.ts';
import type { HtmlPage } from '../../http/htmlPages.ts';
import { buildAppLink } from '../../utils/appLinks.ts';
import { formatIndiaTime, toIndiaDate } from '../../utils/calendarDates.ts';
import { formatCount } from '../../utils/formatCount.ts';
import { formatRupees } from '../../utils/money.ts';
import { listCurrentAdvisories } from '../advisories/queries.ts';
import { getActivePackage } from '../catalogue/packages/getPackage.ts';
import type { TravelPackage } from '../catalogue/schemas.ts';
import { buildMediaUrl, getLinkPreviewPath } from '../media/images.ts';
import { listPackageReviews } from '../reviews/readReviews.ts';
import { buildEnquiryFormView, type RejectedForm } from './enquiryForm.ts';
import { buildPackageCard, buildReviewView } from './packageViews.ts';
import { renderSitePage } from './sitePage.ts';
import { buildRateCardView } from './rateCardView.ts';

const VISIBLE_DEPARTURE_COUNT = 6;
const REVIEW_COUNT = 4;

function describeAgeLimits({ minAge, maxAge }: TravelPackage): string | null {
  if (minAge !== null && maxAge !== null) return `Ages ${minAge} to ${maxAge}`;
  if (minAge !== null) return `Ages ${minAge} and over`;
  if (maxAge !== null) return `Ages up to ${maxAge}`;
  return null;
}

/** The page at a package's `shareUrl`. */
export async function renderPackagePage(
  context: Context,
  packageId: string,
  rejectedForm?: RejectedForm,
): Promise<HtmlPage> {
  const { config, pool, clock } = context;
  const [travelPackage, reviews, advisories] = await Promise.all([
    getActivePackage(context, packageId),
    listPackageReviews(context, undefined, packageId),
    listCurrentAdvisories(pool, toIndiaDate(clock.now())),
  ]);
  const { title, deal, cover, departures, destinationIds } = travelPackage;
  const card = buildPackageCard(travelPackage);
  const subtitle = compact([
    formatCount(card.days, 'day'),
    card.destinationText,
  ]).join(' · ');

  return renderSitePage(context, 'site/package', {
    ...travelPackage,
    ...card,
    ...buildRateCardView(travelPackage),
    // Uses the list price, because a chat app caches the preview beyond the end of a deal.
    description: `${subtitle} · ${formatRupees(card.pricePerPersonPaise)} per person`,
    previewImageUrl: cover
      ? buildMediaUrl(config, getLinkPreviewPath(cover.id))
      : undefined,
    hero: { eyebrow: card.categoryLabel, subtitle, image: cover },
    whatsappMessage: `Hello! I'd like to know more about ${title}: ${card.shareUrl}`,
    appLink: buildAppLink(config, `packages/${packageId}`),
    dealEndTime: deal && formatIndiaTime(deal.endsAt),
    ageText: describeAgeLimits(travelPackage),
    altitudeText: travelPackage.highestAltitudeMetres?.toLocaleString('en-IN'),
    galleryImages: travelPackage.pictures.slice(1),
    departures: departures.slice(0, VISIBLE_DEPARTURE_COUNT),
    laterDepartures: departures.slice(VISIBLE_DEPARTURE_COUNT),
    advisories: advisories.filter(({ destinationId }) =>
      destinationIds.includes(destinationId),
    ),
    enquiryForm: buildEnquiryFormView(toIndiaDate(clock.now()), rejectedForm),
    reviews: reviews.items.slice(0, REVIEW_COUNT).map(buildReviewView),
  });
}
