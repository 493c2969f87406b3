-- Staff book groups of up to 60. The API still limits a traveller's own booking to 10.
ALTER TABLE bookings
  DROP CONSTRAINT bookings_travellers_check,
  ADD CONSTRAINT bookings_travellers_check CHECK (travellers BETWEEN 1 AND 60);
