-- max(day_count) bounds the start dates that a day sheet reads.
CREATE INDEX ON bookings (day_count);

-- Most reservations are paid, so the suppliers' balances read only this index.
CREATE INDEX reservations_unpaid_idx ON reservations
  (coalesce(hotel_id, driver_id, '00000000-0000-0000-0000-000000000000'))
WHERE effective_cost_paise > paid_paise;
