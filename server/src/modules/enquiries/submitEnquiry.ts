import { subDays } from 'date-fns/subDays';
import { memoize } from 'es-toolkit';
import { secondsInDay } from 'date-fns/constants';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { InvalidInputError, RateLimitError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { type RateLimiter, createRateLimiter } from '../../http/rateLimiter.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { notifyStaff } from '../notifications/sendPush.ts';
import {
  assertPartyHasAdult,
  assertEnquiryReferences,
} from './enquiryChecks.ts';
import { publishEnquiryChange, buildEnquiryPath } from './enquiryEvents.ts';
import type { EnquiryRequest } from './schemas.ts';
import { listRecentRequestsForUpdate, insertEnquiry } from './writeQueries.ts';

const REQUESTS_PER_MINUTE = 5;
const REQUESTS_PER_PHONE_PER_DAY = 5;

export interface Enquirer {
  source: 'app' | 'site';
  userId: string | null;
  ipAddress: string;
}

/** The app's route and the website's form of one server share a quota. */
const getRequestLimiter = memoize<(config: Config) => RateLimiter>(() =>
  createRateLimiter(REQUESTS_PER_MINUTE),
);

/**
 * Stores a customer's own enquiry. A guest has no `Idempotency-Key`, so a repeat of an
 * unanswered request from the last day returns that request's id.
 */
export async function submitEnquiry(
  context: Context,
  { source, userId, ipAddress }: Enquirer,
  request: EnquiryRequest,
): Promise<{ id: string }> {
  const now = context.clock.now();
  assertPartyHasAdult(request);
  if (request.startDate && request.startDate < toIndiaDate(now))
    throw new InvalidInputError({
      startDate: (t) => t('enquiries.pastDate'),
    });
  await getRequestLimiter(context.config).consume(userId ?? ipAddress);

  const enquiry = { ...request, source, userId, createdAt: now };
  return createOnce(context, async (transaction) => {
    const recentRequests = await listRecentRequestsForUpdate(
      transaction,
      enquiry,
      subDays(now, 1),
    );
    const repeated = recentRequests.find(({ isSameRequest }) => isSameRequest);
    if (repeated) return { id: repeated.id };
    if (recentRequests.length >= REQUESTS_PER_PHONE_PER_DAY) {
      throw new RateLimitError(secondsInDay, (t) => t('enquiries.dailyLimit'));
    }

    await assertEnquiryReferences(transaction, request);
    const { id } = await insertEnquiry(transaction, enquiry);
    await publishEnquiryChange(transaction, { userId: null });
    await notifyStaff(transaction, {
      title: 'New enquiry',
      body: `${request.name} is waiting for a quote.`,
      path: buildEnquiryPath(id),
    });
    return { id };
  });
}
