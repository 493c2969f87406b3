import type { Database } from '../../database/query.ts';
import { RequestError } from '../../http/errors.ts';
import { isSecretToken } from '../../utils/randomCodes.ts';
import { findBookingPageByToken } from './queries.ts';

export async function getPageBookingId(
  database: Database,
  token: string,
): Promise<string> {
  const page =
    isSecretToken(token) && (await findBookingPageByToken(database, token));
  if (page) return page.bookingId;
  throw new RequestError(404, 'not_found', (t) =>
    t('bookingPage.linkNotFound'),
  );
}
