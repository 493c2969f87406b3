CREATE TABLE split_shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  position integer NOT NULL,
  payer_phone text NOT NULL,
  amount_paise bigint NOT NULL CHECK (amount_paise >= 100),
  payment_id uuid,
  status text NOT NULL CHECK (status IN ('open', 'paid', 'expired')),
  -- A replaced share is kept, because a payment for it can still arrive.
  replaced boolean NOT NULL DEFAULT false
);
CREATE INDEX ON split_shares (booking_id);

-- A link without a share pays whatever is due on the booking.
CREATE TABLE payment_links (
  token text PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  split_share_id uuid UNIQUE REFERENCES split_shares
);
CREATE UNIQUE INDEX ON payment_links (booking_id) WHERE split_share_id IS NULL;

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  purpose text NOT NULL CHECK (purpose IN ('advance', 'balance')),
  split_share_id uuid REFERENCES split_shares,
  payer_name text NOT NULL,
  -- The amount charged; wallet_debit_paise is paid on top of it.
  amount_paise bigint NOT NULL CHECK (amount_paise > 0),
  -- Back in the wallet while the status is 'failed'.
  wallet_debit_paise bigint NOT NULL CHECK (wallet_debit_paise >= 0),
  method text NOT NULL CHECK (method IN (
    'upi', 'card', 'emi', 'split_share', 'link', 'cash', 'bank_transfer', 'direct_upi'
  )),
  -- The method that the gateway reports, which the payer can change at checkout.
  settled_method text,
  emi_months integer,
  provider_ref text NOT NULL UNIQUE,
  checkout_token text NOT NULL UNIQUE,
  -- 'failed' covers declined, superseded and abandoned, and can become 'succeeded'.
  status text NOT NULL CHECK (status IN ('created', 'succeeded', 'failed', 'refunded')),
  succeeded_at timestamptz(3),
  -- When reconciliation next asks the gateway; null once it has stopped.
  next_check_at timestamptz(3),
  -- A receipt or transaction number that staff typed.
  reference text,
  -- Null for a payment made through a link.
  created_by uuid REFERENCES users,
  idempotency_key text,
  created_at timestamptz(3) NOT NULL,
  -- Orders the payments that share a timestamp.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  UNIQUE (booking_id, idempotency_key)
);
CREATE INDEX ON payments (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX ON payments (created_at) WHERE status = 'created';
CREATE INDEX ON payments (succeeded_at) WHERE succeeded_at IS NOT NULL;

ALTER TABLE split_shares ADD FOREIGN KEY (payment_id) REFERENCES payments;

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  amount_paise bigint NOT NULL CHECK (amount_paise >= 0),
  -- Before the reward deduction and any change by staff.
  policy_amount_paise bigint NOT NULL,
  -- Reversed rewards that the wallet no longer held.
  reward_deduction_paise bigint NOT NULL,
  reason text NOT NULL CHECK (reason IN (
    'cancellation', 'operator_cancellation', 'late_payment', 'surplus', 'incomplete_advance'
  )),
  status text NOT NULL CHECK (status IN ('requested', 'processing', 'succeeded', 'failed')),
  -- Why staff changed the amount.
  note text,
  -- Null for an automatic refund.
  approved_by uuid REFERENCES users,
  approved_at timestamptz(3),
  completed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON refunds (booking_id);
CREATE INDEX ON refunds (status, created_at, id);
CREATE INDEX ON refunds (created_at, id) WHERE status <> 'succeeded';

-- The part of a refund that returns one part of one payment.
CREATE TABLE refund_allocations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  refund_id uuid NOT NULL REFERENCES refunds,
  payment_id uuid NOT NULL REFERENCES payments,
  source text NOT NULL CHECK (source IN ('charge', 'wallet_debit')),
  destination text NOT NULL CHECK (destination IN ('gateway', 'wallet', 'manual')),
  amount_paise bigint NOT NULL CHECK (amount_paise > 0),
  status text NOT NULL CHECK (status IN ('processing', 'succeeded', 'failed')),
  -- Replaced only when staff retry a definite failure.
  idempotency_key uuid NOT NULL DEFAULT gen_random_uuid(),
  refund_ref text UNIQUE,
  checked_at timestamptz(3),
  -- The staff member who returned the money by hand.
  returned_by uuid REFERENCES users
);
CREATE INDEX ON refund_allocations (refund_id);
CREATE INDEX ON refund_allocations (payment_id);
CREATE INDEX ON refund_allocations (checked_at)
  WHERE destination = 'gateway' AND status = 'processing';
CREATE INDEX ON refund_allocations (refund_id)
  WHERE destination = 'manual' AND status = 'processing';
