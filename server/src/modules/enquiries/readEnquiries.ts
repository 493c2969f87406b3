import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { type Page, toPage, getCreationKey } from '../../http/pagination.ts';
import {
  findEnquiry,
  listEarlierEnquiries,
  listEnquiryRows,
} from './queries.ts';
import type { EnquiryDetail, EnquiryListQuery, Enquiry } from './schemas.ts';

export async function getEnquiry(
  { pool, clock }: Context,
  enquiryId: string,
): Promise<EnquiryDetail> {
  const now = clock.now();
  const enquiry = await findEnquiry(pool, enquiryId, now);
  if (!enquiry) throw new NotFoundError('notFound.enquiry');
  return {
    ...enquiry,
    earlierEnquiries: await listEarlierEnquiries(pool, enquiry, now),
  };
}

export async function listEnquiries(
  { pool, clock }: Context,
  query: EnquiryListQuery,
): Promise<Page<Enquiry>> {
  return toPage(
    await listEnquiryRows(pool, query, clock.now()),
    getCreationKey,
  );
}
