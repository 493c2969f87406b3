import type { Database } from '../../database/query.ts';
import { toPage, type Page } from '../../http/pagination.ts';
import { listFieldChanges, listReferencedIds } from './listFieldChanges.ts';
import { findRecordNames, listAuditEventRows } from './queries.ts';
import { KIND_BY_RECORD_TYPE, type RecordType } from './recordTypes.ts';
import type { AuditLogEntry, AuditLogQuery } from './schemas.ts';

/** `findRecordNames` reads the table of each. */
const DELETABLE_RECORD_TYPES: RecordType[] = [
  'package',
  'departure',
  'departureVoucher',
  'departureReservation',
  'driver',
  'destination',
  'hotel',
  'season',
  'deal',
  'reel',
];

export async function listAuditLog(
  database: Database,
  query: AuditLogQuery,
): Promise<Page<AuditLogEntry>> {
  const { items: rows, nextCursor } = toPage(
    await listAuditEventRows(database, query),
    ({ createdAt, id }) => ({ createdAt, id }),
  );
  const recordNames = await findRecordNames(
    database,
    rows.flatMap((row) => [
      row.recordId,
      ...listReferencedIds(row.valuesBefore),
      ...listReferencedIds(row.valuesAfter),
    ]),
  );
  const items = rows.map((row) => ({
    ...row,
    id: String(row.id),
    kind: KIND_BY_RECORD_TYPE[row.recordType],
    isRecordDeleted:
      DELETABLE_RECORD_TYPES.includes(row.recordType) &&
      !recordNames.has(row.recordId),
    changes: listFieldChanges(row.valuesBefore, row.valuesAfter, recordNames),
  }));
  return { items, nextCursor };
}
