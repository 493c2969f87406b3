import { t } from '../../i18n/i18n';
import type { ReportReason } from '../../services/api/generatedApi';

const REASON_KEYS = {
  offensive: 'reviews.reasonOffensive',
  spam: 'reviews.reasonSpam',
  personal_information: 'reviews.reasonPersonalInformation',
  irrelevant: 'reviews.reasonIrrelevant',
  other: 'reviews.reasonOther',
} as const;

export const REPORT_REASONS = Object.keys(REASON_KEYS) as ReportReason[];

export function getReportReasonLabel(reason: ReportReason): string {
  return t(REASON_KEYS[reason]);
}
