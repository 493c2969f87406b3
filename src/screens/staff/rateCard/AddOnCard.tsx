import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { MAX_ADD_ON_NAME_LENGTH } from '../../../../server/src/shared/rateCardRules';
import { Text } from '../../../components/content/Text';
import { IconButton } from '../../../components/controls/IconButton';
import { FieldRow } from '../../../components/editor/FieldRow';
import { ImageChoiceField } from '../../../components/editor/ImageChoiceField';
import { validatePrice } from '../../../components/editor/priceField';
import { rupeeField } from '../../../components/forms/fieldPresets';
import { FormChipField } from '../../../components/forms/FormChipField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import type {
  AddOnUnit,
  EditablePackage,
} from '../../../services/api/generatedApi';
import { isBlank } from '../../../utils/text';
import type { AddOnListValues } from './addOnValues';

const UNIT_OPTIONS: ChipOption<AddOnUnit>[] = [
  { value: 'person', label: 'Each person' },
  { value: 'party', label: 'Whole party' },
];

const TIER_PRICE_OPTIONS: ChipOption<boolean>[] = [
  { value: false, label: 'One price' },
  { value: true, label: 'Price by tier' },
];

const addOnPriceField = {
  ...rupeeField,
  rules: { validate: (text = '') => validatePrice(text) },
};

interface AddOnCardProps {
  form: UseFormReturn<AddOnListValues>;
  index: number;
  stored: EditablePackage;
  onRemove: () => void;
}

export function AddOnCard({
  form,
  index,
  stored: { tiers, pictures },
  onRemove,
}: AddOnCardProps): ReactNode {
  const { control } = form;
  const path = `addOns.${index}` as const;
  const hasTierPrices = useWatch({ control, name: `${path}.hasTierPrices` });
  const subject = `extra ${index + 1}`;

  function changePriceMode(usesTierPrices: boolean): void {
    const { price, tierPrices } = form.getValues(path);
    for (const { id } of tiers) {
      if (isBlank(tierPrices[id] ?? ''))
        form.setValue(`${path}.tierPrices.${id}`, price);
    }
    form.setValue(`${path}.hasTierPrices`, usesTierPrices, {
      shouldDirty: true,
    });
  }

  return (
    <Card>
      <Row>
        <Text
          grow
          role="heading"
          variant="subheading"
        >{`Extra ${index + 1}`}</Text>
        <IconButton
          icon="trash-outline"
          label={`Remove ${subject}`}
          variant="plain"
          iconColor="textSecondary"
          onPress={onRemove}
        />
      </Row>
      <FormTextField
        control={control}
        name={`${path}.name`}
        label="Name"
        placeholder="Such as Gondola ride"
        maxLength={MAX_ADD_ON_NAME_LENGTH}
        rules={{ validate: (text) => !isBlank(text) || 'Name this extra.' }}
      />
      <FormChipField
        control={control}
        name={`${path}.unit`}
        label="Charged for"
        options={UNIT_OPTIONS}
      />
      {tiers.length > 1 && (
        <Column gap={6}>
          <Text color="textSecondary">Across the tiers</Text>
          <ChipOptions
            options={TIER_PRICE_OPTIONS}
            selectedValue={hasTierPrices}
            onChange={changePriceMode}
          />
        </Column>
      )}
      {!hasTierPrices && (
        <FormTextField
          {...addOnPriceField}
          control={control}
          name={`${path}.price`}
          label="Price"
        />
      )}
      {hasTierPrices &&
        chunk(tiers, 2).map((pair) => (
          <FieldRow key={pair[0]?.id}>
            {pair.map(({ id, name }) => (
              <FormTextField
                {...addOnPriceField}
                key={id}
                control={control}
                name={`${path}.tierPrices.${id}`}
                label={name}
              />
            ))}
            {pair.length === 1 && <View />}
          </FieldRow>
        ))}
      <Controller
        control={control}
        name={`${path}.image`}
        render={({ field }) => (
          <ImageChoiceField
            subject={subject}
            image={field.value}
            options={pictures}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
}
