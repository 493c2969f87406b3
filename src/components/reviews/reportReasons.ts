import type { ReportReason } from '../../services/api/generatedApi';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Rude or offensive',
  spam: 'Spam or advertising',
  personal_information: 'Shares personal details',
  irrelevant: 'Not about this trip',
  other: 'Something else',
};

export const REPORT_REASONS = Object.keys(
  REPORT_REASON_LABELS,
) as ReportReason[];
