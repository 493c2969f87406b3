import { capitalize, compact } from 'es-toolkit';
import type { Config } from '../../config.ts';
import { renderPage, type HtmlPage } from '../../http/htmlPages.ts';
import { buildAppLink } from '../../utils/appLinks.ts';
import {
  formatCalendarDate,
  formatIndiaTime,
} from '../../utils/calendarDates.ts';
import { formatRupees } from '../../utils/money.ts';
import { buildMediaUrl, getLinkPreviewPath } from '../media/pictures.ts';
import type { TravelPackage } from './schemas.ts';

export function renderSharePage(
  config: Config,
  travelPackage: TravelPackage,
): HtmlPage {
  const { days, deal, cover, nextDepartureDate } = travelPackage;
  const duration = days === 1 ? '1 day' : `${days} days`;
  const subtitle = compact([
    duration,
    travelPackage.destinationNames.join(', '),
  ]).join(' · ');
  const listPrice = formatRupees(travelPackage.pricePerPersonPaise);

  return renderPage('package-share', {
    ...travelPackage,
    preview: {
      // A chat keeps its preview after a deal ends, so it states the list price.
      description: `${subtitle} · ${listPrice} per person`,
      imageUrl: cover && buildMediaUrl(config, getLinkPreviewPath(cover.id)),
    },
    category: capitalize(travelPackage.category),
    subtitle,
    listPrice,
    price: deal ? formatRupees(deal.pricePerPersonPaise) : listPrice,
    deal: deal && {
      discountPct: deal.discountPct,
      endTime: formatIndiaTime(deal.endsAt),
    },
    nextDepartureDate:
      nextDepartureDate && formatCalendarDate(nextDepartureDate),
    appLink: buildAppLink(config, `packages/${travelPackage.id}`),
  });
}
