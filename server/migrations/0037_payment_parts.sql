-- A link with an amount pays that part of what is due, once.
ALTER TABLE payment_links
  ADD id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  ADD amount_paise bigint CHECK (amount_paise >= 100),
  ADD CHECK (amount_paise IS NULL OR split_share_id IS NULL);
DROP INDEX payment_links_booking_id_idx;
CREATE UNIQUE INDEX ON payment_links (booking_id)
  WHERE split_share_id IS NULL AND amount_paise IS NULL;

ALTER TABLE payments ADD part_link_id uuid REFERENCES payment_links (id);
CREATE INDEX ON payments (part_link_id) WHERE part_link_id IS NOT NULL;
