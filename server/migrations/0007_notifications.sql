CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  -- A token ends with the session that registered it.
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE
);

CREATE TABLE push_receipts (
  id text PRIMARY KEY,
  token text NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
  sent_at timestamptz(3) NOT NULL
);
CREATE INDEX ON push_receipts (token);

-- The due date is part of the key, so a rescheduled booking is reminded again.
CREATE TABLE balance_reminders (
  booking_id uuid REFERENCES bookings,
  due_date date,
  days_before integer,
  PRIMARY KEY (booking_id, due_date, days_before)
);

CREATE INDEX ON bookings (balance_due_date) WHERE due_paise > 0;
CREATE INDEX ON users (id) WHERE role = 'staff';
