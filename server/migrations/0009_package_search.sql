-- Transliterations that share too few trigrams with `name` to match it.
ALTER TABLE destinations ADD alternative_names text[] NOT NULL DEFAULT '{}';
UPDATE destinations SET alternative_names = '{Dudhpathri}' WHERE id = 'doodhpathri';
UPDATE destinations SET alternative_names = '{Pehelgam}' WHERE id = 'pahalgam';

-- An inverted index of the packages' text, which a trigger keeps current. It omits
-- the destinations' highlights, so that editing them does not rewrite every package.
CREATE TABLE package_lexemes (
  package_id uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
  lexeme text NOT NULL,
  weight integer NOT NULL
);
CREATE INDEX ON package_lexemes (package_id);
CREATE INDEX ON package_lexemes (lexeme) INCLUDE (package_id, weight);

-- Every lexeme ever indexed, so that a search compares trigrams once for each.
CREATE TABLE search_vocabulary (lexeme text PRIMARY KEY);
CREATE INDEX ON search_vocabulary USING gin (lexeme gin_trgm_ops) WITH (fastupdate = off);

-- Returns the distinct stems of `content`. Stop words are dropped unless nothing else
-- remains, because "do" is also a prefix of "Doodhpathri".
CREATE FUNCTION extract_lexemes(content text) RETURNS text[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT tsvector_to_array(
    coalesce(nullif(to_tsvector('english', words), ''), to_tsvector('simple', words))
  )
  FROM regexp_replace(content, '[[:punct:]]', ' ', 'g') AS words
$$;

CREATE FUNCTION index_package() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM package_lexemes WHERE package_id = NEW.id;

  INSERT INTO package_lexemes (package_id, lexeme, weight)
  WITH fields (weight, content) AS (
    VALUES
      (8, NEW.title),
      (4, NEW.category),
      (2, NEW.summary),
      (2, array_to_string(NEW.inclusions, ' ')),
      (2, CASE NEW.category
        WHEN 'honeymoon' THEN 'couple romantic'
        WHEN 'yatra' THEN 'pilgrimage religious'
        WHEN 'solo' THEN 'backpacking'
        WHEN 'group' THEN 'family friends corporate'
      END),
      -- Every search term must match, also in "Kashmir honeymoon package".
      (1, NEW.days || ' days Kashmir trip tour package holiday')
    UNION ALL
    SELECT 2, concat_ws(' ', day ->> 'title', day ->> 'text')
    FROM jsonb_array_elements(NEW.itinerary) AS day
    UNION ALL
    SELECT 4, array_to_string(name || alternative_names, ' ')
    FROM destinations WHERE id = ANY (NEW.destination_ids)
  )
  SELECT NEW.id, lexeme, max(weight)
  FROM fields, unnest(extract_lexemes(content)) AS lexeme
  GROUP BY lexeme;

  -- In order, so that two packages with the same new lexemes cannot deadlock.
  INSERT INTO search_vocabulary (lexeme)
  SELECT lexeme FROM package_lexemes WHERE package_id = NEW.id ORDER BY lexeme
  ON CONFLICT DO NOTHING;

  RETURN NULL;
END $$;

CREATE TRIGGER index_package
AFTER INSERT OR UPDATE OF title, category, summary, inclusions, days, itinerary, destination_ids
ON packages FOR EACH ROW EXECUTE FUNCTION index_package();
