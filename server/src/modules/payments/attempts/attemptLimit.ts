import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subHours } from 'date-fns/subHours';
import { secondsInMinute } from 'date-fns/constants';
import {
  sql,
  queryOneRow,
  writeOneRow,
  type Database,
} from '../../../database/query.ts';
import { RateLimitError } from '../../../http/errors.ts';

const MAX_ATTEMPTS_PER_HOUR = 15;

/** Counts in one statement, so concurrent requests cannot pass the limit together. */
export async function consumeAttempt(
  database: Database,
  bookingId: string,
  now: Date,
): Promise<void> {
  const isWindowOpen = sql`windows.started_at > ${subHours(now, 1)}`;
  const window = await queryOneRow<{ startedAt: Date; attemptCount: number }>(
    database,
    sql`
      INSERT INTO payment_attempt_windows AS windows (booking_id, started_at, attempt_count)
      VALUES (${bookingId}, ${now}, 1)
      ON CONFLICT (booking_id) DO UPDATE
      SET started_at = CASE WHEN ${isWindowOpen} THEN windows.started_at ELSE ${now} END,
        attempt_count = CASE WHEN ${isWindowOpen} THEN windows.attempt_count + 1 ELSE 1 END
      RETURNING started_at, attempt_count`,
  );
  if (window.attemptCount <= MAX_ATTEMPTS_PER_HOUR) return;

  const retryAfterSeconds = differenceInSeconds(
    addHours(window.startedAt, 1),
    now,
  );
  const minuteCount = Math.max(
    2,
    Math.ceil(retryAfterSeconds / secondsInMinute),
  );
  throw new RateLimitError(retryAfterSeconds, (t) =>
    t('payments.attemptLimit', { minuteCount }),
  );
}

/** Reverses `consumeAttempt` when the gateway did not create the order. */
export function restoreAttempt(
  database: Database,
  bookingId: string,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      UPDATE payment_attempt_windows SET attempt_count = attempt_count - 1
      WHERE booking_id = ${bookingId}`,
  );
}
