CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- Empty when the identity provider withholds it.
  email text NOT NULL,
  phone text,
  role text NOT NULL DEFAULT 'traveller' CHECK (role IN ('traveller', 'staff')),
  referral_code text NOT NULL UNIQUE,
  referred_by uuid REFERENCES users CHECK (referred_by <> id),
  theme text NOT NULL DEFAULT 'system' CHECK (theme IN ('system', 'light', 'dark')),
  notifications_enabled boolean NOT NULL DEFAULT true,
  wallet_paise bigint NOT NULL DEFAULT 0 CHECK (wallet_paise >= 0),
  streak_count integer NOT NULL DEFAULT 0,
  last_checkin_date date,
  deleted_requested_at timestamptz(3),
  erased_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  -- True when the provider is authoritative for the user's email address.
  email_verified boolean NOT NULL,
  -- Apple's refresh token, kept only to revoke it when the account is erased.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);
