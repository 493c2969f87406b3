CREATE TABLE weather_cache (
  destination_id text PRIMARY KEY REFERENCES destinations,
  temp_c double precision NOT NULL,
  symbol text NOT NULL,
  fetched_at timestamptz(3) NOT NULL
);
