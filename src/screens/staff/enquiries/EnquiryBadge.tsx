import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { useServerTime, useToday } from '../../../hooks/device/useServerTime';
import type { Enquiry } from '../../../services/api/generatedApi';
import { formatEnquiryAge, getEnquiryBadge } from './describeEnquiry';

export function EnquiryBadge({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const today = useToday();
  const ageText = useServerTime((nowMs) =>
    formatEnquiryAge(nowMs - Date.parse(enquiry.createdAt)),
  );
  return <Badge {...getEnquiryBadge(enquiry, today, ageText)} />;
}
