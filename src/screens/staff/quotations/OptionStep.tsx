import { useState, type ReactNode } from 'react';
import { MAX_OPTION_ADJUSTMENT_COUNT } from '../../../../server/src/shared/enquiryRules';
import { getTier } from '../../../../server/src/shared/selection';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { FailureNotice } from '../../../components/feedback/Notice';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { AddOnPicker } from '../../../components/party/AddOnPicker';
import { TierPicker } from '../../../components/party/TierPicker';
import { useLatestData } from '../../../hooks/queries/useLatestData';
import type { Query } from '../../../hooks/queries/useQuery';
import type {
  QuotationOptionInput,
  QuotationPreview,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { AdjustmentSheet } from './AdjustmentSheet';
import { OptionAmounts } from './OptionAmounts';
import { OptionStays } from './OptionStays';
import { type DraftProps, getDayCount, listOptions } from './quotationDraft';

interface OptionStepProps extends DraftProps {
  index: number;
  previewQuery: Query<QuotationPreview>;
  onDone: () => void;
  onBack: () => void;
}

export function OptionStep({
  draft,
  travelPackage,
  index,
  previewQuery,
  onChange,
  onDone,
  onBack,
}: OptionStepProps): ReactNode {
  const [isAdjusting, setIsAdjusting] = useState(false);
  const pricedOption = useLatestData(previewQuery.data)?.options[index];
  const options = listOptions(draft, travelPackage);
  const { tierId, addOns, stays, adjustments = [] } = options[index] ?? {};

  function changeOption(changes: QuotationOptionInput): void {
    onChange({
      options: options.map((option, optionIndex) =>
        optionIndex === index ? { ...option, ...changes } : option,
      ),
    });
  }

  function removeOption(): void {
    onChange({
      options: options.filter((_, optionIndex) => optionIndex !== index),
    });
    onDone();
  }

  function renderPrice(): ReactNode {
    if (previewQuery.failure)
      return <FailureNotice failure={previewQuery.failure} />;
    if (!pricedOption) return draft.startDate && <Skeleton heights={[140]} />;
    return (
      <Card>
        <OptionAmounts option={pricedOption} />
      </Card>
    );
  }

  return (
    <Screen
      header={<Header title={`Option ${index + 1}`} onBack={onBack} />}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <ScrollBody>
        <TierPicker
          tiers={travelPackage.tiers}
          tierId={tierId}
          discountPercent={travelPackage.deal?.discountPct}
          onChange={(id) => changeOption({ tierId: id, stays: undefined })}
        />
        <OptionStays
          tier={getTier(travelPackage, tierId)}
          ownStays={stays}
          pricedStays={pricedOption?.stays}
          nightCount={getDayCount(draft, travelPackage) - 1}
          onChange={(newStays) => changeOption({ stays: newStays })}
        />
        <AddOnPicker
          terms={travelPackage}
          party={{ ...draft.party, tierId, addOns }}
          onChange={(party) => changeOption({ addOns: party.addOns })}
        />
        <Section title="Price">
          <RowGroup>
            {adjustments.map((adjustment, adjustmentIndex) => (
              <ListRow
                key={adjustmentIndex}
                icon="pricetag-outline"
                title={adjustment.description}
                subtitle={`${formatRupees(Math.abs(adjustment.amountPaise))} ${adjustment.amountPaise < 0 ? 'off' : 'more'}`}
                trailing={
                  <IconButton
                    icon="close"
                    variant="muted"
                    label={`Remove ${adjustment.description}`}
                    onPress={() =>
                      changeOption({
                        adjustments: adjustments.filter(
                          (item) => item !== adjustment,
                        ),
                      })
                    }
                  />
                }
              />
            ))}
            {adjustments.length < MAX_OPTION_ADJUSTMENT_COUNT && (
              <ListRow
                icon="add-circle-outline"
                title="Add a discount or a charge"
                titleColor="primary"
                onPress={() => setIsAdjusting(true)}
              />
            )}
          </RowGroup>
          {renderPrice()}
        </Section>
        {options.length > 1 && (
          <Button
            compact
            variant="danger"
            label="Remove this option"
            onPress={removeOption}
          />
        )}
      </ScrollBody>
      {isAdjusting && (
        <AdjustmentSheet
          onAdd={(adjustment) =>
            changeOption({ adjustments: [...adjustments, adjustment] })
          }
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </Screen>
  );
}
