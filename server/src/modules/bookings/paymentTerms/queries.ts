import { writeOneRow, sql } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { PaymentTerms } from './planPaymentTerms.ts';

export function updatePaymentTerms(
  transaction: Transaction,
  bookingId: string,
  terms: PaymentTerms,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE bookings
      SET advance_paise = ${terms.advancePaise}, balance_due_date = ${terms.balanceDueDate},
        agreed_advance_paise = ${terms.agreedAdvancePaise}, agreed_due_days = ${terms.agreedDueDays}
      WHERE id = ${bookingId}`,
  );
}
