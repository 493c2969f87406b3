ALTER TABLE operator_settings
  ADD COLUMN address text,
  ADD COLUMN email text,
  ADD COLUMN tourism_registration_number text,
  ADD COLUMN about_text text;
