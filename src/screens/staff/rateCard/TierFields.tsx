import { useState, type ReactNode } from 'react';
import {
  useController,
  useFormState,
  useWatch,
  type UseFormReturn,
} from 'react-hook-form';
import { MAX_TIER_NAME_LENGTH } from '../../../../server/src/shared/rateCardRules';
import { ListRow } from '../../../components/controls/ListRow';
import { FieldRow } from '../../../components/editor/FieldRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card, RowGroup } from '../../../components/layout/Card';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import { EMPTY_PARTY_PRICE, PartyPricesSheet } from './PartyPricesSheet';
import {
  getTierLabel,
  toDraftTier,
  type RateCardValues,
} from './rateCardValues';
import { StaysSheet } from './StaysSheet';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';

const priceField = { inputMode: 'decimal', prefix: '₹' } as const;

interface TierProps {
  form: UseFormReturn<RateCardValues>;
  tierIndex: number;
}

interface TierFieldsProps extends TierProps {
  /** Travellers see a tier's name only when there is a choice. */
  hasName: boolean;
  tripNightCount: number;
}

export function TierFields({
  form,
  tierIndex,
  hasName,
  tripNightCount,
}: TierFieldsProps): ReactNode {
  const { control } = form;
  // A label that wraps would misalign its row.
  const isNarrow = useIsNarrow();
  const path = `tiers.${tierIndex}` as const;
  return (
    <>
      <Card>
        {hasName && (
          <FormTextField
            control={control}
            name={`${path}.name`}
            label="Tier name"
            placeholder="Such as Premium"
            autoCapitalize="words"
            maxLength={MAX_TIER_NAME_LENGTH}
          />
        )}
        <FieldRow>
          <FormTextField
            {...priceField}
            control={control}
            name={`${path}.pricePerPersonPaise`}
            label={isNarrow ? 'Adult, sharing' : 'Adult, two sharing'}
          />
          <FormTextField
            {...priceField}
            control={control}
            name={`${path}.extraBedPaise`}
            label="Extra bed"
            placeholder="As adult"
          />
        </FieldRow>
        <FieldRow>
          <FormTextField
            {...priceField}
            control={control}
            name={`${path}.childWithoutBedPaise`}
            label="Child, no bed"
            placeholder="As adult"
          />
          <FormTextField
            {...priceField}
            control={control}
            name={`${path}.singleSupplementPaise`}
            label={isNarrow ? 'Single, extra' : 'Single room, extra'}
            placeholder="None"
          />
        </FieldRow>
      </Card>
      <RowGroup>
        <PartyPricesRow form={form} tierIndex={tierIndex} />
        {tripNightCount > 0 && (
          <StaysRow
            form={form}
            tierIndex={tierIndex}
            tripNightCount={tripNightCount}
          />
        )}
      </RowGroup>
    </>
  );
}

function PartyPricesRow({ form, tierIndex }: TierProps): ReactNode {
  const { control } = form;
  const [isOpen, setIsOpen] = useState(false);
  const tier = useWatch({ control, name: `tiers.${tierIndex}` });
  const hasError = Boolean(
    useFormState({ control }).errors.tiers?.[tierIndex]?.partyPrices,
  );
  const descriptions = toDraftTier(tier)
    .partyPrices.filter(
      (price) => price.minGuestCount > 0 && price.pricePerPersonPaise > 0,
    )
    .map(
      (price) =>
        `${formatRupees(price.pricePerPersonPaise)} from ${price.minGuestCount}`,
    );

  function openSheet(): void {
    if (tier.partyPrices.length === 0)
      form.setValue(`tiers.${tierIndex}.partyPrices`, [EMPTY_PARTY_PRICE]);
    setIsOpen(true);
  }

  return (
    <>
      <ListRow
        icon="people-outline"
        title="Larger parties"
        subtitle={
          hasError
            ? 'Check these prices.'
            : joinDetails(...descriptions) || 'The same price for any number'
        }
        subtitleColor={hasError ? 'error' : undefined}
        onPress={openSheet}
      />
      {isOpen && (
        <PartyPricesSheet
          form={form}
          tierIndex={tierIndex}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function StaysRow({
  form: { control },
  tierIndex,
  tripNightCount,
}: TierProps & { tripNightCount: number }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const tier = useWatch({ control, name: `tiers.${tierIndex}` });
  const { field, fieldState } = useController({
    control,
    name: `tiers.${tierIndex}.stays`,
  });
  const hotels =
    useQuery(api.endpoints.listHotels, undefined).data?.items ?? [];
  const names = field.value.flatMap(
    ({ hotelId }) => hotels.find(({ id }) => id === hotelId)?.name ?? [],
  );
  const description =
    names.length === field.value.length
      ? names.join(', ')
      : formatCount(field.value.length, 'hotel');
  const errorMessage = fieldState.error?.message;
  return (
    <>
      <ListRow
        icon="bed-outline"
        title="Hotels"
        subtitle={
          errorMessage ?? (description || 'Show travellers where they stay')
        }
        subtitleColor={errorMessage ? 'error' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StaysSheet
          tierLabel={getTierLabel(tier, tierIndex)}
          tripNightCount={tripNightCount}
          stays={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
