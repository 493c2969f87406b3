import { z } from 'zod';

/** The filters of the audit log. */
export const auditKindSchema = z
  .enum(['bookings', 'money', 'catalogue', 'trips', 'customers', 'settings'])
  .meta({ id: 'AuditKind' });

export type AuditKind = z.output<typeof auditKindSchema>;

export const KIND_BY_RECORD_TYPE = {
  booking: 'bookings',
  bookingStatus: 'bookings',
  payment: 'money',
  refund: 'money',
  package: 'catalogue',
  departure: 'catalogue',
  destination: 'catalogue',
  hotel: 'catalogue',
  season: 'catalogue',
  deal: 'catalogue',
  reel: 'catalogue',
  upload: 'catalogue',
  advisory: 'trips',
  bookingVoucher: 'trips',
  checklist: 'trips',
  departureVoucher: 'trips',
  driver: 'trips',
  bookingReservation: 'trips',
  departureReservation: 'trips',
  chat: 'customers',
  deletionRequest: 'customers',
  enquiry: 'customers',
  review: 'customers',
  operator: 'settings',
  staffMember: 'settings',
} as const satisfies Record<string, AuditKind>;

export type RecordType = keyof typeof KIND_BY_RECORD_TYPE;

export const recordTypeSchema = z
  .enum(Object.keys(KIND_BY_RECORD_TYPE) as RecordType[])
  .meta({ id: 'AuditRecordType' });

export function listRecordTypes(kind: AuditKind): RecordType[] {
  return recordTypeSchema.options.filter(
    (recordType) => KIND_BY_RECORD_TYPE[recordType] === kind,
  );
}
