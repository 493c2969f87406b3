import type { ReactNode } from 'react';
import type { ActiveDeal } from '../../services/api/generatedApi';
import { CountdownBadge } from '../content/CountdownBadge';

export function DealBadge({ deal }: { deal: ActiveDeal | null }): ReactNode {
  if (!deal) return null;
  return (
    <CountdownBadge
      tone="deal"
      icon="flash"
      endsAt={deal.endsAt}
      formatLabel={(timeLeft) =>
        `${deal.discountPct}% off · ends in ${timeLeft}`
      }
    />
  );
}
