CREATE TABLE completed_checklist_items (
  booking_id uuid REFERENCES bookings,
  -- An element of packages.checklist. Unlike an index, it survives reordering.
  text text,
  PRIMARY KEY (booking_id, text)
);
