import type { ReactNode } from 'react';
import { useSavedVouchers } from '../../hooks/useVoucherSync';
import { Badge } from '../content/Badge';
import { Row } from '../layout/Flex';
import { describeAdvisory } from './describeAdvisory';

/** Renders nothing unless the booking's saved voucher has a closure. */
export function ClosureBadge({ bookingId }: { bookingId: string }): ReactNode {
  const voucher = useSavedVouchers().find(
    (candidate) => candidate.bookingId === bookingId,
  );
  const closure = voucher?.advisories.find(({ isClosure }) => isClosure);
  if (!closure) return null;
  const { title, tone, icon } = describeAdvisory(closure);
  return (
    <Row>
      <Badge label={title} tone={tone} icon={icon} />
    </Row>
  );
}
