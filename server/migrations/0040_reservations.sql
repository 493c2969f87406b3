-- For the trip pass, which shows the location when this is null.
ALTER TABLE hotels ADD address text;

CREATE TABLE drivers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  phone text NOT NULL,
  -- The default of a new reservation.
  vehicle text,
  -- A removed driver leaves the lists, and stays on past reservations.
  is_removed boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX drivers_name_phone_key ON drivers (name, phone) WHERE NOT is_removed;

CREATE TABLE booking_arrivals (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  -- Null for an arrival by road or train.
  flight text,
  -- HH:mm in India time, on the trip's start date.
  time text NOT NULL,
  -- True when the account in bookings.claimed_by made the last change.
  is_from_claimant boolean NOT NULL DEFAULT false
);

-- A reservation belongs to one booking or to a whole departure.
CREATE TABLE reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid REFERENCES bookings,
  departure_id uuid REFERENCES departures ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('stay', 'transport')),
  hotel_id uuid REFERENCES hotels,
  -- Null for transport when only the vehicle is known.
  driver_id uuid REFERENCES drivers,
  vehicle text,
  -- A stay's check-in and check-out, or the first and last day of transport.
  -- Both are null for a stay whose nights were never recorded.
  start_date date,
  end_date date,
  room_count integer CHECK (room_count > 0),
  status text NOT NULL CHECK (status IN ('to_request', 'requested', 'confirmed', 'cancelled')),
  -- Null until a manager enters it.
  cost_paise bigint CHECK (cost_paise >= 0),
  paid_paise bigint NOT NULL DEFAULT 0 CHECK (paid_paise >= 0),
  -- Set only while the reservation is cancelled. Null means that the supplier kept paid_paise.
  cancellation_fee_paise bigint CHECK (cancellation_fee_paise >= 0),
  effective_cost_paise bigint GENERATED ALWAYS AS (
    CASE WHEN status = 'cancelled' THEN coalesce(cancellation_fee_paise, paid_paise)
      ELSE cost_paise END
  ) STORED,
  -- The result of get_trip_state when staff created or last reviewed the reservation.
  trip_state jsonb NOT NULL,
  -- Set by mark_booking_changed, and cleared with a new trip_state. The change can be an undo.
  has_booking_changed boolean NOT NULL DEFAULT false,
  CHECK (num_nonnulls(booking_id, departure_id) = 1),
  CHECK (cancellation_fee_paise IS NULL OR status = 'cancelled'),
  CHECK ((start_date IS NULL) = (end_date IS NULL)),
  CHECK (CASE kind
    WHEN 'stay' THEN hotel_id IS NOT NULL AND num_nonnulls(driver_id, vehicle) = 0
      AND end_date > start_date
    ELSE num_nonnulls(hotel_id, room_count) = 0 AND num_nonnulls(driver_id, vehicle) > 0
      AND start_date IS NOT NULL AND end_date >= start_date
  END)
);
-- Lets a trip's nights and days be checked without reading the wide rows.
CREATE INDEX ON reservations (booking_id) INCLUDE (kind, status, start_date, end_date, driver_id)
  WHERE booking_id IS NOT NULL;
CREATE INDEX ON reservations (departure_id) WHERE departure_id IS NOT NULL;
CREATE INDEX ON reservations (hotel_id) WHERE hotel_id IS NOT NULL;
CREATE INDEX ON reservations (driver_id, end_date) WHERE driver_id IS NOT NULL;
CREATE INDEX ON reservations (end_date);

-- What a reservation depends on, for a booking or (with a null target_booking_id) a departure.
-- A departure counts its bookings that are neither cancelled nor an expiring hold.
CREATE FUNCTION get_trip_state(target_booking_id uuid, target_departure_id uuid)
RETURNS jsonb LANGUAGE plpgsql STABLE AS $$
DECLARE
  state jsonb;
