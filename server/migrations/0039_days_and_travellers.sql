-- Closures follow the itinerary

-- Destinations whose days were replaced or cut from this booking.
ALTER TABLE booking_terms ADD skipped_destination_ids text[] NOT NULL DEFAULT '{}';

ALTER TABLE advisory_notifications ADD is_substituted boolean NOT NULL DEFAULT false;

DROP VIEW departure_advisories;
DROP FUNCTION affects_trip;

-- Whether a trip is at destination_id between first_date and last_date. If days of the
-- itinerary name the destination, only those count. Otherwise every day of the trip does.
CREATE FUNCTION visits_destination(
  destination_id text, first_date date, last_date date,
  start_date date, day_count integer, itinerary jsonb, destination_ids text[],
  skipped_destination_ids text[] DEFAULT '{}'
) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT start_date > first_date - day_count AND start_date <= last_date AND CASE
    WHEN jsonb_path_exists(
      itinerary, '$[*].destinationIds[*] ? (@ == $id)', jsonb_build_object('id', destination_id)
    ) THEN jsonb_path_exists(
      itinerary, '$[*] ? (@.destinationIds[*] == $id && @.day >= $first && @.day <= $last)',
      jsonb_build_object(
        'id', destination_id,
        'first', first_date - start_date + 1, 'last', last_date - start_date + 1
      )
    )
    ELSE destination_id = ANY (destination_ids) AND destination_id <> ALL (skipped_destination_ids)
  END
$$;

-- A booking is judged by its own terms, not by its package as it is now.
CREATE VIEW booking_advisories AS
SELECT bookings.id AS booking_id, advisories.id AS advisory_id, advisories.is_closure
FROM advisories
-- A trip has at most 30 days. The bounds let an index on either table drive the join.
JOIN departures ON departures.start_date BETWEEN advisories.start_date - 29 AND advisories.end_date
JOIN bookings ON bookings.departure_id = departures.id
JOIN booking_terms AS terms ON terms.booking_id = bookings.id
WHERE advisories.lifted_at IS NULL AND visits_destination(
  advisories.destination_id, advisories.start_date, advisories.end_date,
  departures.start_date, bookings.day_count, terms.itinerary, terms.destination_ids,
  terms.skipped_destination_ids
);

-- The checklist is kept for each traveller

ALTER TABLE completed_checklist_items
  DROP CONSTRAINT completed_checklist_items_pkey,
  ADD traveller_id uuid REFERENCES booking_travellers ON DELETE CASCADE,
  -- True when only the account in bookings.claimed_by has ticked the item.
  ADD is_from_claimant boolean NOT NULL DEFAULT false;

-- A stored tick meant that the whole party had the item.
INSERT INTO completed_checklist_items (booking_id, text, traveller_id)
SELECT booking_id, text, booking_travellers.id
FROM completed_checklist_items JOIN booking_travellers USING (booking_id);
DELETE FROM completed_checklist_items WHERE traveller_id IS NULL;

ALTER TABLE completed_checklist_items ADD PRIMARY KEY (traveller_id, text);
CREATE INDEX ON completed_checklist_items (booking_id);
