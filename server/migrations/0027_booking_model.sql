-- Rejects a DELETE, and an UPDATE of any column that is not among the trigger's arguments.
CREATE FUNCTION reject_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  erasable_columns text[] := coalesce(TG_ARGV, '{}');
BEGIN
  IF TG_OP = 'UPDATE' AND to_jsonb(NEW) - erasable_columns = to_jsonb(OLD) - erasable_columns THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION '% is append-only: % rejected (id=%)', TG_TABLE_NAME, TG_OP, OLD.id;
END $$;

-- Travellers

CREATE TABLE booking_travellers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  -- 0 is the lead traveller.
  position integer NOT NULL,
  name text NOT NULL,
  age integer,
  has_bed boolean NOT NULL,
  UNIQUE (booking_id, position)
);

INSERT INTO booking_travellers (booking_id, position, name, age, has_bed)
SELECT id, ordinal - 1, name, traveller_ages[ordinal], true
FROM bookings, unnest(traveller_names) WITH ORDINALITY AS names (name, ordinal);

-- Terms

-- A staff booking's discount is an agreed total, unless it equals a deal of that moment.
CREATE TEMPORARY TABLE booking_deals ON COMMIT DROP AS
SELECT bookings.id, discount_percent
FROM bookings JOIN departures ON departures.id = departure_id,
  round(discount_paise * 100.0 / (total_paise + discount_paise)) AS discount_percent
WHERE discount_paise > 0 AND (source = 'app' OR EXISTS (
  SELECT FROM flash_deals
  WHERE flash_deals.package_id = departures.package_id
    AND bookings.created_at BETWEEN starts_at AND ends_at
    AND abs(discount_paise - (total_paise + discount_paise) * discount_pct / 100) < travellers
));

-- The package as it was sold. The refund policy is bookings.refund_policy.
CREATE TABLE booking_terms (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  itinerary jsonb NOT NULL,
  inclusions text[] NOT NULL,
  exclusions text[] NOT NULL,
  destination_ids text[] NOT NULL,
  -- A RateCard, with the deal that was active at booking.
  rate_card jsonb NOT NULL
);

INSERT INTO booking_terms
SELECT bookings.id, itinerary, inclusions, exclusions, destination_ids,
  jsonb_build_object(
    'days', days,
    'tiers', jsonb_build_array(jsonb_build_object(
      'id', packages.id, 'name', 'Standard',
      'pricePerPersonPaise', bookings.price_per_person_paise
    )),
    'addOns', '[]'::jsonb, 'seasons', '[]'::jsonb, 'freeUnderAge', NULL,
    'discountPercent', discount_percent
  )
FROM bookings
LEFT JOIN booking_deals ON booking_deals.id = bookings.id
JOIN departures ON departures.id = departure_id
JOIN packages ON packages.id = package_id;

-- Lines

