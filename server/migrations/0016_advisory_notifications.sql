CREATE TABLE advisory_notifications (
  advisory_id uuid REFERENCES advisories,
  booking_id uuid REFERENCES bookings,
  -- The booking's start date when the closure reached it; null without a closure.
  closed_start_date date,
  PRIMARY KEY (advisory_id, booking_id)
);
CREATE INDEX ON advisory_notifications (advisory_id, closed_start_date, booking_id)
  WHERE closed_start_date IS NOT NULL;
CREATE INDEX ON advisory_notifications (booking_id) WHERE closed_start_date IS NOT NULL;

CREATE INDEX ON advisories (created_at, id);
