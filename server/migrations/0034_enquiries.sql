CREATE TABLE enquiries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  source text NOT NULL CHECK (source IN ('app', 'site', 'staff')),
  -- Set when a signed-in user asked. A phone number is unverified, so it selects no account.
  user_id uuid REFERENCES users,
  name text NOT NULL,
  phone text NOT NULL,
  search_text text NOT NULL GENERATED ALWAYS AS (fold_name(name || ' ' || phone)) STORED,
  package_id uuid REFERENCES packages ON DELETE SET NULL,
  start_date date,
  travellers integer CHECK (travellers > 0),
  children jsonb NOT NULL,
  -- The customer writes message. Only staff read notes.
  message text NOT NULL,
  notes text NOT NULL,
  assignee_id uuid REFERENCES users,
  follow_up_date date,
  status text NOT NULL CHECK (status IN ('new', 'quoted', 'won', 'lost')),
  lost_reason text,
  lost_at timestamptz(3) CHECK ((lost_at IS NOT NULL) = (status = 'lost')),
  erased_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON enquiries (status, created_at, id);
CREATE INDEX ON enquiries (status, follow_up_date) WHERE status IN ('new', 'quoted');
CREATE INDEX ON enquiries (phone, created_at);
CREATE INDEX ON enquiries (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON enquiries (package_id);
CREATE INDEX ON enquiries (lost_at) WHERE lost_at IS NOT NULL AND erased_at IS NULL;
CREATE INDEX ON enquiries USING gin (search_text gin_trgm_ops);
CREATE INDEX ON audit_events (record_id) WHERE record_type = 'enquiry';

CREATE TABLE pending_enquiry_erasures (
  enquiry_id uuid PRIMARY KEY REFERENCES enquiries
);

CREATE TABLE quotations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  enquiry_id uuid NOT NULL REFERENCES enquiries,
  token text NOT NULL UNIQUE,
  revision integer NOT NULL,
  -- No foreign keys: a quotation holds no seat, so it does not block their deletion.
  package_id uuid NOT NULL,
  departure_id uuid,
  start_date date NOT NULL,
  -- A QuotationContent: the party, days, hotels, rate card, terms and priced options as sent.
  content jsonb NOT NULL,
  valid_until date NOT NULL CHECK (valid_until <= start_date),
  withdrawn_at timestamptz(3),
  -- The latest booking. Only this one can be live.
  booking_id uuid UNIQUE REFERENCES bookings,
  booked_option_index integer,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON quotations (enquiry_id, created_at, id);
CREATE INDEX ON quotations (created_at, id);

ALTER TABLE bookings
  DROP CONSTRAINT bookings_source_check,
  ADD CHECK (source IN ('app', 'staff', 'quotation')),
  -- Null when a customer without an account accepted a quotation.
  ALTER created_by DROP NOT NULL,
  ADD enquiry_id uuid REFERENCES enquiries,
  -- The account that added the booking by its page's token. Unlike user_id, erasure keeps it.
  ADD claimed_by uuid REFERENCES users;
CREATE INDEX ON bookings (enquiry_id) WHERE enquiry_id IS NOT NULL;

CREATE TABLE booking_pages (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  token text NOT NULL UNIQUE,
  -- A replaced page is no longer linked from the booking's quotation.
  is_replaced boolean NOT NULL
);

-- The token of the booking page to which the checkout returns.
ALTER TABLE payments ADD page_token text;
