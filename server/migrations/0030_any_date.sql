-- A package with a row here can start on any date from start_date to end_date.
CREATE TABLE package_availabilities (
  package_id uuid PRIMARY KEY REFERENCES packages ON DELETE CASCADE,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  notice_days integer NOT NULL CHECK (notice_days >= 0),
  max_bookings_per_day integer NOT NULL CHECK (max_bookings_per_day > 0)
);

-- An unlisted departure belongs to one booking, and its seats_total follows that party.
-- It counts against max_bookings_per_day while seats_booked is positive.
ALTER TABLE departures ADD is_unlisted boolean NOT NULL DEFAULT false;

-- An entry waits for seats on a departure, or for a full day of an any-date package.
ALTER TABLE waitlist_entries
  DROP CONSTRAINT waitlist_entries_pkey,
  ALTER departure_id DROP NOT NULL,
  ADD id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  ADD package_id uuid REFERENCES packages ON DELETE CASCADE,
  ADD start_date date,
  ADD CHECK (num_nonnulls(departure_id, package_id) = 1),
  ADD CHECK ((package_id IS NULL) = (start_date IS NULL)),
  ADD CONSTRAINT waitlist_entries_target_key
    UNIQUE NULLS NOT DISTINCT (user_id, departure_id, package_id, start_date);
CREATE INDEX ON waitlist_entries (package_id);

-- Lets the search for a category's cheapest bookable package stop at the first match.
CREATE INDEX ON packages (category, price_per_person_paise) WHERE active;
