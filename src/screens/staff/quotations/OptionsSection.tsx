import type { ReactNode } from 'react';
import { MAX_OPTION_COUNT } from '../../../../server/src/shared/enquiryRules';
import { getTier } from '../../../../server/src/shared/selection';
import { Text } from '../../../components/content/Text';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import type { QuotationPreview } from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { type DraftProps, listOptions } from './quotationDraft';
import { describeExtras, getOptionName } from './quotationText';

interface OptionsSectionProps extends DraftProps {
  preview: QuotationPreview | undefined;
  isPricing: boolean;
  onOpenOption: (index: number) => void;
}

export function OptionsSection({
  draft,
  travelPackage,
  preview,
  isPricing,
  onChange,
  onOpenOption,
}: OptionsSectionProps): ReactNode {
  const { tiers } = travelPackage;
  const options = listOptions(draft, travelPackage);
  const pendingText = isPricing ? 'Pricing…' : 'No price yet';

  function addOption(): void {
    const unusedTier = tiers.find(({ id }) =>
      options.every(({ tierId }) => tierId !== id),
    );
    onChange({ options: [...options, { tierId: unusedTier?.id }] });
    onOpenOption(options.length);
  }

  return (
    <Section title="Options">
      <RowGroup>
        {options.map(({ tierId }, index) => {
          const priced = preview?.options[index];
          const tierName =
            tiers.length > 1 ? getTier(travelPackage, tierId).name : null;
          return (
            <ListRow
              key={index}
              canStack
              title={getOptionName(tierName, index, options.length)}
              subtitle={priced ? describeExtras(priced) : pendingText}
              trailing={
                priced && (
                  <Text variant="subheading">
                    {formatRupees(priced.totalPaise)}
                  </Text>
                )
              }
              onPress={() => onOpenOption(index)}
            />
          );
        })}
        {options.length < MAX_OPTION_COUNT && (
          <ListRow
            icon="add-circle-outline"
            title="Add an option"
            titleColor="primary"
            onPress={addOption}
          />
        )}
      </RowGroup>
    </Section>
  );
}
