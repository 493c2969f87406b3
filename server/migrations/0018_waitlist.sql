CREATE TABLE waitlist_entries (
  user_id uuid REFERENCES users,
  departure_id uuid REFERENCES departures ON DELETE CASCADE,
  travellers integer NOT NULL CHECK (travellers BETWEEN 1 AND 10),
  created_at timestamptz(3) NOT NULL,
  notified_at timestamptz(3),
  PRIMARY KEY (user_id, departure_id)
);
CREATE INDEX ON waitlist_entries (departure_id);
