import type { ReactNode } from 'react';
import { Price } from '../../../components/catalogue/Price';
import { Badge } from '../../../components/content/Badge';
import { CountdownBadge } from '../../../components/content/CountdownBadge';
import { MediaCard } from '../../../components/content/MediaCard';
import { Row } from '../../../components/layout/Flex';
import type { FlashDeal } from '../../../services/api/generatedApi';
import { formatInstant, toIndiaDate } from '../../../utils/dates';

export function formatDealPeriod({ startsAt, endsAt }: FlashDeal): string {
  const isOneDay = toIndiaDate(startsAt) === toIndiaDate(endsAt);
  const end = formatInstant(endsAt, isOneDay ? 'h:mm aaa' : undefined);
  return `${formatInstant(startsAt)} to ${end}`;
}

function DealStatusBadge({ deal }: { deal: FlashDeal }): ReactNode {
  if (deal.status === 'scheduled')
    return <Badge tone="neutral" icon="calendar-outline" label="Scheduled" />;
  if (deal.status === 'ended')
    return <Badge icon="refresh" label="Run again" />;
  return (
    <CountdownBadge
      endsAt={deal.endsAt}
      formatLabel={(timeLeft) => `${timeLeft} left`}
    />
  );
}

export function DealCard({
  deal,
  onPress,
}: {
  deal: FlashDeal;
  onPress: () => void;
}): ReactNode {
  return (
    <MediaCard
      picture={deal.cover}
      title={deal.packageTitle}
      subtitle={formatDealPeriod(deal)}
      onPress={onPress}
    >
      <Row wrap gap={6} align="baseline">
        <Price
          variant="subheading"
          listPricePaise={deal.pricePerPersonPaise}
          deal={{ ...deal, pricePerPersonPaise: deal.dealPricePerPersonPaise }}
        />
      </Row>
      <Row wrap gap={4}>
        <Badge
          tone={deal.status === 'ended' ? 'neutral' : 'deal'}
          icon="flash"
          label={`${deal.discountPct}% off`}
        />
        <DealStatusBadge deal={deal} />
        {!deal.isPackageActive && deal.status !== 'ended' && (
          <Badge tone="warning" label="Package off sale" />
        )}
      </Row>
    </MediaCard>
  );
}
