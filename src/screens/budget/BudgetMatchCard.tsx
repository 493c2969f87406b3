import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { MediaCard } from '../../components/content/MediaCard';
import { Text } from '../../components/content/Text';
import { Row } from '../../components/layout/Flex';
import { useActiveDeal } from '../../hooks/catalogue/useActiveDeal';
import { t } from '../../i18n/i18n';
import type { PackageMatch } from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { describeUnavailability } from './availabilityText';

export function BudgetMatchCard({
  match,
  travellerCount,
  onPress,
}: {
  match: PackageMatch;
  travellerCount: number;
  onPress: () => void;
}): ReactNode {
  const { cover, title, days, pricePerPersonPaise, budget } = match;
  const deal = useActiveDeal(match.deal);
  const unavailableReason = describeUnavailability(
    budget?.availability,
    travellerCount,
  );
  return (
    <MediaCard
      picture={cover}
      title={title}
      subtitle={joinDetails(
        t('common.dayCount', { count: days }),
        t('catalogue.pricePerPerson', {
          amount: formatRupees(pricePerPersonPaise),
        }),
      )}
      onPress={onPress}
    >
      {budget && (
        <Row wrap gap={4} justify="space-between">
          <Text variant="subheading">{formatRupees(budget.totalPaise)}</Text>
          <Badge
            tone={unavailableReason ? 'neutral' : 'success'}
            label={
              budget.remainingPaise === 0
                ? t('budget.exactMatch')
                : t('budget.remainingAmount', {
                    amount: formatRupees(budget.remainingPaise),
                  })
            }
          />
        </Row>
      )}
      {unavailableReason && (
        <Row>
          <Badge
            tone="warning"
            icon="calendar-outline"
            label={unavailableReason}
          />
        </Row>
      )}
      {deal && !unavailableReason && (
        <Text variant="captionStrong" color="warning">
          {t('budget.dealNote', { percent: deal.discountPct })}
        </Text>
      )}
    </MediaCard>
  );
}
