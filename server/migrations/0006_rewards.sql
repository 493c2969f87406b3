CREATE TABLE wallet_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  amount_paise bigint NOT NULL CHECK (amount_paise <> 0),
  reason text NOT NULL CHECK (reason IN (
    'referral', 'upi_cashback', 'streak', 'redeem', 'redeem_reversal', 'late_redeem',
    'cashback_reversal', 'referral_reversal', 'refund', 'forfeit'
  )),
  ref_id text NOT NULL,
  booking_id uuid REFERENCES bookings,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, reason, ref_id)
);
CREATE INDEX ON wallet_entries (user_id, id);
CREATE INDEX ON wallet_entries (booking_id);

CREATE TABLE check_ins (
  user_id uuid REFERENCES users,
  date date,
  PRIMARY KEY (user_id, date)
);
