ALTER TABLE users
  ADD is_manager boolean NOT NULL DEFAULT false,
  ADD CHECK (role = 'staff' OR NOT is_manager);

UPDATE users SET is_manager = true WHERE role = 'staff';
