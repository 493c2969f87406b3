-- This schema marks a database as a development one, and holds the fake gateway's
-- state, so that it survives a restart and is shared by several processes.
CREATE SCHEMA IF NOT EXISTS dev;

CREATE TABLE IF NOT EXISTS dev.gateway_orders (
  provider_ref text PRIMARY KEY,
  amount_paise bigint NOT NULL,
  method text NOT NULL,
  emi_months integer,
  status text NOT NULL DEFAULT 'pending'
);

CREATE TABLE IF NOT EXISTS dev.gateway_refunds (
  refund_ref text PRIMARY KEY,
  provider_ref text NOT NULL REFERENCES dev.gateway_orders,
  amount_paise bigint NOT NULL
);
