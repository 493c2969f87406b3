import { Image } from 'expo-image';
import {
  api,
  type Booking,
  type ListPackagesApiArg,
  type PackageSummary,
  type StoredImage,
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

const OPEN_STATUSES: Booking['status'][] = [
  'advance_paid',
  'fully_paid',
  'confirmed',
  'on_trip',
];

const { endpoints } = api;
const prefetchedUrls = new Set<string>();

async function downloadAccount(
  download: Download,
): Promise<{ bookings: Booking[]; wishlist: PackageSummary[] }> {
  if (!download.store.getState().session.token)
    return { bookings: [], wishlist: [] };

  const bookings = await downloadPages(
    download,
    endpoints.listBookings,
    {},
    MAX_BOOKING_PAGES,
  );
  for (const { id, status } of bookings) {
    if (OPEN_STATUSES.includes(status))
      await downloadResponse(download, endpoints.getBookingAdvisories, { id });
  }
  await downloadResponse(download, endpoints.getRewards, undefined);
  await downloadResponse(download, endpoints.listWalletEntries, {});
  const wishlist = await downloadResponse(
    download,
    endpoints.listWishlist,
    undefined,
  );
  return { bookings, wishlist: wishlist?.data.items ?? [] };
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
  for (const { category } of categories?.data.items ?? [])
    await downloadPackageList(download, { category }, MAX_CATALOGUE_PAGES);
}

async function downloadDestinationLists(download: Download): Promise<void> {
  const destinations = await downloadResponse(
    download,
    endpoints.listDestinations,
    undefined,
  );
  for (const { id } of destinations?.data.items ?? [])
    await downloadPackageList(download, { destinationId: id });
}

async function downloadCovers(
  { controller }: Download,
  records: { cover: StoredImage | null }[],
): Promise<void> {
  const urls = records.flatMap(({ cover }) =>
    cover ? [cover.cardUrl, cover.thumbUrl] : [],
  );
  for (const url of urls) {
    if (controller.signal.aborted) return;
    if (prefetchedUrls.has(url)) continue;
    if (await Image.prefetch(url, 'disk')) prefetchedUrls.add(url);
  }
}

function listIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Fetches what is missing or outdated, one request at a time, the most needed first. */
export async function downloadOfflineSet(download: Download): Promise<void> {
  const { bookings, wishlist } = await downloadAccount(download);
  const listedPackages = [
    ...wishlist,
    ...(await downloadPackageList(download, { dealOnly: true })),
    ...(await downloadPackageList(download, { featured: true })),
    ...(await downloadPackageList(download, {}, MAX_CATALOGUE_PAGES)),
  ];
  const packagesById = new Map(
    listedPackages.map((summary) => [summary.id, summary]),
  );
  const packages = [...packagesById.values()].slice(0, MAX_PACKAGE_DETAILS);
  // A saved list is also replaced when its last review has been erased or hidden.
  const reviewedPackages = packages.filter(
    ({ id, ratingCount }) =>
      ratingCount > 0 ||
      selectCachedResponse(download.store.getState(), endpoints.listReviews, {
        id,
      }),
  );

  await downloadCategoryLists(download);
  await downloadDetails(download, endpoints.getPackage, listIds(packages));
  await downloadDestinationLists(download);
  await downloadDetails(
    download,
    endpoints.getReviewSummary,
    listIds(packages),
  );
  await downloadCovers(download, [...bookings, ...packages]);
  await downloadDetails(
    download,
    endpoints.listReviews,
    listIds(reviewedPackages),
  );
}
