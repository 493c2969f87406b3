-- Why a line was added after the sale. The traveller sees it.
ALTER TABLE booking_lines ADD reason text;
CREATE OR REPLACE TRIGGER reject_rewrite BEFORE UPDATE OR DELETE ON booking_lines
FOR EACH ROW EXECUTE FUNCTION reject_rewrite('description', 'reason');

-- A trip that has started cannot be cancelled, so a credit can take its total to nothing.
ALTER TABLE bookings
  DROP CONSTRAINT bookings_total_paise_check,
  DROP CONSTRAINT bookings_check,
  ADD CONSTRAINT bookings_advance_check CHECK (advance_paise BETWEEN 0 AND total_paise);

-- Deferrable, so that one statement can give the travellers new positions.
ALTER TABLE booking_travellers
  DROP CONSTRAINT booking_travellers_booking_id_position_key,
  ADD UNIQUE (booking_id, position) DEFERRABLE;

ALTER TABLE refunds
  DROP CONSTRAINT refunds_reason_check,
  ADD CONSTRAINT refunds_reason_check CHECK (reason IN (
    'cancellation', 'operator_cancellation', 'late_payment', 'surplus', 'incomplete_advance',
    'booking_change'
  ));
CREATE UNIQUE INDEX ON refunds (booking_id) WHERE status = 'requested' AND reason = 'booking_change';