BEGIN
  IF target_booking_id IS NOT NULL THEN
    SELECT departure_id, jsonb_build_object(
      'startDate', start_date,
      'endDate', start_date + day_count - 1,
      'guestCount', CASE WHEN progress IN ('cancelled', 'expired') THEN 0 ELSE travellers END,
      'roomCount', room_count,
      'hotels', jsonb_build_array(
        tier_id,
        jsonb_path_query_array(stays, '$[*].hotelId'),
        jsonb_path_query_array(stays, '$[*].nightCount')
      )
    ) INTO target_departure_id, state
    FROM bookings
    JOIN booking_terms ON booking_id = bookings.id
    JOIN departures ON departures.id = departure_id
    WHERE bookings.id = target_booking_id;
  ELSE
    SELECT jsonb_build_object(
      'startDate', start_date,
      'endDate', start_date + days - 1,
      'guestCount', coalesce(party.guest_count, 0),
      'roomCount', coalesce(party.room_count, 0)
    ) INTO state
    FROM departures JOIN packages ON packages.id = package_id, LATERAL (
      SELECT sum(travellers) AS guest_count, sum(room_count) AS room_count
      FROM bookings JOIN booking_terms ON booking_id = bookings.id
      WHERE departure_id = departures.id AND progress <> 'cancelled' AND hold_expires_at IS NULL
    ) AS party
    WHERE departures.id = target_departure_id;
  END IF;
  RETURN state || jsonb_build_object('closureIds', ARRAY(
    SELECT DISTINCT advisory_id FROM booking_advisories JOIN bookings ON bookings.id = booking_id
    WHERE departure_id = target_departure_id AND is_closure AND progress <> 'cancelled'
      AND bookings.id = coalesce(target_booking_id, bookings.id)
  ));
END $$;

-- Compares trip_state with the trip as it is now. An empty array means up to date.
CREATE FUNCTION list_outdated_reasons(reservation reservations, today date)
RETURNS text[] LANGUAGE plpgsql STABLE AS $$
DECLARE
  stored jsonb := reservation.trip_state;
  latest jsonb;
  is_stay boolean := reservation.kind = 'stay';
  last_date date := coalesce(reservation.end_date, (stored ->> 'endDate')::date);
BEGIN
  IF reservation.status = 'cancelled' THEN RETURN '{}'; END IF;
  latest := get_trip_state(reservation.booking_id, reservation.departure_id);
  IF latest -> 'guestCount' = '0' AND stored -> 'guestCount' <> '0' THEN RETURN '{cancelled}'; END IF;
  IF latest -> 'startDate' <> stored -> 'startDate' THEN RETURN '{moved}'; END IF;
  IF last_date < today THEN RETURN '{}'; END IF;
  RETURN array_remove(ARRAY[
    CASE WHEN NOT (stored -> 'closureIds') @> (latest -> 'closureIds') THEN 'closure' END,
    CASE WHEN latest -> 'endDate' <> stored -> 'endDate'
      AND last_date >= least(latest ->> 'endDate', stored ->> 'endDate')::date THEN 'length' END,
    CASE WHEN latest -> 'guestCount' <> stored -> 'guestCount' THEN 'party' END,
    CASE WHEN is_stay AND latest -> 'roomCount' <> stored -> 'roomCount' THEN 'rooms' END,
    CASE WHEN is_stay AND latest -> 'hotels' <> stored -> 'hotels' THEN 'tier' END
  ], NULL);
END $$;

-- list_outdated_reasons is too slow to run on every coming reservation, so a search for outdated
-- ones starts from this index. The triggers cover each booking column that get_trip_state reads.
CREATE INDEX reservations_to_compare_idx ON reservations (end_date)
WHERE status <> 'cancelled' AND (has_booking_changed OR departure_id IS NOT NULL);

CREATE FUNCTION mark_booking_changed() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_id uuid;
BEGIN
  IF TG_TABLE_NAME = 'bookings' THEN changed_id := NEW.id; ELSE changed_id := NEW.booking_id; END IF;
  UPDATE reservations SET has_booking_changed = true
  WHERE booking_id = changed_id AND NOT has_booking_changed;
  RETURN NULL;
END $$;

CREATE TRIGGER mark_booking_changed
AFTER UPDATE OF departure_id, day_count, travellers, progress ON bookings FOR EACH ROW
WHEN (
  (OLD.departure_id, OLD.day_count, OLD.travellers) <> (NEW.departure_id, NEW.day_count, NEW.travellers)
  OR NEW.progress IN ('cancelled', 'expired')
)
EXECUTE FUNCTION mark_booking_changed();

CREATE TRIGGER mark_booking_changed
AFTER UPDATE OF room_count, tier_id, stays ON booking_terms FOR EACH ROW
EXECUTE FUNCTION mark_booking_changed();

