import type { ReactNode } from 'react';
import { useCachedVouchers } from '../../hooks/sync/useVoucherSync';
import { Badge } from '../content/Badge';
import { Row } from '../layout/Flex';
import { describeAdvisory } from './describeAdvisory';

/** Renders nothing unless the booking's cached voucher has a closure. */
export function ClosureBadge({ bookingId }: { bookingId: string }): ReactNode {
  const voucher = useCachedVouchers().find(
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
