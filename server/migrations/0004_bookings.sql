-- A generated column cannot call array_to_string, which is immutable only for text.
CREATE FUNCTION build_booking_search_text(code text, phone text, names text[])
RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT lower(translate(array_to_string(ARRAY[code, phone] || names, ' '), '-.''’', ''))
$$;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE,
  -- Null for a booking that staff entered for a customer without an account.
  user_id uuid REFERENCES users,
  departure_id uuid NOT NULL REFERENCES departures,
  travellers integer NOT NULL CHECK (travellers BETWEEN 1 AND 10),
  -- The first name is the lead traveller's.
  traveller_names text[] NOT NULL,
  -- Set only for a package with age limits.
  traveller_ages integer[],
  lead_phone text NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (
    build_booking_search_text(code, lead_phone, traveller_names)
  ) STORED,
  price_per_person_paise bigint NOT NULL,
  discount_paise bigint NOT NULL,
  total_paise bigint NOT NULL CHECK (total_paise > 0),
  advance_paise bigint NOT NULL CHECK (advance_paise BETWEEN 1 AND total_paise),
  -- Net of approved and automatic refunds.
  paid_paise bigint NOT NULL DEFAULT 0 CHECK (paid_paise BETWEEN 0 AND total_paise),
  -- An amount under the gateway's minimum of 100 paise is never left due.
  due_paise bigint NOT NULL GENERATED ALWAYS AS (
    CASE WHEN status IN ('cancelled', 'expired') OR total_paise - paid_paise < 100
      THEN 0 ELSE total_paise - paid_paise END
  ) STORED,
  balance_due_date date NOT NULL,
  -- The operator's policy at the time of booking.
  refund_policy jsonb NOT NULL,
  -- The cancellation fee that applied when the booking was rescheduled.
  minimum_fee_pct integer NOT NULL DEFAULT 0,
  status text NOT NULL CHECK (status IN (
    'pending_payment', 'advance_paid', 'fully_paid', 'confirmed',
    'on_trip', 'completed', 'cancelled', 'expired'
  )),
  hold_expires_at timestamptz(3) NOT NULL,
  source text NOT NULL CHECK (source IN ('app', 'staff')),
  created_by uuid NOT NULL REFERENCES users,
  idempotency_key text,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (created_by, idempotency_key)
);
CREATE INDEX ON bookings (user_id, created_at, id);
CREATE INDEX ON bookings (created_at, id);
CREATE INDEX ON bookings (departure_id);
CREATE INDEX ON bookings (hold_expires_at) WHERE status = 'pending_payment';
CREATE INDEX ON bookings (status, created_at, id);
-- Most bookings are completed, but no recent one is. Without this index, the planner
-- looks for them from the newest booking backwards.
CREATE INDEX ON bookings (created_at, id) WHERE status = 'completed';
CREATE INDEX ON bookings (balance_due_date) INCLUDE (due_paise)
  WHERE due_paise > 0 AND paid_paise > 0 AND (status <> 'pending_payment' OR source = 'staff');
CREATE INDEX ON bookings USING gin (search_text gin_trgm_ops);

CREATE TABLE booking_stages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  status text NOT NULL,
  -- Null when a payment or a scheduled task caused the change.
  changed_by uuid REFERENCES users,
  reason text,
  changed_at timestamptz(3) NOT NULL,
  -- An undone stage leaves the traveller's tracker and stays in the activity list.
  undone_by uuid REFERENCES users,
  undo_reason text,
  undone_at timestamptz(3)
);
CREATE INDEX ON booking_stages (booking_id, id);
