-- What a booking's last move replaced. Moving the booking back restores it.
CREATE TABLE undoable_moves (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  departure_id uuid NOT NULL REFERENCES departures ON DELETE CASCADE,
  balance_due_date date NOT NULL,
  minimum_fee_pct integer NOT NULL,
  hold_expires_at timestamptz(3)
);
CREATE INDEX ON undoable_moves (departure_id);

-- The refund that reversed or restored a reward. Not a foreign key, because a void can
-- delete a refund that awaits approval.
ALTER TABLE wallet_entries ADD refund_id uuid;

-- The gateway orders that a booking has requested in the hour from started_at.
CREATE TABLE payment_attempt_windows (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  started_at timestamptz(3) NOT NULL,
  attempt_count integer NOT NULL
);

-- The gateway's id of the captured payment. Null for an order's only known capture.
ALTER TABLE payments ADD capture_ref text UNIQUE;

-- Checks without an answer could use up a payment's 3 days, so each is checked again.
UPDATE payments SET next_check_at = created_at
WHERE status IN ('created', 'failed') AND next_check_at IS NULL;

-- Why the gateway rejected the allocation, or why it could not be sent.
ALTER TABLE refund_allocations ADD failure_reason text;

-- Money that the gateway captured on an order that no payment names.
CREATE TABLE unmatched_captures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  capture_ref text NOT NULL UNIQUE,
  provider_ref text NOT NULL,
  amount_paise bigint NOT NULL,
  created_at timestamptz(3) NOT NULL,
  resolved_by uuid REFERENCES users,
  resolved_at timestamptz(3)
);

-- One row for each provider call that has failed since its last success.
CREATE TABLE provider_failures (
  service text CHECK (service IN ('payments', 'refunds', 'pushes')),
  call_key text,
  first_failed_at timestamptz(3) NOT NULL,
  last_failed_at timestamptz(3) NOT NULL,
  reason text NOT NULL,
  alerted_at timestamptz(3),
  PRIMARY KEY (service, call_key)
);
