-- Null for a command that is run on the server, such as grant-staff.
ALTER TABLE audit_events ALTER actor_id DROP NOT NULL;

CREATE INDEX ON audit_events (created_at, id);
CREATE INDEX ON audit_events (actor_id, created_at, id);
CREATE INDEX ON audit_events (record_type, created_at, id);
