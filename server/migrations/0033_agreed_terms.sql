-- Null unless staff replaced the standard term. A move and a late payment apply them again.
ALTER TABLE bookings
  ADD agreed_advance_paise bigint CHECK (agreed_advance_paise > 0),
  -- Days before the start date; 0 is on arrival.
  ADD agreed_due_days integer CHECK (agreed_due_days >= 0);

-- The days of the itinerary that staff wrote for this booking. No edit of the package replaces them.
ALTER TABLE booking_terms ADD edited_days integer[] NOT NULL DEFAULT '{}';
