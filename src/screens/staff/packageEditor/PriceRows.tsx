import type { ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import type { TravelPackage } from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

interface PriceRowsProps {
  travelPackage: TravelPackage;
  onOpen: (
    screenName: 'RateCardEditor' | 'AddOnEditor' | 'PackageSeasons',
  ) => void;
}

function describeTiers({ tiers, pricePerPersonPaise }: TravelPackage): string {
  if (tiers.length === 1) return 'Hotels, children, rooms and larger parties';
  const highestPricePaise = Math.max(
    ...tiers.map((tier) => tier.pricePerPersonPaise),
  );
  return joinDetails(
    `${tiers.length} tiers`,
    `${formatRupees(pricePerPersonPaise)} to ${formatRupees(highestPricePaise)}`,
  );
}

export function PriceRows({
  travelPackage,
  onOpen,
}: PriceRowsProps): ReactNode {
  const { addOns, seasons } = travelPackage;
  return (
    <RowGroup>
      <ListRow
        icon="bed-outline"
        title="Tiers and prices"
        subtitle={describeTiers(travelPackage)}
        onPress={() => onOpen('RateCardEditor')}
      />
      <ListRow
        icon="gift-outline"
        title="Extras"
        subtitle={
          addOns.map(({ name }) => name).join(', ') ||
          'Offer rides, dinners and local cabs'
        }
        onPress={() => onOpen('AddOnEditor')}
      />
      <ListRow
        icon="snow-outline"
        title="Seasons"
        subtitle={
          joinDetails(
            ...seasons.map(
              ({ name, surchargePercent }) => `${name} +${surchargePercent}%`,
            ),
          ) || 'Charge more on peak nights'
        }
        onPress={() => onOpen('PackageSeasons')}
      />
    </RowGroup>
  );
}
