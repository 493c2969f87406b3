import type { ReactNode } from 'react';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import type { ActiveDeal } from '../../services/api/generatedApi';
import { CountdownBadge } from '../content/CountdownBadge';

export function DealBadge({ deal }: { deal: ActiveDeal | null }): ReactNode {
  const isExtraNarrow = useIsExtraNarrow();
  if (!deal) return null;
  return (
    <CountdownBadge
      tone="deal"
      icon="flash"
      endsAt={deal.endsAt}
      formatLabel={(timeLeft) =>
        t(isExtraNarrow ? 'catalogue.dealBadgeShort' : 'catalogue.dealBadge', {
          percent: deal.discountPct,
          timeLeft,
        })
      }
    />
  );
}
