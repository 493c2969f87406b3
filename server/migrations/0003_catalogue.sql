CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE destinations (
  id text PRIMARY KEY,
  position integer NOT NULL UNIQUE,
  name text NOT NULL,
  highlights text[] NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  altitude_metres integer NOT NULL,
  best_season text NOT NULL,
  has_weather boolean NOT NULL,
  image_id uuid
);

INSERT INTO destinations
  (id, position, name, lat, lon, altitude_metres, best_season, has_weather, highlights)
VALUES
  ('srinagar', 1, 'Srinagar', 34.084, 74.797, 1585, 'Good all year', true,
   '{Shalimar Bagh,Nishat Bagh,Shankaracharya Temple,Tulip Garden}'),
  ('dal-lake', 2, 'Dal Lake', 34.12, 74.87, 1583, 'Best from April to October', false,
   '{Shikara rides,Houseboats,Floating market,Char Chinar}'),
  ('gulmarg', 3, 'Gulmarg', 34.05, 74.38, 2650, 'Snow from December to March', true,
   '{Gondola ride,Apharwat Peak,Skiing,Golf}'),
  ('pahalgam', 4, 'Pahalgam', 34.01, 75.32, 2200, 'Best from April to October', true,
   '{Lidder River,Betaab Valley,Aru,Chandanwari}'),
  ('sonmarg', 5, 'Sonmarg', 34.301, 75.293, 2730, 'Best from May to October', false,
   '{Thajiwas Glacier,Zoji La,Lake treks}'),
  ('doodhpathri', 6, 'Doodhpathri', 33.85, 74.56, 2730, 'Best from May to July', false,
   '{Shaliganga River,Tangnar,Palmaidan,Diskhal}'),
  ('gurez-valley', 7, 'Gurez Valley', 34.633, 74.833, 2400, 'Best from May to October', false,
   '{Habba Khatoon peak,Kishanganga River,Dawar,Tulail}'),
  ('amarnath-cave', 8, 'Amarnath Cave', 34.215, 75.501, 3888, 'Open in July and August', false,
   '{Ice lingam,Sheshnag,Panchtarni}');

CREATE TABLE packages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  summary text NOT NULL,
  category text NOT NULL CHECK (category IN ('honeymoon', 'yatra', 'solo', 'group')),
  days integer NOT NULL CHECK (days > 0),
  price_per_person_paise bigint NOT NULL CHECK (price_per_person_paise > 0),
  itinerary jsonb NOT NULL,
  inclusions text[] NOT NULL,
  exclusions text[] NOT NULL,
  destination_ids text[] NOT NULL,
  -- The first image is the cover.
  image_ids uuid[] NOT NULL,
  -- Set when the route climbs above its highest destination, as a trek does.
  highest_altitude_metres integer,
  min_age integer,
  max_age integer CHECK (max_age >= min_age),
  checklist text[] NOT NULL,
  featured boolean NOT NULL,
  active boolean NOT NULL,
  -- Totals of the visible reviews.
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON packages (created_at, id);
CREATE INDEX ON packages (days);
CREATE INDEX ON packages USING gin (destination_ids) WITH (fastupdate = off);
-- Lets the package list filter, sort and count without reading the wide rows.
CREATE INDEX ON packages (category)
  INCLUDE (id, days, price_per_person_paise, destination_ids, featured, rating_sum, rating_count)
  WHERE active;

CREATE TABLE departures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  package_id uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
  start_date date NOT NULL,
  seats_total integer NOT NULL CHECK (seats_total > 0),
  -- Includes unpaid holds.
  seats_booked integer NOT NULL DEFAULT 0 CHECK (seats_booked BETWEEN 0 AND seats_total),
  fixed_group boolean NOT NULL,
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX ON departures (package_id, start_date);
CREATE INDEX ON departures (start_date, id);

CREATE TABLE flash_deals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  package_id uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
  discount_pct integer NOT NULL CHECK (discount_pct BETWEEN 1 AND 90),
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL CHECK (ends_at > starts_at),
  -- The last status that was published to the sockets.
  published_status text NOT NULL DEFAULT 'scheduled',
  EXCLUDE USING gist (package_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX ON flash_deals (package_id, ends_at);
CREATE INDEX ON flash_deals (ends_at, id);
CREATE INDEX ON flash_deals (starts_at) WHERE published_status <> 'ended';

CREATE TABLE advisories (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  destination_id text NOT NULL REFERENCES destinations,
  text text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  is_closure boolean NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  lifted_at timestamptz(3)
);
CREATE INDEX ON advisories (end_date) WHERE lifted_at IS NULL;

-- An advisory affects each departure that visits its destination and overlaps its dates.
CREATE FUNCTION affects_trip(
  advisory advisories, destination_ids text[], start_date date, days integer
) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT advisory.lifted_at IS NULL AND advisory.destination_id = ANY (destination_ids)
    AND start_date > advisory.start_date - days AND start_date <= advisory.end_date
$$;

CREATE VIEW departure_advisories AS
SELECT departures.id AS departure_id, advisories.id AS advisory_id, advisories.is_closure
FROM departures
JOIN packages ON packages.id = departures.package_id
JOIN advisories
  ON affects_trip(advisories, packages.destination_ids, departures.start_date, packages.days);
