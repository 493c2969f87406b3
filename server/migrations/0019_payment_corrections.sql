-- A voided payment has no succeeded_at, so every sum by date leaves it out.
ALTER TABLE payments
  ADD COLUMN voided_at timestamptz(3),
  ADD COLUMN voided_by uuid REFERENCES users,
  ADD COLUMN void_reason text,
  DROP CONSTRAINT payments_status_check,
  ADD CONSTRAINT payments_status_check CHECK (
    status IN ('created', 'succeeded', 'failed', 'refunded', 'voided')
  ),
  ADD CONSTRAINT payments_void_check CHECK (
    CASE status
      WHEN 'voided' THEN voided_at IS NOT NULL AND voided_by IS NOT NULL
        AND succeeded_at IS NULL AND method IN ('cash', 'bank_transfer', 'direct_upi')
      ELSE voided_at IS NULL
    END
  );

-- Null once a void has left the advance unpaid: such a hold never expires.
ALTER TABLE bookings ALTER COLUMN hold_expires_at DROP NOT NULL;

DROP INDEX bookings_balance_due_date_due_paise_idx;
CREATE INDEX ON bookings (balance_due_date) INCLUDE (due_paise)
  WHERE due_paise > 0 AND (
    hold_expires_at IS NULL
    OR (paid_paise > 0 AND (status <> 'pending_payment' OR source = 'staff'))
  );

-- Set only for a goodwill refund.
ALTER TABLE refunds ADD COLUMN idempotency_key text;
CREATE UNIQUE INDEX ON refunds (booking_id, idempotency_key)
  WHERE idempotency_key IS NOT NULL;
