-- The address in the provider's latest token; email_verified now refers to this one.
ALTER TABLE identities ADD COLUMN email text;
UPDATE identities SET email = NULLIF(users.email, '') FROM users WHERE users.id = user_id;
CREATE INDEX ON identities (email);

-- SHA-256 of each subject and address of an erased account, with no link to its user.
CREATE TABLE erased_identity_digests (
  digest bytea PRIMARY KEY
);
