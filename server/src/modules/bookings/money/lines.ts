import { sql, writeRows } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { BookingLine } from '../../../shared/bookingLines.ts';
import { sumAmounts } from '../../../shared/rupees.ts';
import { issueTaxDocumentsAtCommit } from '../invoicing/issueTaxDocuments.ts';

/** The only writer of lines. It keeps `total_paise` equal to their sum, and the advance within it. */
export async function appendBookingLines(
  transaction: Transaction,
  bookingId: string,
  lines: BookingLine[],
  now: Date,
): Promise<void> {
  const changedRowCount = await writeRows(
    transaction,
    sql`
      WITH inserted AS (
        INSERT INTO booking_lines
          (booking_id, kind, description, quantity, unit_price_paise, amount_paise, reason, created_at)
        SELECT ${bookingId}, kind, description, quantity, "unitPricePaise", "amountPaise", reason, ${now}
        FROM json_to_recordset(${JSON.stringify(lines)}) AS lines (
          kind text, description text, quantity integer, "unitPricePaise" bigint, "amountPaise" bigint,
          reason text
        )
        RETURNING amount_paise
      ), total AS (
        SELECT sum(amount_paise) AS sum_paise FROM (
          SELECT amount_paise FROM booking_lines WHERE booking_id = ${bookingId}
          UNION ALL TABLE inserted
        ) AS all_lines
      )
      UPDATE bookings SET total_paise = sum_paise, advance_paise = least(advance_paise, sum_paise)
      FROM total
      WHERE id = ${bookingId} AND total_paise <> sum_paise`,
  );
  if (changedRowCount > 0)
    issueTaxDocumentsAtCommit(transaction, bookingId, now);
}

/** The API's summary of `lines` as one price and one discount. */
export function summarizeLines(
  lines: BookingLine[],
  travellerCount: number,
): { pricePerPersonPaise: number; discountPaise: number } {
  const adultLine = lines.findLast(({ kind }) => kind === 'adult');
  const discountLines = lines.filter(
    ({ kind }) => kind === 'deal' || kind === 'discount',
  );
  return {
    pricePerPersonPaise:
      adultLine?.unitPricePaise ??
      Math.round(sumAmounts(lines) / travellerCount),
    discountPaise: Math.abs(sumAmounts(discountLines)),
  };
}
