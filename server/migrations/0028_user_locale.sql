-- The language of the user's pushes.
ALTER TABLE users ADD locale text NOT NULL DEFAULT 'en' CHECK (locale IN ('en', 'hi'));
