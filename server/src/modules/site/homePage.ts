import { capitalize } from 'es-toolkit';
import type { Context } from '../../context.ts';
import type { HtmlPage } from '../../http/htmlPages.ts';
import { listDestinations } from '../catalogue/destinations/listDestinations.ts';
import { listCategorySummaries } from '../catalogue/packages/packageQueries.ts';
import { searchPackages } from '../catalogue/search/searchPackages.ts';
import { listPackageReviews } from '../reviews/readReviews.ts';
import {
  buildPackageCard,
  buildReviewView,
  type PackageCard,
  type ReviewView,
} from './packageViews.ts';
import { getBundledImage, renderSitePage } from './sitePage.ts';

const PACKAGE_COUNT = 6;
const REVIEW_COUNT = 3;
const DESCRIPTION =
  'Houseboats, meadows, shrines and high trails, with every day planned and one clear price.';

/** The newest review of each of the first packages that have one. */
async function listNewestReviews(
  context: Context,
  packages: PackageCard[],
): Promise<(ReviewView & { travelPackage: PackageCard })[]> {
  const reviewedPackages = packages
    .filter(({ ratingCount }) => ratingCount > 0)
    .slice(0, REVIEW_COUNT);
  const reviews = await Promise.all(
    reviewedPackages.map(async (travelPackage) => {
      const { items } = await listPackageReviews(
        context,
        undefined,
        travelPackage.id,
      );
      return items
        .slice(0, 1)
        .map((review) => ({ ...buildReviewView(review), travelPackage }));
    }),
  );
  return reviews.flat();
}

export async function renderHomePage(context: Context): Promise<HtmlPage> {
  const [{ items, totalCount }, categories, destinations] = await Promise.all([
    searchPackages(context, {}),
    listCategorySummaries(context.pool, context.clock.now()),
    listDestinations(context),
  ]);
  const packages = items.map(buildPackageCard);
  return renderSitePage(context, 'site/home', {
    title: 'Kashmir, at your own pace',
    path: '/',
    description: DESCRIPTION,
    hero: {
      eyebrow: 'Tour packages in Kashmir',
      subtitle: DESCRIPTION,
      image: getBundledImage('houseboats'),
      hasSearchForm: totalCount > 0,
    },
    packages: packages.slice(0, PACKAGE_COUNT),
    categories: categories.map((summary) => ({
      ...summary,
      label: capitalize(summary.category),
    })),
    destinations,
    reviews: await listNewestReviews(context, packages),
  });
}
