CREATE TABLE operator_settings (
  -- The primary key admits one row.
  singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
  name text NOT NULL,
  helpline_phone text,
  whatsapp_phone text,
  gstin text,
  refund_policy jsonb NOT NULL
);

INSERT INTO operator_settings (name, refund_policy)
VALUES ('Pamposh', '[
  {"minDaysBefore": 30, "feePct": 0},
  {"minDaysBefore": 15, "feePct": 20},
  {"minDaysBefore": 7, "feePct": 50},
  {"minDaysBefore": 0, "feePct": 100}
]');
