import { capitalize } from 'es-toolkit';
import type { Context } from '../../context.ts';
import type { HtmlPage } from '../../http/htmlPages.ts';
import { parseInput } from '../../http/parseInput.ts';
import { listDestinations } from '../catalogue/destinations/listDestinations.ts';
import { listCategorySummaries } from '../catalogue/packages/packageQueries.ts';
import type { Category } from '../catalogue/schemas.ts';
import { searchPackages } from '../catalogue/search/searchPackages.ts';
import { packageSearchSchema } from '../catalogue/search/searchSchemas.ts';
import { buildPackageCard } from './packageViews.ts';
import { renderSitePage } from './sitePage.ts';

const PATH = '/trips';

/** The list's path with `changes` applied to `query`. Undefined removes a parameter. */
function buildListPath(
  query: URLSearchParams,
  changes: Record<string, string | undefined>,
): string {
  const parameters = new URLSearchParams(query);
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) parameters.delete(name);
    else parameters.set(name, value);
  }
  return parameters.size > 0 ? `${PATH}?${parameters.toString()}` : PATH;
}

/** `query` has the parameters of `GET /packages`. */
export async function renderPackageListPage(
  context: Context,
  query: URLSearchParams,
): Promise<HtmlPage> {
  const search = parseInput(packageSearchSchema, Object.fromEntries(query));
  const [{ items, totalCount, nextCursor }, categories, destinations] =
    await Promise.all([
      searchPackages(context, search),
      listCategorySummaries(context.pool, context.clock.now()),
      listDestinations(context),
    ]);
  const destination = destinations.find(
    ({ id }) => id === search.destinationId,
  );
  const buildChip = (category?: Category): object => ({
    label: capitalize(category ?? 'all'),
    path: buildListPath(query, { category, cursor: undefined }),
    isCurrent: category === search.category,
  });

  return renderSitePage(context, 'site/package-list', {
    title: destination ? `Trips to ${destination.name}` : 'Trips and prices',
    path: PATH,
    description: 'Kashmir tour packages with their days, dates and prices.',
    hero: {
      subtitle:
        destination?.highlights.join(', ') ??
        'Every price is for one person, and includes GST.',
      image: destination?.picture ?? destination?.artwork,
    },
    searchText: search.search ?? '',
    hasCatalogue: categories.length > 0,
    chips: [
      buildChip(),
      ...categories.map(({ category }) => buildChip(category)),
    ],
    packages: items.map(buildPackageCard),
    totalCount,
    nextPagePath: nextCursor && buildListPath(query, { cursor: nextCursor }),
  });
}
