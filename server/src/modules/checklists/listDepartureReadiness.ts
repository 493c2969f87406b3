import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { listAdvisoriesByBooking } from '../advisories/queries.ts';
import type { Advisory } from '../advisories/schemas.ts';
import { findDeparture } from '../catalogue/departures/departureQueries.ts';
import {
  listDepartureVoucherRows,
  type VoucherRow,
} from '../vouchers/queries.ts';
import { buildVersionedContent } from '../vouchers/readVouchers.ts';
import { isVoucherEmpty } from '../vouchers/voucherDetails.ts';
import { listDepartureChecklistRows } from './queries.ts';
import { buildChecklist } from './readChecklists.ts';
import type { BookingReadiness, Checklist } from './schemas.ts';

const MAX_LISTED_NAME_COUNT = 2;

export async function listDepartureReadiness(
  { pool, clock }: Context,
  departureId: string,
): Promise<BookingReadiness[]> {
  const [departure, checklistRows, voucherRows, advisories] = await Promise.all(
    [
      findDeparture(pool, departureId, clock.now()),
      listDepartureChecklistRows(pool, departureId),
      listDepartureVoucherRows(pool, departureId),
      listAdvisoriesByBooking(pool, departureId),
    ],
  );
  if (!departure) throw new NotFoundError('notFound.departure');

  const voucherRowsById = new Map(voucherRows.map((row) => [row.id, row]));
  return checklistRows
    .map(buildChecklist)
    .map(({ bookingId, items, travellers }) => {
      const voucherRow = voucherRowsById.get(bookingId);
      return {
        bookingId,
        itemCount: items.length,
        missingItems: items
          .filter((item) => !item.isCompleted)
          .map((item) => describeMissingItem(item, travellers)),
        voucherState: voucherRow
          ? getVoucherState(
              voucherRow,
              advisories.filter((advisory) => advisory.bookingId === bookingId),
            )
          : 'missing',
        isVoucherEmpty: voucherRow !== undefined && isVoucherEmpty(voucherRow),
      };
    });
}

function describeMissingItem(
  { text, completedTravellerIds }: Checklist['items'][number],
  travellers: Checklist['travellers'],
): string {
  if (completedTravellerIds.length === 0) return text;
  const names = travellers
    .filter(({ id }) => !completedTravellerIds.includes(id))
    .map(({ name }) => name);
  return names.length > MAX_LISTED_NAME_COUNT
    ? `${text} (${names.length} of ${travellers.length} travellers)`
    : `${text} (${names.join(' and ')})`;
}

function getVoucherState(
  row: VoucherRow,
  advisories: Advisory[],
): BookingReadiness['voucherState'] {
  const storedVersions = row.acknowledgements.map(({ version }) => version);
  if (storedVersions.length === 0) return 'missing';
  const { version } = buildVersionedContent(row, advisories);
  return storedVersions.includes(version) ? 'latest' : 'outdated';
}
