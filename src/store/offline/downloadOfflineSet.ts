import { chunk, compact, uniq, uniqBy } from 'es-toolkit';
import { Image } from 'expo-image';
import {
  api,
  type Booking,
  type ListPackagesApiArg,
  type PackageSummary,
} from '../../services/api/generatedApi';
import {
  downloadDetails,
  downloadPages,
  downloadResponse,
  type Download,
} from './downloader';
import { selectCachedResponse } from './cachedSelectors';

// A page has 20 items.
const MAX_CATALOGUE_PAGES = 5;
const MAX_BOOKING_PAGES = 15;
const MAX_PACKAGE_DETAILS = 100;
// Leaves connections to the open screen: a native client has 4 to 6 for one host.
const IMAGE_CONCURRENCY = 3;

const OPEN_STATUSES: Booking['status'][] = [
  'advance_paid',
  'fully_paid',
  'confirmed',
  'on_trip',
];

const { endpoints } = api;
const prefetchedUrls = new Set<string>();

function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

async function downloadAccount(download: Download): Promise<{
  openBookings: Booking[];
  bookings: Booking[];
  wishlist: PackageSummary[];
}> {
  if (!download.store.getState().session.token)
    return { openBookings: [], bookings: [], wishlist: [] };

  const [bookings, wishlist] = await Promise.all([
    downloadPages(download, endpoints.listBookings, {}, MAX_BOOKING_PAGES),
    downloadResponse(download, endpoints.listWishlist, undefined),
    downloadResponse(download, endpoints.getRewards, undefined),
    downloadResponse(download, endpoints.listWalletEntries, {}),
  ]);
  return {
    openBookings: bookings.filter(({ status }) =>
      OPEN_STATUSES.includes(status),
    ),
    bookings,
    wishlist: wishlist?.data.items ?? [],
  };
}

function downloadPackageList(
  download: Download,
  args: ListPackagesApiArg,
  maxPageCount = 1,
): Promise<PackageSummary[]> {
  return downloadPages(download, endpoints.listPackages, args, maxPageCount);
}

async function downloadCategoryLists(download: Download): Promise<void> {
  const categories = await downloadResponse(
    download,
    endpoints.listCategories,
    undefined,
  );
  await Promise.all(
    (categories?.data.items ?? []).map(({ category }) =>
      downloadPackageList(download, { category }, MAX_CATALOGUE_PAGES),
    ),
  );
}

async function downloadDestinationLists(download: Download): Promise<void> {
  const destinations = await downloadResponse(
    download,
    endpoints.listDestinations,
    undefined,
  );
  await Promise.all(
    (destinations?.data.items ?? []).map(({ id }) =>
      downloadPackageList(download, { destinationId: id }),
    ),
  );
}

/** Returns the listed packages: those on a deal, the featured ones, then the rest. */
async function downloadCatalogue(
  download: Download,
): Promise<PackageSummary[]> {
  const [deals, featured, all] = await Promise.all([
    downloadPackageList(download, { dealOnly: true }),
    downloadPackageList(download, { featured: true }),
    downloadPackageList(download, {}, MAX_CATALOGUE_PAGES),
    downloadCategoryLists(download),
    downloadDestinationLists(download),
  ]);
  return [...deals, ...featured, ...all];
}

async function downloadPackageDetails(
  download: Download,
  packages: PackageSummary[],
): Promise<void> {
  // A cached list is also replaced when its last review has been erased or hidden.
  const reviewedPackages = packages.filter(
    ({ id, ratingCount }) =>
      ratingCount > 0 ||
      selectCachedResponse(download.store.getState(), endpoints.listReviews, {
        id,
      }),
  );
  await Promise.all([
    downloadDetails(download, endpoints.getPackage, listIds(packages)),
    downloadDetails(download, endpoints.getReviewSummary, listIds(packages)),
    downloadDetails(download, endpoints.listReviews, listIds(reviewedPackages)),
  ]);
}

async function downloadImages(
  { controller }: Download,
  urls: (string | undefined)[],
): Promise<void> {
  const newUrls = uniq(compact(urls)).filter((url) => !prefetchedUrls.has(url));
  for (const chunkUrls of chunk(newUrls, IMAGE_CONCURRENCY)) {
    if (controller.signal.aborted) return;
    await Promise.all(
      chunkUrls.map(async (url) => {
        if (await Image.prefetch(url, 'disk')) prefetchedUrls.add(url);
      }),
    );
  }
}

/** Fetches what is missing or outdated, the user's own trips first. */
export async function downloadOfflineSet(download: Download): Promise<void> {
  const { openBookings, bookings, wishlist } = await downloadAccount(download);
  await Promise.all(
    openBookings.map(({ id }) =>
      downloadResponse(download, endpoints.getBookingAdvisories, { id }),
    ),
  );
  await downloadImages(
    download,
    openBookings.map(({ cover }) => cover?.cardUrl),
  );

  const packages = uniqBy(
    [...wishlist, ...(await downloadCatalogue(download))],
    ({ id }) => id,
  ).slice(0, MAX_PACKAGE_DETAILS);
  await downloadPackageDetails(download, packages);
  // Offline, `CoverImage` shows the thumbnail in place of a larger rendition.
  await downloadImages(
    download,
    [...bookings, ...packages].map(({ cover }) => cover?.thumbUrl),
  );
}
