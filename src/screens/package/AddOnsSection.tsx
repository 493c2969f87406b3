import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { ListRow } from '../../components/controls/ListRow';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import {
  AddOnImage,
  describeAddOnPrice,
} from '../../components/party/AddOnPicker';
import { t } from '../../i18n/i18n';
import type { TravelPackage } from '../../services/api/generatedApi';

interface AddOnsSectionProps {
  travelPackage: TravelPackage;
  tierId: string | undefined;
}

export function AddOnsSection({
  travelPackage,
  tierId,
}: AddOnsSectionProps): ReactNode {
  if (travelPackage.addOns.length === 0) return null;
  return (
    <Section title={t('travelPackage.extras')}>
      <RowGroup>
        {travelPackage.addOns.map((addOn) => (
          <ListRow
            key={addOn.id}
            leading={<AddOnImage image={addOn.image} />}
            title={addOn.name}
            subtitle={describeAddOnPrice(travelPackage, addOn, tierId)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('travelPackage.extrasHint')}
      </Text>
    </Section>
  );
}
