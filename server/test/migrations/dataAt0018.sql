-- pg_dump of the data that the server stored at migration 0018: a UPI advance that was
-- cancelled and partly refunded, a phone booking paid in cash, and a traveller's hold.
-- The search tables are left out, because a trigger fills them.
INSERT INTO dev.gateway_orders (provider_ref, amount_paise, method, emi_months, status) VALUES
	('order_a1e9a99ebaf94bf39d0268bf63aef954', 520000, 'upi', NULL, 'succeeded');
INSERT INTO dev.gateway_refunds (refund_ref, provider_ref, amount_paise) VALUES
	('refund_b99fdee4-f750-4e95-bd22-81ae66ad1107', 'order_a1e9a99ebaf94bf39d0268bf63aef954', 400000);
INSERT INTO public.users (id, name, email, phone, role, referral_code, referred_by, theme, notifications_enabled, wallet_paise, streak_count, last_checkin_date, deleted_requested_at, erased_at, created_at) VALUES
	('b99e5720-0a7a-4cc0-8d24-49be2e7f5633', 'Aarav Sharma', 'aarav.sharma@example.com', NULL, 'traveller', 'KF5D26XD', NULL, 'system', true, 50000, 0, NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('3e3310aa-3a35-41cf-a641-50fe1483a792', 'Friend', 'friend@example.com', NULL, 'traveller', 'E7KJ5654', 'b99e5720-0a7a-4cc0-8d24-49be2e7f5633', 'system', true, 52400, 0, NULL, NULL, NULL, '2027-03-01 04:30:00+00'),
	('ebda558b-113a-4e17-98fc-e16d6502d936', 'Staff', 'staff@example.com', NULL, 'staff', 'CC3TNGKJ', NULL, 'system', true, 0, 0, NULL, NULL, NULL, '2027-03-01 04:30:00+00');
INSERT INTO public.packages (id, title, summary, category, days, price_per_person_paise, itinerary, inclusions, exclusions, destination_ids, image_ids, highest_altitude_metres, min_age, max_age, checklist, featured, active, rating_sum, rating_count, created_at) VALUES
	('650f01bc-2a89-42ae-84a0-4b5225d8f34a', 'Dal Lake Romance', '', 'honeymoon', 4, 1299900, '[{"day": 1, "text": "A shikara ride at sunset.", "title": ""}]', '{Houseboat}', '{}', '{srinagar,dal-lake}', '{}', NULL, NULL, NULL, '{}', false, true, 0, 0, '2027-03-01 04:30:00+00');
INSERT INTO public.departures (id, package_id, start_date, seats_total, seats_booked, fixed_group, active) VALUES
	('efbb6bd8-ddec-4390-b382-faa6a43d9bc1', '650f01bc-2a89-42ae-84a0-4b5225d8f34a', '2027-07-20', 10, 4, false, true);
INSERT INTO public.bookings (id, code, user_id, departure_id, travellers, traveller_names, traveller_ages, lead_phone, price_per_person_paise, discount_paise, total_paise, advance_paise, paid_paise, balance_due_date, refund_policy, minimum_fee_pct, status, hold_expires_at, source, created_by, idempotency_key, created_at) VALUES
	('d2411ee2-7445-4118-823d-cdfed0c8b87c', 'PM-US2T93', '3e3310aa-3a35-41cf-a641-50fe1483a792', 'efbb6bd8-ddec-4390-b382-faa6a43d9bc1', 2, '{"Aarav Sharma","Meera Sharma"}', NULL, '+919876543210', 1299900, 0, 2599800, 520000, 120000, '2027-07-13', '[{"feePct": 0, "minDaysBefore": 30}, {"feePct": 20, "minDaysBefore": 15}, {"feePct": 50, "minDaysBefore": 7}, {"feePct": 100, "minDaysBefore": 0}]', 0, 'cancelled', '2027-03-01 04:45:00+00', 'app', '3e3310aa-3a35-41cf-a641-50fe1483a792', NULL, '2027-03-01 04:30:00+00'),
	('9f8061b3-8fdf-41da-9fcf-45a5db4d56bc', 'PM-9BHUS5', NULL, 'efbb6bd8-ddec-4390-b382-faa6a43d9bc1', 2, '{"Aarav Sharma","Meera Sharma"}', NULL, '+919876543210', 1299900, 0, 2599800, 520000, 520000, '2027-07-13', '[{"feePct": 0, "minDaysBefore": 30}, {"feePct": 20, "minDaysBefore": 15}, {"feePct": 50, "minDaysBefore": 7}, {"feePct": 100, "minDaysBefore": 0}]', 0, 'advance_paid', '2027-03-02 04:30:00+00', 'staff', 'ebda558b-113a-4e17-98fc-e16d6502d936', NULL, '2027-03-01 04:32:00+00'),
	('a2dffe48-18eb-4c28-93a2-5b4740f38148', 'PM-KJ3CDN', '3e3310aa-3a35-41cf-a641-50fe1483a792', 'efbb6bd8-ddec-4390-b382-faa6a43d9bc1', 2, '{"Aarav Sharma","Meera Sharma"}', NULL, '+919876543210', 1299900, 0, 2599800, 520000, 0, '2027-07-13', '[{"feePct": 0, "minDaysBefore": 30}, {"feePct": 20, "minDaysBefore": 15}, {"feePct": 50, "minDaysBefore": 7}, {"feePct": 100, "minDaysBefore": 0}]', 0, 'pending_payment', '2027-03-01 04:48:00+00', 'app', '3e3310aa-3a35-41cf-a641-50fe1483a792', NULL, '2027-03-01 04:33:00+00');
INSERT INTO public.booking_stages (id, booking_id, status, changed_by, reason, changed_at, undone_by, undo_reason, undone_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'd2411ee2-7445-4118-823d-cdfed0c8b87c', 'pending_payment', '3e3310aa-3a35-41cf-a641-50fe1483a792', NULL, '2027-03-01 04:30:00+00', NULL, NULL, NULL),
	(2, 'd2411ee2-7445-4118-823d-cdfed0c8b87c', 'advance_paid', NULL, NULL, '2027-03-01 04:30:00+00', NULL, NULL, NULL),
	(3, 'd2411ee2-7445-4118-823d-cdfed0c8b87c', 'cancelled', '3e3310aa-3a35-41cf-a641-50fe1483a792', NULL, '2027-03-01 04:31:00+00', NULL, NULL, NULL),
	(4, '9f8061b3-8fdf-41da-9fcf-45a5db4d56bc', 'pending_payment', 'ebda558b-113a-4e17-98fc-e16d6502d936', NULL, '2027-03-01 04:32:00+00', NULL, NULL, NULL),
	(5, '9f8061b3-8fdf-41da-9fcf-45a5db4d56bc', 'advance_paid', NULL, NULL, '2027-03-01 04:32:00+00', NULL, NULL, NULL),
	(6, 'a2dffe48-18eb-4c28-93a2-5b4740f38148', 'pending_payment', '3e3310aa-3a35-41cf-a641-50fe1483a792', NULL, '2027-03-01 04:33:00+00', NULL, NULL, NULL);
INSERT INTO public.identities (provider, subject, user_id, email_verified, refresh_token) VALUES
	('fake', 'staff@example.com', 'ebda558b-113a-4e17-98fc-e16d6502d936', true, NULL),
	('fake', 'aarav.sharma@example.com', 'b99e5720-0a7a-4cc0-8d24-49be2e7f5633', true, NULL),
	('fake', 'friend@example.com', '3e3310aa-3a35-41cf-a641-50fe1483a792', true, NULL);
INSERT INTO public.payments (id, booking_id, purpose, split_share_id, payer_name, amount_paise, wallet_debit_paise, method, settled_method, emi_months, provider_ref, checkout_token, status, succeeded_at, next_check_at, reference, created_by, idempotency_key, created_at, sequence_number) OVERRIDING SYSTEM VALUE VALUES
	('a1e9a99e-baf9-4bf3-9d02-68bf63aef954', 'd2411ee2-7445-4118-823d-cdfed0c8b87c', 'advance', NULL, 'Aarav Sharma', 520000, 0, 'upi', 'upi', NULL, 'order_a1e9a99ebaf94bf39d0268bf63aef954', '6bU7bemHhjplqL_uWxhP2e_AE7RV760OiA_L3jCk_uk', 'succeeded', '2027-03-01 04:30:00+00', NULL, NULL, '3e3310aa-3a35-41cf-a641-50fe1483a792', NULL, '2027-03-01 04:30:00+00', 1),
	('46aa1d60-69d1-4c09-a519-f7e76acd800b', '9f8061b3-8fdf-41da-9fcf-45a5db4d56bc', 'advance', NULL, 'Aarav Sharma', 520000, 0, 'cash', 'cash', NULL, 'recorded_46aa1d60-69d1-4c09-a519-f7e76acd800b', 'adE8cyA2Qx6uyZgfLz_0Ax7RBpKbVhvaT4y4fbgYT38', 'succeeded', '2027-03-01 04:32:00+00', NULL, NULL, 'ebda558b-113a-4e17-98fc-e16d6502d936', NULL, '2027-03-01 04:32:00+00', 2);
INSERT INTO public.refunds (id, booking_id, amount_paise, policy_amount_paise, reward_deduction_paise, reason, status, note, approved_by, approved_at, completed_at, created_at) VALUES
	('6dd323db-db61-494e-a2b0-c5a9c80448df', 'd2411ee2-7445-4118-823d-cdfed0c8b87c', 400000, 520000, 0, 'cancellation', 'succeeded', 'The houseboat kept a deposit', 'ebda558b-113a-4e17-98fc-e16d6502d936', '2027-03-01 04:31:00+00', '2027-03-01 04:31:00+00', '2027-03-01 04:31:00+00');
INSERT INTO public.refund_allocations (id, refund_id, payment_id, source, destination, amount_paise, status, idempotency_key, refund_ref, checked_at, returned_by) VALUES
	('f79ed9aa-383e-491d-80dd-919394f51565', '6dd323db-db61-494e-a2b0-c5a9c80448df', 'a1e9a99e-baf9-4bf3-9d02-68bf63aef954', 'charge', 'gateway', 400000, 'succeeded', 'b99fdee4-f750-4e95-bd22-81ae66ad1107', 'refund_b99fdee4-f750-4e95-bd22-81ae66ad1107', '2027-03-01 04:31:00+00', NULL);
INSERT INTO public.wallet_entries (id, user_id, amount_paise, reason, ref_id, booking_id, created_at) OVERRIDING SYSTEM VALUE VALUES
	(1, '3e3310aa-3a35-41cf-a641-50fe1483a792', 10400, 'upi_cashback', 'a1e9a99e-baf9-4bf3-9d02-68bf63aef954', 'd2411ee2-7445-4118-823d-cdfed0c8b87c', '2027-03-01 04:30:00+00'),
	(2, '3e3310aa-3a35-41cf-a641-50fe1483a792', 50000, 'referral', '3e3310aa-3a35-41cf-a641-50fe1483a792', 'd2411ee2-7445-4118-823d-cdfed0c8b87c', '2027-03-01 04:30:00+00'),
	(3, 'b99e5720-0a7a-4cc0-8d24-49be2e7f5633', 50000, 'referral', '3e3310aa-3a35-41cf-a641-50fe1483a792', 'd2411ee2-7445-4118-823d-cdfed0c8b87c', '2027-03-01 04:30:00+00'),
	(4, '3e3310aa-3a35-41cf-a641-50fe1483a792', -8000, 'cashback_reversal', 'a1e9a99e-baf9-4bf3-9d02-68bf63aef954', 'd2411ee2-7445-4118-823d-cdfed0c8b87c', '2027-03-01 04:31:00+00');
SELECT pg_catalog.setval('public.booking_changes_id_seq', 1, false);
SELECT pg_catalog.setval('public.booking_stages_id_seq', 6, true);
SELECT pg_catalog.setval('public.payments_sequence_number_seq', 2, true);
SELECT pg_catalog.setval('public.wallet_entries_id_seq', 4, true);
