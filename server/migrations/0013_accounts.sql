-- Anyone can file one on the public page, so staff confirm it with the owner.
CREATE TABLE web_deletion_requests (
  user_id uuid PRIMARY KEY REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON web_deletion_requests (created_at, user_id);

-- An erased user's bookings, which keep their names and phone until they end.
CREATE TABLE pending_booking_erasures (
  booking_id uuid PRIMARY KEY REFERENCES bookings
);

CREATE INDEX ON users (deleted_requested_at)
  WHERE deleted_requested_at IS NOT NULL AND erased_at IS NULL;
CREATE INDEX ON users (email);
CREATE INDEX ON users (created_at, id);
CREATE INDEX ON users
  USING gin (name gin_trgm_ops, email gin_trgm_ops, phone gin_trgm_ops);
