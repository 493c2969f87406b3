CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- Spellings that are too far from `name` for search to infer, and other scripts.
UPDATE destinations SET alternative_names = alternative_names || spellings.names::text[]
FROM (
  VALUES
    ('srinagar', '{श्रीनगर,سرینگر}'),
    ('dal-lake', '{Daal,डल,ڈل}'),
    ('gulmarg', '{गुलमर्ग,گلمرگ}'),
    ('pahalgam', '{Pahalgaon,पहलगाम,पहलगांव,پہلگام}'),
    ('sonmarg', '{Sonamarg,सोनमर्ग,सोनामर्ग,سونمرگ,سونامرگ,سونہمرگ}'),
    ('doodhpathri', '{दूधपथरी,दूधपत्री,دودھپتھری}'),
    ('gurez-valley', '{Gurais,गुरेज़,گریز}'),
    ('amarnath-cave', '{Amarnathji,Baba Barfani,अमरनाथ,बर्फानी,امرناتھ}')
) AS spellings (id, names)
WHERE destinations.id = spellings.id;

-- Nearly every trip passes through a gateway, so a visit says little about its highlights.
ALTER TABLE destinations ADD is_gateway boolean NOT NULL DEFAULT false;
UPDATE destinations SET is_gateway = true WHERE id = 'srinagar';

-- The class lists ASCII punctuation, because [:punct:] includes the Devanagari virama.
CREATE FUNCTION extract_words(content text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
  SELECT tsvector_to_array(
    to_tsvector('simple', regexp_replace(content, '[!-/:-@\[-`{-~]', ' ', 'g'))
  )
$$;

-- NULL for a stop word. The stemmer would read a name such as "Paris" as a plural.
CREATE FUNCTION stem_word(word text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN word LIKE '___%is' THEN word ELSE (ts_lexize('english_stem', word))[1] END
$$;

-- Equal for the first letters that romanisations exchange, as in "wazwan" and "vazwan".
CREATE FUNCTION get_initial(word text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT translate(left(word, 1), 'wcqz', 'vkkj')
$$;

-- Every word ever indexed, as it was written: a half-typed word can be longer than its stem.
DROP TABLE search_vocabulary;
CREATE TABLE search_vocabulary (word text PRIMARY KEY, lexeme text NOT NULL);
CREATE INDEX ON search_vocabulary (get_initial(word)) INCLUDE (word, lexeme);

CREATE INDEX ON packages (lower(title)) WHERE active;
-- Lets a search rank its matches without reading the wide rows.
CREATE INDEX ON packages (id) INCLUDE (featured, rating_sum) WHERE active;

-- The words of each destination, which a trigger keeps current. The packages that visit
-- it are indexed under "@" and its id, so editing a destination rewrites no package.
CREATE TABLE destination_vocabulary (
  destination_id text NOT NULL REFERENCES destinations ON DELETE CASCADE,
  word text NOT NULL,
  stem text NOT NULL,
  lexeme text NOT NULL,
  source text NOT NULL
);

CREATE FUNCTION index_destination() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM destination_vocabulary WHERE destination_id = NEW.id;

  INSERT INTO destination_vocabulary (destination_id, word, stem, lexeme, source)
  WITH fields (source, content, lexeme) AS (
    -- A spelling also finds the text that mentions the first word of `name`.
    SELECT 'destination', spelling || ' ' || replace(spelling, ' ', ''), lexeme
    FROM unnest(NEW.name || NEW.alternative_names) AS spelling,
      unnest(ARRAY['@' || NEW.id, stem_word(lower(split_part(NEW.name, ' ', 1)))]) AS lexeme
    UNION ALL
    SELECT CASE WHEN NEW.is_gateway THEN 'gateway_highlight' ELSE 'highlight' END,
      array_to_string(NEW.highlights, ' '), '@' || NEW.id
  )
  SELECT DISTINCT NEW.id, word, stem_word(word), lexeme, source
  FROM fields, unnest(extract_words(content)) AS word
  WHERE stem_word(word) IS NOT NULL AND lexeme IS NOT NULL;

  RETURN NULL;
END $$;

CREATE TRIGGER index_destination
AFTER INSERT OR UPDATE OF name, alternative_names, highlights, is_gateway
ON destinations FOR EACH ROW EXECUTE FUNCTION index_destination();

CREATE OR REPLACE FUNCTION index_package() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM package_lexemes WHERE package_id = NEW.id;

  WITH fields (weight, content) AS (
    VALUES
      (8, NEW.title),
      (4, NEW.category),
      (3, NEW.summary),
      (2, array_to_string(NEW.inclusions, ' ')),
      (2, CASE NEW.category
        WHEN 'honeymoon' THEN 'couple romantic'
        WHEN 'yatra' THEN 'pilgrimage religious'
        WHEN 'solo' THEN 'backpacking'
        WHEN 'group' THEN 'family friends corporate'
      END),
      (1, NEW.days::text)
    UNION ALL
    SELECT 2, concat_ws(' ', day ->> 'title', day ->> 'text')
    FROM jsonb_array_elements(NEW.itinerary) AS day
  ), words AS (
    SELECT word, stem_word(word) AS lexeme, weight
    FROM fields, unnest(extract_words(content)) AS word
    -- levenshtein_less_equal rejects a long string.
    WHERE stem_word(word) IS NOT NULL AND length(word) <= 40
  ), new_words AS (
    -- In order, so that two packages with the same new words cannot deadlock.
    INSERT INTO search_vocabulary (word, lexeme)
    SELECT DISTINCT word, lexeme FROM words ORDER BY word
    ON CONFLICT DO NOTHING
  )
  INSERT INTO package_lexemes (package_id, lexeme, weight)
  SELECT NEW.id, lexeme, max(weight) FROM words GROUP BY lexeme
  UNION ALL
  SELECT NEW.id, '@' || id, 4 FROM unnest(NEW.destination_ids) AS id;

  RETURN NULL;
END $$;

DROP FUNCTION extract_lexemes;

-- Fires the triggers for the stored rows.
UPDATE destinations SET name = name;
UPDATE packages SET title = title;