CREATE TABLE booking_lines (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  kind text NOT NULL,
  description text NOT NULL,
  quantity integer NOT NULL,
  unit_price_paise bigint NOT NULL,
  amount_paise bigint NOT NULL CHECK (amount_paise = quantity * unit_price_paise),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON booking_lines (booking_id, id);
CREATE TRIGGER reject_rewrite BEFORE UPDATE OR DELETE ON booking_lines
FOR EACH ROW EXECUTE FUNCTION reject_rewrite('description');

-- An agreed total above the list price was stored as a price rounded up, less a few paise.
INSERT INTO booking_lines
  (booking_id, kind, description, quantity, unit_price_paise, amount_paise, created_at)
SELECT id, kind, description, quantity, unit_price_paise, quantity * unit_price_paise, created_at
FROM bookings LEFT JOIN booking_deals USING (id),
  LATERAL (SELECT discount_paise BETWEEN 1 AND travellers - 1 AS is_agreed) AS price,
  LATERAL (
    SELECT 1, 'agreed_price', 'Agreed price', 1, total_paise WHERE is_agreed
    UNION ALL
    SELECT 1, 'adult', 'Traveller', travellers, price_per_person_paise WHERE NOT is_agreed
    UNION ALL
    SELECT 2, CASE WHEN discount_percent IS NULL THEN 'discount' ELSE 'deal' END,
      CASE WHEN discount_percent IS NULL THEN 'Discount' ELSE 'Flash deal' END, 1, -discount_paise
    WHERE NOT is_agreed AND discount_paise <> 0
  ) AS lines (position, kind, description, quantity, unit_price_paise)
ORDER BY created_at, id, position;

-- Ledger

-- How staff returned the money by hand.
ALTER TABLE refund_allocations ADD returned_method text;

CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  kind text NOT NULL CHECK (kind IN ('payment', 'refund')),
  -- A payment method, 'pamposh_wallet', or 'refund_owed'. An approval moves money to
  -- 'refund_owed', and its return moves it from there to the channel that paid it out.
  channel text NOT NULL,
  amount_paise bigint NOT NULL CHECK (amount_paise <> 0),
  moved_on date NOT NULL,
  payment_id uuid NOT NULL REFERENCES payments,
  allocation_id uuid REFERENCES refund_allocations,
  reversed_entry_id bigint UNIQUE REFERENCES ledger_entries,
  -- The staff member who recorded it.
  created_by uuid REFERENCES users,
  -- A payment's reference, or the reason for a reversal.
  note text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON ledger_entries (booking_id, id);
CREATE INDEX ON ledger_entries (moved_on, id) INCLUDE (kind, channel, amount_paise);
CREATE TRIGGER reject_rewrite BEFORE UPDATE OR DELETE ON ledger_entries
FOR EACH ROW EXECUTE FUNCTION reject_rewrite('note');

INSERT INTO ledger_entries (
  booking_id, kind, channel, amount_paise, moved_on, payment_id, allocation_id,
  created_by, note, created_at
)
WITH settled AS (
  SELECT *, coalesce(settled_method, method) AS channel,
    coalesce(succeeded_at, created_at) AS paid_at,
    method IN ('cash', 'bank_transfer', 'direct_upi') AS is_recorded
  FROM payments WHERE status IN ('succeeded', 'refunded', 'voided')
), allocations AS (
  SELECT allocations.*, settled.booking_id, approved_at, approved_by,
    CASE
      WHEN destination = 'wallet' THEN 'pamposh_wallet'
      WHEN destination = 'gateway' OR is_recorded THEN channel
      ELSE 'bank_transfer'
    END AS channel,
    CASE destination
      WHEN 'wallet' THEN approved_at
      WHEN 'gateway' THEN coalesce(checked_at, completed_at, approved_at)
      ELSE coalesce(completed_at, approved_at)
    END AS returned_at
  FROM refund_allocations AS allocations
  JOIN refunds ON refunds.id = refund_id
  JOIN settled ON settled.id = payment_id
), entries (
  at, position, booking_id, kind, channel, amount_paise, payment_id, allocation_id, created_by, note
) AS (
  SELECT paid_at, sequence_number, booking_id, 'payment', channel, amount_paise, id, NULL::uuid,
    CASE WHEN is_recorded THEN created_by END, nullif(reference, '')
  FROM settled
  UNION ALL
  SELECT paid_at, sequence_number, booking_id, 'payment', 'pamposh_wallet', wallet_debit_paise,
    id, NULL, NULL, NULL
  FROM settled WHERE wallet_debit_paise > 0
  UNION ALL
  SELECT approved_at, NULL, booking_id, 'refund', 'refund_owed', -amount_paise, payment_id, id,
    approved_by, NULL
  FROM allocations
  UNION ALL
  SELECT returned_at, NULL, booking_id, 'refund', sides.channel, sign * amount_paise, payment_id,
    id, coalesce(returned_by, approved_by), NULL
  FROM allocations, LATERAL (VALUES ('refund_owed', 1), (channel, -1)) AS sides (channel, sign)
  WHERE status = 'succeeded'
)
SELECT booking_id, kind, channel, amount_paise, (at AT TIME ZONE 'Asia/Kolkata')::date,
  payment_id, allocation_id, created_by, note, at
FROM entries ORDER BY at, position, channel = 'pamposh_wallet';

INSERT INTO ledger_entries (
  booking_id, kind, channel, amount_paise, moved_on, payment_id, reversed_entry_id,
  created_by, note, created_at
)
SELECT entries.booking_id, kind, channel, -entries.amount_paise, moved_on, payment_id, entries.id,
  voided_by, void_reason, voided_at
FROM ledger_entries AS entries JOIN payments ON payments.id = payment_id
WHERE status = 'voided' ORDER BY voided_at;

ALTER TABLE payments
  DROP CONSTRAINT payments_void_check,
  DROP COLUMN voided_at, DROP COLUMN voided_by, DROP COLUMN void_reason, DROP COLUMN reference;
DROP INDEX payments_succeeded_at_idx, refunds_approved_at_id_idx;

-- A corrected payment can take a refund that is not yet returned down to nothing.
ALTER TABLE refund_allocations
  DROP CONSTRAINT refund_allocations_amount_paise_check,
  ADD CHECK (amount_paise >= 0);

-- Audit log

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  actor_id uuid NOT NULL REFERENCES users,
  -- The operationId of the route.
  action text NOT NULL,
  -- Shown to staff. It outlives erasure, so it holds no traveller's name or phone.
  description text NOT NULL,
  record_type text NOT NULL,
  record_id text NOT NULL,
  -- Erasing this booking or user clears both sets of values.
  booking_id uuid REFERENCES bookings,
  user_id uuid REFERENCES users,
  -- Only the fields that changed.
  values_before jsonb,
  values_after jsonb,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_events (booking_id, id) WHERE booking_id IS NOT NULL;
CREATE INDEX ON audit_events (user_id) WHERE user_id IS NOT NULL;
CREATE TRIGGER reject_rewrite BEFORE UPDATE OR DELETE ON audit_events
FOR EACH ROW EXECUTE FUNCTION reject_rewrite('values_before', 'values_after');

INSERT INTO audit_events
  (actor_id, action, description, record_type, record_id, booking_id, created_at)
SELECT changed_by,
  CASE WHEN description LIKE 'Moved %' THEN 'rescheduleBooking' ELSE 'correctBooking' END,
  description, 'booking', booking_id, booking_id, changed_at
FROM booking_changes ORDER BY id;
DROP TABLE booking_changes;

-- Bookings

ALTER TABLE booking_stages RENAME TO booking_status_changes;

ALTER TABLE bookings
  ADD package_title text,
  ADD day_count integer,
  ADD progress text CHECK (progress IN (
    'booked', 'confirmed', 'on_trip', 'completed', 'cancelled', 'expired'
  )),
  ALTER search_text DROP EXPRESSION;

UPDATE bookings
SET package_title = title, day_count = days,
  progress = CASE WHEN status IN ('pending_payment', 'advance_paid', 'fully_paid')
    THEN 'booked' ELSE status END,
  -- Null unless the booking is a hold that expires, or ended as one.
  hold_expires_at = CASE
    WHEN status = 'expired' THEN hold_expires_at
    WHEN source = 'staff' AND paid_paise > 0 THEN NULL
    WHEN status = 'pending_payment' THEN hold_expires_at
    WHEN status = 'cancelled' AND NOT EXISTS (
      SELECT FROM booking_status_changes AS changes
      WHERE booking_id = bookings.id AND changes.status IN ('advance_paid', 'fully_paid')
    ) THEN hold_expires_at
  END
FROM departures JOIN packages ON packages.id = package_id
WHERE departures.id = departure_id;

-- An amount under the gateway's minimum of 100 paise is never left due.
CREATE FUNCTION derive_due_paise(progress text, total_paise bigint, paid_paise bigint)
RETURNS bigint LANGUAGE sql IMMUTABLE
RETURN CASE WHEN progress IN ('cancelled', 'expired') OR total_paise - paid_paise < 100
  THEN 0 ELSE total_paise - paid_paise END;

CREATE FUNCTION derive_booking_status(
  progress text, total_paise bigint, advance_paise bigint, paid_paise bigint
) RETURNS text LANGUAGE sql IMMUTABLE
RETURN CASE
  WHEN progress <> 'booked' THEN progress
  WHEN derive_due_paise(progress, total_paise, paid_paise) = 0 THEN 'fully_paid'
  WHEN paid_paise >= advance_paise THEN 'advance_paid'
  ELSE 'pending_payment'
END;

-- Dropping a column also drops its indexes and checks.
ALTER TABLE bookings
  DROP due_paise, DROP traveller_names, DROP traveller_ages,
  DROP price_per_person_paise, DROP discount_paise;
ALTER TABLE bookings DROP status;
ALTER TABLE bookings
  ALTER package_title SET NOT NULL,
  ALTER day_count SET NOT NULL,
  ALTER progress SET NOT NULL,
  -- A payment is recorded whole before its surplus is refunded, so paid_paise has no maximum.
  DROP CONSTRAINT bookings_check1,
  ADD CHECK (paid_paise >= 0),
  ADD due_paise bigint NOT NULL
    GENERATED ALWAYS AS (derive_due_paise(progress, total_paise, paid_paise)) STORED,
  ADD status text NOT NULL GENERATED ALWAYS AS (
    derive_booking_status(progress, total_paise, advance_paise, paid_paise)
  ) STORED;

CREATE INDEX ON bookings (hold_expires_at) WHERE status = 'pending_payment';
CREATE INDEX ON bookings (status, created_at, id);
-- Most bookings are completed, but no recent one is. Without this index, the planner
-- looks for them from the newest booking backwards.
CREATE INDEX ON bookings (created_at, id) WHERE status = 'completed';
CREATE INDEX ON bookings (balance_due_date) INCLUDE (due_paise)
  WHERE due_paise > 0 AND hold_expires_at IS NULL;
