/** The records are those of `setUpRecords` in reconciliation.test.ts. */
const IS_LIVE_BOOKING = "status = 'advance_paid'";
const OF_LIVE_BOOKING = `booking_id IN (SELECT id FROM bookings WHERE ${IS_LIVE_BOOKING})`;

/** For each invariant of the reconciliation, SQL that violates it. */
export const CORRUPTION_BY_INVARIANT = {
  'invoices and notes equal the money kept, or the total of a live booking': `
    UPDATE tax_documents SET total_paise = total_paise + 1, taxable_paise = taxable_paise + 1
    WHERE kind = 'invoice'`,
  'open advances never exceed the money that is held and not invoiced':
    'DELETE FROM advance_adjustments',
  'until the invoice, open advances equal the money received since the registration': `
    DELETE FROM tax_documents WHERE ${OF_LIVE_BOOKING}`,
  'a closed or cancelled advance keeps no tax': `
    UPDATE tax_documents SET cancelled_on = issued_on WHERE ${OF_LIVE_BOOKING}`,
  'tax document numbers run from 1 to their counter without a gap': `
    UPDATE tax_documents SET number = 'RV/26-27/0099' WHERE number = 'RV/26-27/0002'`,

  'seats_booked equals the travellers of the live bookings':
    'UPDATE departures SET seats_booked = seats_booked + 1',
  'an unlisted departure has one booking at most, and no free seat beside its party':
    'UPDATE departures SET is_unlisted = true',
  'a booking has a row for each traveller':
    'DELETE FROM booking_travellers WHERE position = 1',
  'the tier and add-ons of a booking are on its rate card':
    'UPDATE booking_terms SET tier_id = gen_random_uuid()',
  'every hotel of a tier exists': `
    UPDATE packages
    SET tiers = jsonb_set(tiers, '{0,stays}', jsonb_build_array(jsonb_build_object('hotelId', id)))`,
  'the seasons of a package do not overlap':
    "UPDATE seasons SET start_date = '2027-12-24'",

  'total_paise equals the sum of the lines':
    'UPDATE bookings SET total_paise = total_paise + 1',
  'paid_paise equals the sum of the ledger entries': `
    UPDATE ledger_entries SET amount_paise = amount_paise + 1 WHERE ${OF_LIVE_BOOKING}`,
  'paid_paise equals the settled payments minus the approved refunds': `
    UPDATE payments SET amount_paise = amount_paise + 1 WHERE ${OF_LIVE_BOOKING}`,
  'paid_paise suits the status': `UPDATE bookings SET progress = 'expired' WHERE ${IS_LIVE_BOOKING}`,
  'the last status in the history is the status':
    "DELETE FROM booking_status_changes WHERE status = 'advance_paid'",
  'only an unpaid hold or a closed booking has a hold end': `
    UPDATE bookings SET hold_expires_at = created_at WHERE ${IS_LIVE_BOOKING}`,
  'an advance, share, link for an amount or balance has at most one open attempt': `
    UPDATE payments SET status = 'created'`,
  'only a booking that awaits its advance has open shares': `
    UPDATE bookings SET progress = 'cancelled' WHERE status = 'pending_payment'`,

  'wallet_paise equals the sum of the ledger':
    'UPDATE users SET wallet_paise = wallet_paise + 1',
  'an advance or a balance earns at most 500 rupees of cashback': `
    UPDATE wallet_entries SET amount_paise = 50001 WHERE reason = 'upi_cashback'`,
  'a reversal never exceeds its reward': `
    UPDATE wallet_entries SET amount_paise = amount_paise - 1 WHERE reason = 'cashback_reversal'`,
  'the ledger holds the wallet debit of each payment that has not failed': `
    UPDATE payments SET wallet_debit_paise = 1 WHERE ${OF_LIVE_BOOKING}`,

  'a live booking has a requested refund of exactly its overpayment': `
    UPDATE refunds SET booking_id = (SELECT id FROM bookings WHERE ${IS_LIVE_BOOKING})
    WHERE status = 'requested'`,
  'a booking has at most one requested refund': `
    UPDATE refunds SET status = 'requested', booking_id = (SELECT id FROM bookings LIMIT 1)`,
  'a requested refund never exceeds paid_paise': `
    UPDATE refunds SET policy_amount_paise = 99999900 WHERE status = 'requested'`,
  'the allocations of an approved refund sum to its amount': `
    UPDATE refund_allocations SET amount_paise = amount_paise - 1`,
  'the allocations of a payment never exceed what it received': `
    UPDATE refund_allocations SET amount_paise = 99999900`,
  'the refund status agrees with its allocations':
    "UPDATE refund_allocations SET status = 'failed'",
  'the ledger owes exactly the allocations that are not returned': `
    UPDATE refund_allocations SET status = 'processing'`,

  'the gateway captured exactly the settled payments':
    "UPDATE dev.gateway_orders SET status = 'failed'",
  'the gateway refunded exactly the succeeded gateway allocations':
    'DELETE FROM dev.gateway_refunds',
};