-- The other reservations of the same driver on one of the same days. Reservations of one
-- departure are one trip, unless they belong to two of its bookings and it is not a group.
CREATE FUNCTION list_driver_overlaps(reservation reservations)
RETURNS SETOF reservations LANGUAGE sql STABLE AS $$
  SELECT other.* FROM reservations AS other
  LEFT JOIN bookings ON bookings.id = other.booking_id
  JOIN departures ON departures.id = coalesce(other.departure_id, bookings.departure_id)
  JOIN packages ON packages.id = departures.package_id
  WHERE other.driver_id = reservation.driver_id
    AND other.end_date >= reservation.start_date AND other.start_date <= reservation.end_date
    AND other.status <> 'cancelled' AND reservation.status <> 'cancelled'
    AND (
      departures.id <> coalesce(
        reservation.departure_id,
        (SELECT departure_id FROM bookings WHERE id = reservation.booking_id)
      )
      OR (other.booking_id <> reservation.booking_id
        AND NOT departures.fixed_group AND packages.category <> 'group')
    )
$$;

-- The driver, vehicle and stays of each stored trip pass become confirmed reservations.

CREATE TEMPORARY TABLE passes ON COMMIT DROP AS
SELECT *, get_trip_state(booking_id, departure_id) AS trip_state FROM (
  SELECT NULL::uuid AS booking_id, departure_id, details FROM departure_vouchers
  UNION ALL
  SELECT booking_id, NULL, details FROM voucher_overrides
) AS stored;

INSERT INTO drivers (name, phone, vehicle)
SELECT DISTINCT ON (1, 2)
  details -> 'driver' ->> 'name', details -> 'driver' ->> 'phone', details ->> 'vehicle'
FROM passes WHERE details ->> 'driver' IS NOT NULL
ORDER BY 1, 2, details ->> 'vehicle' IS NULL, trip_state ->> 'startDate' DESC;

INSERT INTO reservations (
  booking_id, departure_id, kind, driver_id, vehicle, start_date, end_date, status, trip_state
)
SELECT booking_id, departure_id, 'transport', drivers.id, details ->> 'vehicle',
  (trip_state ->> 'startDate')::date, (trip_state ->> 'endDate')::date, 'confirmed', trip_state
FROM passes LEFT JOIN drivers
  ON (name, phone) = (details -> 'driver' ->> 'name', details -> 'driver' ->> 'phone')
WHERE drivers.id IS NOT NULL OR details ->> 'vehicle' IS NOT NULL;

CREATE TEMPORARY TABLE pass_stays ON COMMIT DROP AS
SELECT booking_id, departure_id, trip_state, position,
  stay ->> 'name' AS name, stay ->> 'address' AS address, stay ->> 'phone' AS phone
FROM passes, jsonb_array_elements(details -> 'stays') WITH ORDINALITY AS stays (stay, position);

-- Finds or inserts the hotel of a stay that was typed into a trip pass. A new hotel's location
-- is the last part of its address, with a number if that name and location are taken.
CREATE FUNCTION save_typed_hotel(typed_name text, typed_address text, typed_phone text)
RETURNS uuid LANGUAGE plpgsql AS $$
DECLARE
  base_location text :=
    coalesce(nullif(left(trim(split_part(typed_address, ',', -1)), 50), ''), 'Kashmir');
  attempt integer := 1;
  hotel_id uuid;
BEGIN
  SELECT id INTO hotel_id FROM hotels
  WHERE lower(name) = lower(typed_name) AND name = typed_name
    AND coalesce(address, location) = typed_address AND phone IS NOT DISTINCT FROM typed_phone;
  WHILE hotel_id IS NULL LOOP
    INSERT INTO hotels (name, location, address, phone) VALUES (
      typed_name, base_location || CASE WHEN attempt > 1 THEN ' (' || attempt || ')' ELSE '' END,
      typed_address, typed_phone
    ) ON CONFLICT DO NOTHING RETURNING id INTO hotel_id;
    attempt := attempt + 1;
  END LOOP;
  RETURN hotel_id;
END $$;

INSERT INTO reservations (booking_id, departure_id, kind, hotel_id, status, trip_state)
SELECT booking_id, departure_id, 'stay', save_typed_hotel(name, address, phone), 'confirmed',
  trip_state
FROM pass_stays ORDER BY position;

-- A closed booking's pass was no longer in use, so its driver and hotels are free.
UPDATE reservations SET status = 'cancelled'
WHERE booking_id IN (SELECT id FROM bookings WHERE progress IN ('cancelled', 'expired'));

-- details keeps the pickup and the note.
UPDATE departure_vouchers SET details = details - '{driver,vehicle,stays}'::text[];
UPDATE voucher_overrides SET details = details - '{driver,vehicle,stays}'::text[];
