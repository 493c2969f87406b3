CREATE TABLE videos (
  id uuid PRIMARY KEY,
  -- Relative to MEDIA_DIRECTORY.
  path text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE reels (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  video_id uuid NOT NULL REFERENCES videos,
  cover_image_id uuid,
  title text NOT NULL,
  caption text NOT NULL,
  package_id uuid REFERENCES packages ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reels (created_at, id);
CREATE INDEX ON reels (video_id);
CREATE INDEX ON reels (package_id);

CREATE TABLE wishlist_items (
  user_id uuid NOT NULL REFERENCES users,
  package_id uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
  added_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, package_id)
);
CREATE INDEX ON wishlist_items (package_id);
