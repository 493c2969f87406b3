import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { listDepartureAdvisories } from '../advisories/queries.ts';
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
import type { BookingReadiness } from './schemas.ts';

export async function listDepartureReadiness(
  { pool, clock }: Context,
  departureId: string,
): Promise<BookingReadiness[]> {
  const [departure, checklistRows, voucherRows, advisories] = await Promise.all(
    [
      findDeparture(pool, departureId, clock.now()),
      listDepartureChecklistRows(pool, departureId),
      listDepartureVoucherRows(pool, departureId),
      listDepartureAdvisories(pool, departureId),
    ],
  );
  if (!departure) throw new NotFoundError('departure');

  const voucherRowsById = new Map(voucherRows.map((row) => [row.id, row]));
  return checklistRows.map(buildChecklist).map(({ bookingId, items }) => {
    const voucherRow = voucherRowsById.get(bookingId);
    return {
      bookingId,
      itemCount: items.length,
      missingItems: items
        .filter((item) => !item.isCompleted)
        .map((item) => item.text),
      voucherState: voucherRow
        ? getVoucherState(voucherRow, advisories)
        : 'missing',
      isVoucherEmpty: voucherRow !== undefined && isVoucherEmpty(voucherRow),
    };
  });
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
