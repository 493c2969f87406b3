import type { ReactNode } from 'react';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import type { ActiveDeal } from '../../services/api/generatedApi';
import { CountdownBadge } from '../content/CountdownBadge';

export function DealBadge({ deal }: { deal: ActiveDeal | null }): ReactNode {
  const timePrefix = useIsExtraNarrow() ? '' : 'ends in ';
  if (!deal) return null;
  return (
    <CountdownBadge
      tone="deal"
      icon="flash"
      endsAt={deal.endsAt}
      formatLabel={(timeLeft) =>
        `${deal.discountPct}% off · ${timePrefix}${timeLeft}`
      }
    />
  );
}
