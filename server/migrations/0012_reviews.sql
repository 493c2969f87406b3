CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  user_id uuid NOT NULL REFERENCES users,
  package_id uuid NOT NULL REFERENCES packages,
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
  -- The reports that staff have not resolved.
  open_report_count integer NOT NULL DEFAULT 0,
  reply_text text,
  replied_at timestamptz(3) CHECK ((replied_at IS NULL) = (reply_text IS NULL)),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reviews (package_id, created_at, id) INCLUDE (rating)
  WHERE status = 'visible';
CREATE INDEX ON reviews (open_report_count, created_at, id);
CREATE INDEX ON reviews (user_id);
CREATE INDEX ON reviews (package_id);

CREATE TABLE review_helpful_votes (
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  PRIMARY KEY (review_id, user_id)
);
CREATE INDEX ON review_helpful_votes (user_id);

-- A resolved report is kept, so that one user cannot report a review twice.
CREATE TABLE review_reports (
  review_id uuid REFERENCES reviews ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  reason text NOT NULL CHECK (reason IN (
    'offensive', 'spam', 'personal_information', 'irrelevant', 'other'
  )),
  is_resolved boolean NOT NULL DEFAULT false,
  PRIMARY KEY (review_id, user_id)
);

-- The API exposes id, never author_id.
CREATE TABLE hidden_authors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  author_id uuid NOT NULL REFERENCES users CHECK (author_id <> user_id),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, author_id)
);
CREATE INDEX ON hidden_authors (author_id);
