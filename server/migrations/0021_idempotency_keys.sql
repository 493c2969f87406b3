CREATE TABLE idempotency_keys (
  user_id uuid REFERENCES users,
  path text,
  key text,
  -- Null for a key that was stored without its request.
  request_hash text,
  -- The ids that the first request created. Null until its transaction stores them.
  result jsonb,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, path, key)
);
CREATE INDEX ON idempotency_keys (created_at);

INSERT INTO idempotency_keys (user_id, path, key, result, created_at)
SELECT created_by, CASE source WHEN 'app' THEN '/bookings' ELSE '/staff/bookings' END,
  idempotency_key, to_jsonb(id), created_at
FROM bookings WHERE idempotency_key IS NOT NULL
UNION ALL
SELECT created_by,
  CASE WHEN method IN ('upi', 'card', 'emi') THEN '/payments'
    ELSE '/staff/bookings/' || booking_id || '/payments' END,
  idempotency_key, to_jsonb(id), created_at
FROM payments WHERE idempotency_key IS NOT NULL
UNION ALL
SELECT approved_by, '/staff/bookings/' || booking_id || '/refunds',
  idempotency_key, to_jsonb(id), created_at
FROM refunds WHERE idempotency_key IS NOT NULL
ON CONFLICT DO NOTHING;

ALTER TABLE bookings DROP COLUMN idempotency_key;
ALTER TABLE payments DROP COLUMN idempotency_key;
ALTER TABLE refunds DROP COLUMN idempotency_key;
-- The dropped unique index also served the lookup of a booking's payments.
CREATE INDEX ON payments (booking_id);
