-- max(day_count) bounds the start dates that a day sheet reads.
CREATE INDEX ON bookings (day_count);

-- Most reservations are paid, so the suppliers' balances read only this index.
CREATE INDEX reservations_unpaid_idx ON reservations
  (coalesce(hotel_id, driver_id, '00000000-0000-0000-0000-000000000000'))
  INCLUDE (effective_cost_paise, paid_paise)
WHERE effective_cost_paise > paid_paise;

-- These let the trips to start and to complete be counted from indexes alone.
CREATE INDEX bookings_awaiting_start_idx ON bookings
  ((CASE WHEN agreed_due_days = 0 THEN '-infinity' ELSE balance_due_date END))
  INCLUDE (id, departure_id, agreed_due_days, balance_due_date)
WHERE status IN ('advance_paid', 'fully_paid', 'confirmed')
  OR (status = 'pending_payment' AND due_paise > 0 AND hold_expires_at IS NULL);
CREATE INDEX ON bookings (departure_id, day_count) WHERE status = 'on_trip';
CREATE INDEX ON departures (id) INCLUDE (start_date);
