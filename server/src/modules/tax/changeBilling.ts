import { compact, isEqual } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { assertNoEditConflict } from '../../http/editConflicts.ts';
import { ConflictError } from '../../http/errors.ts';
import { STATE_NAMES } from '../../shared/gstStates.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { assertBookingAccess, isClaimant } from '../bookings/access.ts';
import { findBookingForUpdate } from '../bookings/queries.ts';
import { publishBookingChange } from '../bookings/status/statusChanges.ts';
import {
  updateBillingAuthor,
  upsertBilling,
} from '../bookings/invoicing/billingQueries.ts';
import { issueTaxDocumentsAtCommit } from '../bookings/invoicing/issueTaxDocuments.ts';
import { readTaxOverview } from './readTaxDocuments.ts';
import { planInvoiceReversal } from '../bookings/invoicing/rules/invoiceSteps.ts';
import type { BillingChange, TaxOverview } from './schemas.ts';
import type { Billing } from '../bookings/invoicing/billingSchemas.ts';

function describeBilling(billing: Billing | null): string | null {
  if (!billing) return null;
  const { name, gstin, stateCode } = billing;
  return compact([name, gstin, STATE_NAMES[stateCode]]).join(', ');
}

function toAuditValues({ stateCode, ...fields }: Billing): object {
  return { ...fields, state: STATE_NAMES[stateCode] };
}

function assertInvoiceCanChange(
  { invoiceId }: TaxOverview,
  session: Session,
  { expectedInvoiceId }: BillingChange,
): void {
  if (!invoiceId) return;
  if (session.role !== 'staff')
    throw new ConflictError('invoice_issued', (t) => t('tax.invoiceIssued'));
  if (expectedInvoiceId === undefined || expectedInvoiceId === invoiceId)
    return;
  throw new ConflictError(
    'invoice_changed',
    'An invoice was issued while you were editing. Saving now replaces it.',
  );
}

/**
 * Names the buyer of later documents. After the invoice, a staff member's change
 * issues a credit note and a new invoice. A repeated request changes nothing.
 */
export async function changeBilling(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  change: BillingChange,
): Promise<TaxOverview> {
  await runInTransaction(pool, async (transaction) => {
    const now = clock.now();
    const booking = await findBookingForUpdate(transaction, bookingId);
    assertBookingAccess(booking, session);
    const before = await readTaxOverview(transaction, bookingId);
    const billing = await upsertBilling(transaction, bookingId, change);
    if (isEqual(billing, before.billing)) return;
    assertInvoiceCanChange(before, session, change);
    assertNoEditConflict(
      before,
      { ...before, billing },
      change.expected,
      (stored) => ({
        billing: ['Billing details', describeBilling(stored.billing)],
      }),
    );

    await updateBillingAuthor(transaction, bookingId, {
      isFromClaimant: isClaimant(booking, session),
    });
    if (session.role === 'staff') {
      await recordAuditEvent(transaction, toActor(session, now), {
        action: 'replaceBilling',
        description: before.invoiceId
          ? 'Buyer on the invoice corrected'
          : 'Billing details changed',
        recordType: 'booking',
        recordId: bookingId,
        bookingId,
        before: before.billing ? toAuditValues(before.billing) : undefined,
        after: toAuditValues(billing),
      });
    }
    await publishBookingChange(transaction, booking);
    issueTaxDocumentsAtCommit(transaction, bookingId, now, planInvoiceReversal);
  });
  return readTaxOverview(pool, bookingId);
}
