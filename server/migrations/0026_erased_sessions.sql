-- Lets a phone learn that its account was erased. A row names no user.
CREATE TABLE erased_sessions (
  token_hash text PRIMARY KEY,
  expires_at timestamptz(3) NOT NULL
);

-- Staff phones ask for the latest erasure at each sync.
CREATE INDEX ON users (erased_at) WHERE erased_at IS NOT NULL;
