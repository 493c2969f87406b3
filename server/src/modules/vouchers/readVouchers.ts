import { hash } from 'node:crypto';
import type { Context, Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { NotFoundError } from '../../http/errors.ts';
import { listBookingAdvisories } from '../advisories/queries.ts';
import type { Advisory } from '../advisories/schemas.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { buildOptionalImage } from '../media/images.ts';
import {
  findStoredDetails,
  findVoucherRow,
  listUserVoucherRows,
  VOUCHER_STATUSES,
  type TripKey,
  type VoucherRow,
} from './queries.ts';
import {
  voucherContentSchema,
  type Voucher,
  type VoucherContent,
  type VoucherDetails,
} from './schemas.ts';
import {
  buildVoucherDetails,
  mergeVoucherDetails,
  type StoredDetails,
} from './voucherDetails.ts';

/**
 * The version is a hash of the content, so the modules that change a payment, a
 * name or an itinerary have no counter to maintain.
 */
export function buildVersionedContent(
  row: VoucherRow,
  advisories: Advisory[],
): VoucherContent & { version: string } {
  // Parsing drops the other properties of `row` and fixes the order of the keys.
  const content = voucherContentSchema.parse({
    ...row,
    ...mergeVoucherDetails(row),
    arrival: row.arrival ?? undefined,
    advisories,
  });
  return {
    ...content,
    version: hash('sha256', JSON.stringify(content), 'base64url'),
  };
}

async function loadVoucher(
  { pool, config }: Context,
  session: Session,
  row: VoucherRow,
): Promise<Voucher> {
  const advisories = await listBookingAdvisories(pool, row.id);
  const content = buildVersionedContent(row, advisories);
  return {
    ...content,
    bookingId: row.id,
    status: row.status,
    cover: buildOptionalImage(config, row.coverImageId),
    isAcknowledged: row.acknowledgements.some(
      ({ sessionId, version }) =>
        sessionId === session.id && version === content.version,
    ),
  };
}

export async function listVouchers(
  context: Context,
  session: Session,
): Promise<Voucher[]> {
  const rows = await listUserVoucherRows(context.pool, session.userId);
  return Promise.all(rows.map((row) => loadVoucher(context, session, row)));
}

export async function getVoucher(
  context: Context,
  session: Session,
  bookingId: string,
): Promise<Voucher> {
  const row = await findVoucherRow(context.pool, bookingId);
  assertBookingAccess(row, session);
  if (!VOUCHER_STATUSES.includes(row.status))
    throw new NotFoundError('notFound.voucher');
  return loadVoucher(context, session, row);
}

export async function getVoucherRow(
  database: Database,
  bookingId: string,
): Promise<VoucherRow> {
  const row = await findVoucherRow(database, bookingId);
  if (!row) throw new NotFoundError('notFound.booking');
  return row;
}

export async function getStoredDetails(
  database: Database,
  key: TripKey,
): Promise<StoredDetails> {
  const details = await findStoredDetails(database, key);
  if (!details)
    throw new NotFoundError(
      key.bookingId ? 'notFound.booking' : 'notFound.departure',
    );
  return details;
}

export async function getVoucherDetails(
  database: Database,
  key: TripKey,
): Promise<VoucherDetails> {
  return buildVoucherDetails(await getStoredDetails(database, key));
}
