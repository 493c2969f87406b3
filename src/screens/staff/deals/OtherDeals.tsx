import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Badge } from '../../../components/content/Badge';
import { Text } from '../../../components/content/Text';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useQuery } from '../../../hooks/queries/useQuery';
import { useServerTime } from '../../../hooks/device/useServerTime';
import {
  api,
  type DealInput,
  type FlashDeal,
} from '../../../services/api/generatedApi';
import { formatDealPeriod } from './DealCard';
import { toDealInput, type DealValues } from './dealValues';

interface OtherDealsProps {
  form: UseFormReturn<DealValues>;
  packageId: string;
  stored: FlashDeal | undefined;
  onOpen: (dealId: string) => void;
}

/** Shows the periods that are taken, before the server has to reject an overlap. */
export function OtherDeals({
  form,
  packageId,
  stored,
  onOpen,
}: OtherDealsProps): ReactNode {
  const { data } = useQuery(api.endpoints.listDeals, { packageId });
  const values = {
    ...form.getValues(),
    ...useWatch({ control: form.control }),
  };
  const otherDeals = data?.items.filter(({ id }) => id !== stored?.id) ?? [];
  if (otherDeals.length === 0) return null;
  return (
    <Section title="Other deals on this package">
      <Text color="textSecondary">
        A package has one deal at a time. Open one to move it or end it.
      </Text>
      <RowGroup>
        {otherDeals.map((deal) => (
          <OtherDealRow
            key={deal.id}
            deal={deal}
            getEditedDeal={(nowMs) => toDealInput(values, nowMs, stored)}
            onPress={() => onOpen(deal.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface OtherDealRowProps {
  deal: FlashDeal;
  getEditedDeal: (nowMs: number) => DealInput;
  onPress: () => void;
}

function OtherDealRow({
  deal,
  getEditedDeal,
  onPress,
}: OtherDealRowProps): ReactNode {
  const isOverlapping = useServerTime((nowMs) => {
    const { startsAt, endsAt } = getEditedDeal(nowMs);
    return (
      Date.parse(startsAt) < Date.parse(deal.endsAt) &&
      Date.parse(deal.startsAt) < Date.parse(endsAt)
    );
  });
  return (
    <ListRow
      canStack={isOverlapping}
      icon="flash-outline"
      title={`${deal.discountPct}% off`}
      subtitle={formatDealPeriod(deal)}
      trailing={isOverlapping && <Badge tone="error" label="Overlaps" />}
      onPress={onPress}
    />
  );
}
