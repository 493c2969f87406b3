import { sql } from '../../../database/query.ts';

/** A row of `refunds` as a Refund in JSON. */
export const refundJson = sql`
  json_build_object(
    'id', refunds.id, 'bookingId', refunds.booking_id,
    'amountPaise', refunds.amount_paise, 'policyAmountPaise', refunds.policy_amount_paise,
    'rewardDeductionPaise', refunds.reward_deduction_paise, 'reason', refunds.reason,
    'status', refunds.status, 'note', refunds.note, 'approvedAt', refunds.approved_at,
    'completedAt', refunds.completed_at, 'createdAt', refunds.created_at,
    'allocations', ARRAY(
      SELECT json_build_object(
        'destination', destination, 'status', status, 'amountPaise', sum(amount_paise)
      )
      FROM refund_allocations WHERE refund_id = refunds.id AND amount_paise > 0
      GROUP BY destination, status ORDER BY destination, status
    )
  )`;
