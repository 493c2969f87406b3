import type { Pool } from 'pg';
import { QUERY_BY_TAX_INVARIANT } from './taxReconciliation.ts';

/** Each query returns the rows that violate its invariant, and has a case in corruptions.ts. */
export const QUERY_BY_INVARIANT = {
  ...QUERY_BY_TAX_INVARIANT,

  'seats_booked equals the travellers of the live bookings': `
    SELECT departures.id, seats_booked, sum(travellers) AS travellers
    FROM departures LEFT JOIN bookings
      ON departure_id = departures.id AND bookings.status NOT IN ('cancelled', 'expired')
    GROUP BY departures.id HAVING seats_booked <> coalesce(sum(travellers), 0)`,

  'an unlisted departure has one booking at most, and no free seat beside its party': `
    SELECT departures.id, seats_total, seats_booked, count(bookings.id) AS booking_count
    FROM departures LEFT JOIN bookings ON departure_id = departures.id WHERE is_unlisted
    GROUP BY departures.id HAVING count(bookings.id) > 1 OR seats_total <> greatest(seats_booked, 1)`,

  'wallet_paise equals the sum of the ledger': `
    SELECT users.id, wallet_paise, sum(amount_paise) AS ledger_paise
    FROM users LEFT JOIN wallet_entries ON user_id = users.id
    GROUP BY users.id HAVING wallet_paise <> coalesce(sum(amount_paise), 0)`,

  'paid_paise equals the settled payments minus the approved refunds': `
    SELECT id, paid_paise, received_paise, refunded_paise FROM bookings,
      LATERAL (
        SELECT coalesce(sum(amount_paise + wallet_debit_paise), 0) AS received_paise
        FROM payments WHERE booking_id = bookings.id AND status IN ('succeeded', 'refunded')
      ) AS received,
      LATERAL (
        SELECT coalesce(sum(amount_paise), 0) AS refunded_paise
        FROM refunds WHERE booking_id = bookings.id AND status <> 'requested'
      ) AS refunded
    WHERE paid_paise <> received_paise - refunded_paise`,

  'paid_paise equals the sum of the ledger entries': `
    SELECT bookings.id, paid_paise, sum(amount_paise) AS ledger_paise
    FROM bookings LEFT JOIN ledger_entries ON booking_id = bookings.id
    GROUP BY bookings.id HAVING paid_paise <> coalesce(sum(amount_paise), 0)`,

  'total_paise equals the sum of the lines': `
    SELECT bookings.id, total_paise, sum(amount_paise) AS lines_paise
    FROM bookings LEFT JOIN booking_lines ON booking_id = bookings.id
    GROUP BY bookings.id HAVING total_paise IS DISTINCT FROM sum(amount_paise)`,

  'a booking has a row for each traveller': `
    SELECT bookings.id, travellers, count(booking_id) AS row_count
    FROM bookings LEFT JOIN booking_travellers ON booking_id = bookings.id
    GROUP BY bookings.id HAVING travellers <> count(booking_id)`,

  'the tier and add-ons of a booking are on its rate card': `
    SELECT booking_id FROM booking_terms
    WHERE NOT rate_card -> 'tiers' @> jsonb_build_array(jsonb_build_object('id', tier_id))
      OR NOT jsonb_path_query_array(rate_card, '$.addOns[*].id')
        @> jsonb_path_query_array(add_ons, '$[*].addOnId')`,

  'every hotel of a tier exists': `
    SELECT packages.id, hotel_id
    FROM packages, jsonb_path_query(tiers, '$[*].stays[*].hotelId') AS hotel_id
    WHERE hotel_id NOT IN (SELECT to_jsonb(id) FROM hotels)`,

  'the seasons of a package do not overlap': `
    WITH periods AS (
      SELECT package_id, season_id, daterange(start_date, end_date, '[]') AS dates
      FROM package_seasons JOIN seasons ON seasons.id = season_id
    )
    SELECT package_id FROM periods JOIN periods AS others USING (package_id)
    WHERE periods.season_id < others.season_id AND periods.dates && others.dates`,

  'the ledger owes exactly the allocations that are not returned': `
    SELECT allocations.id, status, sum(entries.amount_paise) AS ledger_paise
    FROM refund_allocations AS allocations
    LEFT JOIN ledger_entries AS entries ON allocation_id = allocations.id AND channel = 'refund_owed'
    GROUP BY allocations.id HAVING coalesce(-sum(entries.amount_paise), 0)
      <> CASE status WHEN 'succeeded' THEN 0 ELSE allocations.amount_paise END`,

  'paid_paise suits the status': `
    SELECT id, status, paid_paise FROM bookings
    WHERE CASE status
      WHEN 'expired' THEN paid_paise > 0
      WHEN 'confirmed' THEN paid_paise < advance_paise AND due_paise > 0
    END`,

  'a live booking has a requested refund of exactly its overpayment': `
    SELECT bookings.id, total_paise, paid_paise, sum(amount_paise) AS requested_paise
    FROM bookings LEFT JOIN refunds ON booking_id = bookings.id AND refunds.status = 'requested'
    WHERE bookings.status NOT IN ('cancelled', 'expired') GROUP BY bookings.id
    HAVING coalesce(sum(amount_paise), 0) <> greatest(0, paid_paise - total_paise)`,

  'a booking has at most one requested refund': `
    SELECT booking_id FROM refunds WHERE status = 'requested'
    GROUP BY booking_id HAVING count(*) > 1`,

  'an advance or a balance earns at most 500 rupees of cashback': `
    SELECT payments.booking_id, purpose, sum(entries.amount_paise) AS cashback_paise
    FROM wallet_entries AS entries JOIN payments ON payments.id::text = split_part(ref_id, ':', 1)
    WHERE reason IN ('upi_cashback', 'cashback_reversal') AND NOT EXISTS (
      SELECT FROM refunds WHERE booking_id = payments.booking_id AND reason = 'booking_change'
    )
    GROUP BY payments.booking_id, purpose HAVING sum(entries.amount_paise) > 50000`,

  'the last status in the history is the status': `
    SELECT id, status FROM bookings WHERE status <> (
      SELECT status FROM booking_status_changes
      WHERE booking_id = bookings.id AND undone_at IS NULL ORDER BY id DESC LIMIT 1
    )`,

  'only an unpaid hold or a closed booking has a hold end': `
    SELECT id, status FROM bookings
    WHERE hold_expires_at IS NOT NULL AND status NOT IN ('pending_payment', 'cancelled', 'expired')`,

  'the ledger holds the wallet debit of each payment that has not failed': `
    SELECT payments.id, status, wallet_debit_paise, sum(entries.amount_paise) AS ledger_paise
    FROM payments LEFT JOIN wallet_entries AS entries
      ON ref_id = payments.id::text AND reason IN ('redeem', 'redeem_reversal', 'late_redeem')
    GROUP BY payments.id
    HAVING coalesce(-sum(entries.amount_paise), 0)
      <> CASE status WHEN 'failed' THEN 0 ELSE wallet_debit_paise END`,

  'an advance, share, link for an amount or balance has at most one open attempt': `
    SELECT booking_id, split_share_id FROM payments WHERE status = 'created'
    GROUP BY booking_id, split_share_id, part_link_id HAVING count(*) > 1`,

  'only a booking that awaits its advance has open shares': `
    SELECT split_shares.id FROM split_shares JOIN bookings ON bookings.id = booking_id
    WHERE split_shares.status = 'open' AND bookings.status <> 'pending_payment'`,

  'a reversal never exceeds its reward': `
    SELECT user_id, split_part(ref_id, ':', 1) AS reward_id FROM wallet_entries
    WHERE reason IN ('upi_cashback', 'cashback_reversal', 'referral', 'referral_reversal')
    GROUP BY user_id, reward_id HAVING sum(amount_paise) < 0`,

  'a requested refund never exceeds paid_paise': `
    SELECT refunds.id, policy_amount_paise, paid_paise
    FROM refunds JOIN bookings ON bookings.id = booking_id
    WHERE refunds.status = 'requested' AND policy_amount_paise > paid_paise`,

  'the allocations of an approved refund sum to its amount': `
    SELECT refunds.id, refunds.amount_paise, sum(allocations.amount_paise) AS allocated_paise
    FROM refunds LEFT JOIN refund_allocations AS allocations ON refund_id = refunds.id
    GROUP BY refunds.id
    HAVING coalesce(sum(allocations.amount_paise), 0)
      <> CASE refunds.status WHEN 'requested' THEN 0 ELSE refunds.amount_paise END`,

  'the refund status agrees with its allocations': `
    SELECT refunds.id, refunds.status
    FROM refunds JOIN refund_allocations AS allocations ON refund_id = refunds.id
    GROUP BY refunds.id
    HAVING (refunds.status = 'succeeded') <> bool_and(allocations.status = 'succeeded')
      OR (refunds.status = 'failed') <> bool_or(allocations.status = 'failed')`,

  'the allocations of a payment never exceed what it received': `
    SELECT payments.id, source, sum(allocations.amount_paise) AS allocated_paise
    FROM payments JOIN refund_allocations AS allocations ON payment_id = payments.id
    GROUP BY payments.id, source
    HAVING sum(allocations.amount_paise) > CASE
      WHEN payments.status IN ('created', 'failed', 'voided') THEN 0
      WHEN source = 'charge' THEN payments.amount_paise
      ELSE wallet_debit_paise
    END`,

  'the gateway captured exactly the settled payments': `
    SELECT provider_ref, payments.status, orders.status AS gateway_status
    FROM dev.gateway_orders AS orders JOIN payments USING (provider_ref)
    WHERE (orders.status = 'succeeded') <> (payments.status IN ('succeeded', 'refunded'))
      OR orders.amount_paise <> payments.amount_paise`,

  'the gateway refunded exactly the succeeded gateway allocations': `
    SELECT provider_ref, allocated_paise, refunded_paise
    FROM (
      SELECT provider_ref, sum(allocations.amount_paise) AS allocated_paise
      FROM refund_allocations AS allocations JOIN payments ON payments.id = payment_id
      JOIN dev.gateway_orders USING (provider_ref)
      WHERE destination = 'gateway' AND allocations.status = 'succeeded'
      GROUP BY provider_ref
    ) AS allocated FULL JOIN (
      SELECT provider_ref, sum(amount_paise) AS refunded_paise
      FROM dev.gateway_refunds GROUP BY provider_ref
    ) AS refunded USING (provider_ref)
    WHERE allocated_paise IS DISTINCT FROM refunded_paise`,
};

const RECONCILIATION_QUERY = Object.entries(QUERY_BY_INVARIANT)
  .map(
    ([invariant, query]) => `
      SELECT '${invariant}: ' || to_json(violation) AS message
      FROM (${query}) AS violation`,
  )
  .join(' UNION ALL ');

/**
 * Returns one message for each row in which seats, wallets or money disagree. An
 * order that succeeded at the fake gateway and is not yet settled counts as one.
 */
export async function findReconciliationErrors(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query({
    name: 'reconciliation',
    text: RECONCILIATION_QUERY,
  });
  return rows.map((row) => row.message);
}
