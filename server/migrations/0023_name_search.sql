CREATE EXTENSION IF NOT EXISTS unaccent;

-- Removes the differences between spellings of one name. Stored names and search terms
-- both pass through it. A RETURN body binds its references now, so it also runs under
-- the empty search_path of pg_restore.
CREATE FUNCTION fold_name(name text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN translate(
  regexp_replace(
    regexp_replace(
      lower(unaccent('unaccent', normalize(name, NFKD))),
      -- Devanagari writes a nasal as a dot or as a half letter: आनंद, आनन्द.
      '[\u0901\u0902]|[ङञण]्|म्(?=[पफबभ])', 'न्', 'g'
    ),
    -- Punctuation, accents, nuktas, Arabic vowel marks and tatweel, invisible characters.
    '[-.''\u0300-\u036F\u093C\u09BC\u0A3C\u0ABC\u0B3C\u0CBC\u064B-\u065F\u0670\u0640'
    '\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]', '', 'g'
  ),
  -- An Arabic keyboard's yeh, kaf and heh, and the letters of an Urdu one.
  U&'\064A\0649\0643\0647\0629',
  U&'\06CC\06CC\06A9\06C1\06C1'
);

CREATE OR REPLACE FUNCTION build_booking_search_text(code text, phone text, names text[])
RETURNS text LANGUAGE sql IMMUTABLE
RETURN fold_name(array_to_string(ARRAY[code, phone] || names, ' '));

-- Assigning a source column recomputes the generated one.
UPDATE bookings SET traveller_names = traveller_names
WHERE search_text <> build_booking_search_text(code, lead_phone, traveller_names);

ALTER TABLE users ADD search_name text NOT NULL GENERATED ALWAYS AS (fold_name(name)) STORED;
