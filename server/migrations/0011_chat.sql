-- A thread exists from its first message.
CREATE TABLE chat_threads (
  user_id uuid PRIMARY KEY REFERENCES users,
  last_sequence_number integer NOT NULL,
  last_sent_at timestamptz(3) NOT NULL,
  -- True while the traveller's last message awaits a reply.
  is_unanswered boolean NOT NULL
);
CREATE INDEX ON chat_threads (is_unanswered, last_sent_at, user_id);

CREATE TABLE chat_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The owner of the thread.
  user_id uuid NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
  -- Counts from 1 within the thread, without gaps, in commit order.
  sequence_number integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  sender_role text NOT NULL CHECK (sender_role IN ('traveller', 'staff')),
  -- Made by the sender's app, which repeats it in a resend.
  request_id text NOT NULL,
  text text NOT NULL,
  booking_id uuid REFERENCES bookings,
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  -- Cleared when the message is read or its push notification is queued.
  is_push_pending boolean NOT NULL DEFAULT true,
  UNIQUE (user_id, sequence_number),
  UNIQUE (user_id, sender_id, request_id)
);
CREATE INDEX ON chat_messages (user_id, sender_role) WHERE read_at IS NULL;
CREATE INDEX ON chat_messages (sent_at) WHERE is_push_pending;
