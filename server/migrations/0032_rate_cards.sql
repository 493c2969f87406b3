CREATE TABLE hotels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  location text NOT NULL,
  phone text,
  image_id uuid
);
CREATE UNIQUE INDEX hotels_name_location_key ON hotels (lower(name), lower(location));

CREATE TABLE seasons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  surcharge_percent integer NOT NULL CHECK (surcharge_percent > 0)
);

CREATE TABLE package_seasons (
  package_id uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  PRIMARY KEY (package_id, season_id)
);
CREATE INDEX ON package_seasons (season_id);

ALTER TABLE packages
  ADD tiers jsonb,
  ADD add_ons jsonb NOT NULL DEFAULT '[]',
  -- The ids of removed tiers and add-ons, which an open booking form can still send.
  ADD withdrawn_ids uuid[] NOT NULL DEFAULT '{}',
  ADD free_under_age integer,
  -- Element n is the first tier's list total for n adults, from calculateBookingLines.
  ADD adult_totals_paise bigint[],
  ADD meals text CHECK (meals IN ('breakfast', 'breakfast_and_dinner', 'all_meals')),
  ADD transport text CHECK (transport IN ('private_cab', 'shared_vehicle'));

-- The tier has the package's id, as it has in the rate cards of the stored bookings.
UPDATE packages SET
  tiers = jsonb_build_array(jsonb_build_object(
    'id', id, 'name', 'Standard', 'pricePerPersonPaise', price_per_person_paise,
    'partyPrices', '[]'::jsonb, 'extraBedPaise', NULL, 'childWithoutBedPaise', NULL,
    'singleSupplementPaise', NULL, 'stays', '[]'::jsonb
  )),
  adult_totals_paise = ARRAY(
    SELECT price_per_person_paise * adult_count FROM generate_series(1, 10) AS adult_count
  );

ALTER TABLE packages
  ALTER tiers SET NOT NULL,
  ALTER adult_totals_paise SET NOT NULL,
  ADD CHECK (price_per_person_paise = (tiers -> 0 -> 'pricePerPersonPaise')::bigint);

-- Priced as a child. A child's age alone does not show it: a booking can count one as an adult.
ALTER TABLE booking_travellers ADD is_child boolean NOT NULL DEFAULT false;

ALTER TABLE booking_terms
  -- The start date that was priced. A move keeps it, and so the booking's seasons.
  ADD priced_start_date date,
  ADD tier_id uuid,
  ADD room_count integer CHECK (room_count > 0),
  -- The chosen add-ons, as { addOnId, quantity }.
  ADD add_ons jsonb NOT NULL DEFAULT '[]',
  -- The hotels of the tier, as an array of Stay.
  ADD stays jsonb NOT NULL DEFAULT '[]';

UPDATE booking_terms SET
  priced_start_date = departures.start_date,
  tier_id = (rate_card -> 'tiers' -> 0 ->> 'id')::uuid,
  room_count = greatest(1, bookings.travellers / 2)
FROM bookings JOIN departures ON departures.id = bookings.departure_id
WHERE bookings.id = booking_id;

ALTER TABLE booking_terms
  ALTER priced_start_date SET NOT NULL,
  ALTER tier_id SET NOT NULL,
  ALTER room_count SET NOT NULL;

-- These find what uses a hotel or a destination, before it is deleted.
CREATE INDEX ON packages USING gin (tiers jsonb_path_ops) WITH (fastupdate = off);
CREATE INDEX ON booking_terms USING gin (stays jsonb_path_ops) WITH (fastupdate = off);
CREATE INDEX ON booking_terms USING gin (destination_ids) WITH (fastupdate = off);
