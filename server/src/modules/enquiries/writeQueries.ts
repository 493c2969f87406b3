import {
  sql,
  queryRows,
  queryOneRow,
  writeOneRow,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Enquiry, EnquiryInput } from './schemas.ts';

export type EnquiryValues = Pick<
  Enquiry,
  | 'name'
  | 'phone'
  | 'packageId'
  | 'startDate'
  | 'travellers'
  | 'children'
  | 'notes'
  | 'assigneeId'
  | 'followUpDate'
  | 'status'
  | 'lostReason'
>;

export type NewEnquiry = EnquiryInput &
  Pick<Enquiry, 'source' | 'userId' | 'createdAt'> & { message?: string };

export function insertEnquiry(
  transaction: Transaction,
  enquiry: NewEnquiry,
): Promise<{ id: string }> {
  const { children = [], message = '', notes = '' } = enquiry;
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO enquiries (
        source, user_id, name, phone, package_id, start_date, travellers, children,
        message, notes, assignee_id, follow_up_date, status, created_at
      ) VALUES (
        ${enquiry.source}, ${enquiry.userId}, ${enquiry.name}, ${enquiry.phone},
        ${enquiry.packageId}, ${enquiry.startDate}, ${enquiry.travellers}, ${JSON.stringify(children)},
        ${message}, ${notes}, ${enquiry.assigneeId}, ${enquiry.followUpDate}, 'new', ${enquiry.createdAt}
      )
      RETURNING id`,
  );
}

export function updateEnquiry(
  transaction: Transaction,
  enquiryId: string,
  values: EnquiryValues,
  now: Date,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE enquiries
      SET name = ${values.name}, phone = ${values.phone}, package_id = ${values.packageId},
        start_date = ${values.startDate}, travellers = ${values.travellers},
        children = ${JSON.stringify(values.children)}, notes = ${values.notes},
        assignee_id = ${values.assigneeId}, follow_up_date = ${values.followUpDate},
        status = ${values.status}, lost_reason = ${values.lostReason},
        lost_at = CASE WHEN ${values.status === 'lost'} THEN coalesce(lost_at, ${now}) END
      WHERE id = ${enquiryId}`,
  );
}

/** Serialises the requests from `phone`, and lists those that customers sent from `since` on. */
export async function listRecentRequestsForUpdate(
  transaction: Transaction,
  request: NewEnquiry,
  since: Date,
): Promise<{ id: string; isSameRequest: boolean }[]> {
  await queryRows(
    transaction,
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${`enquiry:${request.phone}`}, 0))`,
  );
  return queryRows(
    transaction,
    sql`
      SELECT id, status = 'new'
        AND (user_id, name, package_id, start_date, travellers, children, message) IS NOT DISTINCT FROM (
          ${request.userId}::uuid, ${request.name}::text, ${request.packageId}::uuid, ${request.startDate}::date,
          ${request.travellers}::integer, ${JSON.stringify(request.children ?? [])}::jsonb, ${request.message ?? ''}::text
        ) AS is_same_request
      FROM enquiries WHERE phone = ${request.phone} AND source <> 'staff' AND created_at >= ${since}`,
  );
}

/** The key share lock blocks the deletion of the package until the commit. */
export function getReferenceValidity(
  transaction: Transaction,
  { packageId, assigneeId }: Pick<EnquiryInput, 'packageId' | 'assigneeId'>,
): Promise<{ hasPackage: boolean; isAssigneeStaff: boolean }> {
  return queryOneRow(
    transaction,
    sql`
      SELECT EXISTS (SELECT FROM packages WHERE id = ${packageId} FOR KEY SHARE) AS has_package,
        EXISTS (SELECT FROM users WHERE id = ${assigneeId} AND role = 'staff') AS is_assignee_staff`,
  );
}
