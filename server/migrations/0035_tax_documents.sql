ALTER TABLE operator_settings
  ADD gst_rate_percent integer NOT NULL DEFAULT 5 CHECK (gst_rate_percent IN (5, 18));

-- Has its one row while the operator has a GSTIN and an address. Ledger entries and
-- status changes up to these ids came earlier, and cause no tax document.
CREATE TABLE tax_registration (
  singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
  started_on date NOT NULL,
  last_ledger_entry_id bigint NOT NULL,
  last_status_change_id bigint NOT NULL
);

INSERT INTO tax_registration (started_on, last_ledger_entry_id, last_status_change_id)
SELECT (now() AT TIME ZONE 'Asia/Kolkata')::date,
  (SELECT coalesce(max(id), 0) FROM ledger_entries),
  (SELECT coalesce(max(id), 0) FROM booking_status_changes)
FROM operator_settings WHERE gstin IS NOT NULL AND address IS NOT NULL;

CREATE TABLE billing_details (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  name text NOT NULL,
  state_code text NOT NULL,
  address text,
  gstin text CHECK (starts_with(gstin, state_code)),
  -- True when the account in bookings.claimed_by made the last change.
  is_from_claimant boolean NOT NULL DEFAULT false
);

-- All kinds share a row, so that transactions that issue several kinds cannot deadlock.
CREATE TABLE tax_document_counters (
  -- '26-27'
  financial_year text PRIMARY KEY,
  last_serial_by_kind jsonb NOT NULL
);

CREATE TABLE tax_documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  kind text NOT NULL CHECK (kind IN (
    'receipt_voucher', 'refund_voucher', 'invoice', 'credit_note', 'debit_note'
  )),
  number text NOT NULL UNIQUE CHECK (length(number) <= 16),
  issued_on date NOT NULL,
  -- A receipt voucher's payment, and the date on which it was received.
  payment_id uuid REFERENCES payments,
  received_on date,
  -- A refund voucher's receipt voucher, a note's invoice, or the invoice that an invoice replaces.
  original_id uuid REFERENCES tax_documents,
  taxable_paise bigint NOT NULL,
  cgst_paise bigint NOT NULL,
  sgst_paise bigint NOT NULL,
  igst_paise bigint NOT NULL,
  total_paise bigint NOT NULL CHECK (total_paise > 0),
  -- A TaxSnapshot. The law requires its retention, so erasure leaves it.
  snapshot jsonb NOT NULL,
  cancelled_on date,
  CHECK (total_paise = taxable_paise + cgst_paise + sgst_paise + igst_paise),
  CHECK (cancelled_on IS NULL OR kind = 'receipt_voucher')
);
CREATE INDEX ON tax_documents (booking_id, sequence_number);
CREATE INDEX ON tax_documents (issued_on, sequence_number);
CREATE UNIQUE INDEX ON tax_documents (payment_id) WHERE cancelled_on IS NULL;
CREATE TRIGGER reject_rewrite BEFORE UPDATE OR DELETE ON tax_documents
FOR EACH ROW EXECUTE FUNCTION reject_rewrite('cancelled_on');

-- A part of a receipt voucher, with its tax, that no longer counts as an advance.
CREATE TABLE advance_adjustments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  voucher_id uuid NOT NULL REFERENCES tax_documents,
  -- The invoice, note or refund voucher that took it. Null after a corrected or voided payment.
  document_id uuid REFERENCES tax_documents,
  adjusted_on date NOT NULL,
  -- Negative when a credit note gives the advance back, for a replacement invoice.
  taxable_paise bigint NOT NULL,
  cgst_paise bigint NOT NULL,
  sgst_paise bigint NOT NULL,
  igst_paise bigint NOT NULL,
  total_paise bigint NOT NULL
    CHECK (total_paise = taxable_paise + cgst_paise + sgst_paise + igst_paise)
);
CREATE INDEX ON advance_adjustments (voucher_id);
CREATE INDEX ON advance_adjustments (document_id);
CREATE INDEX ON advance_adjustments (adjusted_on) WHERE document_id IS NULL;
CREATE TRIGGER reject_rewrite BEFORE UPDATE OR DELETE ON advance_adjustments
FOR EACH ROW EXECUTE FUNCTION reject_rewrite();
