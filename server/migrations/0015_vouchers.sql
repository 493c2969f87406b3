-- details holds the pickup, driver, vehicle, stays and update note.
CREATE TABLE departure_vouchers (
  departure_id uuid PRIMARY KEY REFERENCES departures ON DELETE CASCADE,
  details jsonb NOT NULL
);

-- Each non-empty section replaces the departure's. It can hold personal data.
CREATE TABLE voucher_overrides (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  details jsonb NOT NULL
);

CREATE TABLE voucher_acknowledgements (
  booking_id uuid REFERENCES bookings,
  -- A phone discards its stored vouchers when its session ends.
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  version text NOT NULL,
  PRIMARY KEY (booking_id, session_id)
);
CREATE INDEX ON voucher_acknowledgements (session_id);
