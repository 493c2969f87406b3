import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import {
  findTierOrderError,
  MAX_TIER_COUNT,
} from '../../../../server/src/shared/rateCardRules';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { Notice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Header } from '../../../components/layout/Header';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import type { ScreenProps } from '../../../routes/screenProps';
import type { EditablePackage } from '../../../services/api/generatedApi';
import { EditablePackageLoader } from '../packageEditor/EditablePackageLoader';
import { usePackageEdit } from '../packageEditor/usePackageEdit';
import { PricePreview } from './PricePreview';
import {
  buildRateCardValues,
  EMPTY_TIER,
  getTierLabel,
  toDraftTier,
  toRateCardInput,
} from './rateCardValues';
import { TierFields } from './TierFields';
import { createRateCardResolver } from './validateRateCard';

export function RateCardEditorScreen({
  navigation,
  route,
}: ScreenProps<'RateCardEditor'>): ReactNode {
  return (
    <EditablePackageLoader
      packageId={route.params.packageId}
      title="Prices"
      onBack={navigation.goBack}
    >
      {(stored) => <RateCardForm stored={stored} onBack={navigation.goBack} />}
    </EditablePackageLoader>
  );
}

function RateCardForm({
  stored,
  onBack,
}: {
  stored: EditablePackage;
  onBack: () => void;
}): ReactNode {
  const defaultValues = buildRateCardValues(stored);
  const form = useForm({
    defaultValues,
    resolver: createRateCardResolver(stored.days),
  });
  const { control } = form;
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: 'tiers',
  });
  const [tiers, freeUnderAge] = useWatch({
    control,
    name: ['tiers', 'freeUnderAge'],
  });
  const [tierIndex, setTierIndex] = useState(0);
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const saveEdit = usePackageEdit(stored, toRateCardInput(defaultValues));

  const submission = useSubmit(
    form.handleSubmit(
      async (values) => {
        await saveEdit(toRateCardInput(values));
        finishEditing('Prices saved');
      },
      (errors) => {
        const invalidIndex = tiers.findIndex(
          (_tier, index) => errors.tiers?.[index],
        );
        if (invalidIndex !== -1) setTierIndex(invalidIndex);
      },
    ),
  );

  function showTier(index: number): void {
    setTierIndex(index);
    // An edit of one tier can have resolved the error of another.
    if (form.formState.isSubmitted) void form.trigger();
  }

  function addTier(): void {
    append(EMPTY_TIER, { shouldFocus: false });
    setTierIndex(fields.length);
  }

  function removeTier(): void {
    remove(tierIndex);
    setTierIndex(Math.max(0, tierIndex - 1));
  }

  function sortTiers(): void {
    replace(
      sortBy(tiers, [
        (values) => toDraftTier(values).pricePerPersonPaise || Infinity,
      ]),
    );
    form.clearErrors();
    setTierIndex(0);
  }

  const input = toRateCardInput({ tiers, freeUnderAge });
  const tier = tiers[tierIndex] ?? EMPTY_TIER;
  const hasSeveralTiers = fields.length > 1;
  // A half-typed price is lower than the first, so the order is checked once a save was tried.
  const isOutOfOrder =
    form.formState.isSubmitted && findTierOrderError(input.tiers) !== undefined;
  return (
    <EditorScreen
      header={<Header title="Prices" subtitle={stored.title} onBack={onBack} />}
      submitLabel="Save prices"
      submission={submission}
    >
      {hasSeveralTiers && (
        <ChipScroller>
          {fields.map(({ id }, index) => (
            <Chip
              key={id}
              label={getTierLabel(tiers[index] ?? EMPTY_TIER, index)}
              selected={index === tierIndex}
              onPress={() => showTier(index)}
            />
          ))}
          {fields.length < MAX_TIER_COUNT && (
            <IconButton icon="add" label="Add a tier" onPress={addTier} />
          )}
        </ChipScroller>
      )}
      {isOutOfOrder && (
        <Notice
          tone="warning"
          icon="swap-vertical-outline"
          message="Travellers see the first tier's price as the lowest."
          action={{ label: 'Sort tiers by price', onPress: sortTiers }}
        />
      )}
      <TierFields
        key={fields[tierIndex]?.id}
        form={form}
        tierIndex={tierIndex}
        hasName={hasSeveralTiers}
        tripNightCount={stored.days - 1}
      />
      {!hasSeveralTiers && (
        <Button
          compact
          variant="tonal"
          icon="add"
          label="Add a tier"
          onPress={addTier}
        />
      )}
      <PricePreview
        tier={toDraftTier(tier)}
        freeUnderAge={input.freeUnderAge}
      />
      <FormTextField
        control={control}
        name="freeUnderAge"
        label="Children are free under the age of"
        placeholder="Such as 5"
        hint="In every tier. A free child has no bed."
        inputMode="numeric"
      />
      {hasSeveralTiers && (
        <RemoveTierButton
          label={getTierLabel(tier, tierIndex)}
          onRemove={removeTier}
        />
      )}
      {stored.hasBookings && (
        <Text color="textSecondary">Existing bookings keep their price.</Text>
      )}
      {discardSheet}
    </EditorScreen>
  );
}

function RemoveTierButton({
  label,
  onRemove,
}: {
  label: string;
  onRemove: () => void;
}): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="danger"
        label={`Remove ${label}`}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          destructive
          worksOffline
          title={`Remove ${label}?`}
          message="Once you save, travellers can't choose it. Bookings in this tier stay as they are."
          confirmLabel="Yes, remove it"
          onConfirm={onRemove}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
