-- An inverted index of the packages' text. Triggers keep it current.
CREATE TABLE package_lexemes (
  package_id uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
  lexeme text NOT NULL,
  weight integer NOT NULL
);
CREATE INDEX ON package_lexemes (package_id);
CREATE INDEX ON package_lexemes USING gin (lexeme gin_trgm_ops) WITH (fastupdate = off);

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
    SELECT 4, name FROM destinations WHERE id = ANY (NEW.destination_ids)
    UNION ALL
    SELECT 1, array_to_string(highlights, ' ')
    FROM destinations WHERE id = ANY (NEW.destination_ids)
  )
  SELECT NEW.id, lexeme, max(weight)
  FROM fields, unnest(extract_lexemes(content)) AS lexeme
  GROUP BY lexeme;

  RETURN NULL;
END $$;

CREATE TRIGGER index_package
AFTER INSERT OR UPDATE OF title, category, summary, inclusions, days, itinerary, destination_ids
ON packages FOR EACH ROW EXECUTE FUNCTION index_package();

CREATE FUNCTION index_destination_packages() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The assignment changes nothing, but fires index_package.
  UPDATE packages SET destination_ids = destination_ids WHERE NEW.id = ANY (destination_ids);
  RETURN NULL;
END $$;

CREATE TRIGGER index_destination_packages
AFTER UPDATE ON destinations FOR EACH ROW
WHEN (OLD.name <> NEW.name OR OLD.highlights <> NEW.highlights)
EXECUTE FUNCTION index_destination_packages();
