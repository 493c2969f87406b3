-- Changes to a booking other than its stage and money, for the activity list.
CREATE TABLE booking_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  description text NOT NULL,
  changed_by uuid NOT NULL REFERENCES users,
  changed_at timestamptz(3) NOT NULL
);
CREATE INDEX ON booking_changes (booking_id, id);

-- The payments export reads refunds by their approval time.
CREATE INDEX ON refunds (approved_at, id) WHERE approved_at IS NOT NULL;
