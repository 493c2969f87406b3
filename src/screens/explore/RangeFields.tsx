import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Text } from '../../components/content/Text';
import { Chip } from '../../components/controls/Chip';
import { FormTextField } from '../../components/forms/FormTextField';
import type { TextFieldProps } from '../../components/forms/TextField';
import { Column, Row } from '../../components/layout/Flex';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { t } from '../../i18n/i18n';
import { FILTER_VALIDATORS, type FilterFormValues } from './packageFilters';

interface RangeDefinition {
  title: string;
  minField: { name: 'minPrice' | 'minDays'; label: string };
  maxField: { name: 'maxPrice' | 'maxDays'; label: string };
  inputProps: Pick<TextFieldProps, 'inputMode' | 'prefix' | 'maxLength'>;
  presets: { label: string; min: string; max: string }[];
}

export function buildPriceRange(): RangeDefinition {
  return {
    title: t('explore.priceTitle'),
    minField: { name: 'minPrice', label: t('explore.minPrice') },
    maxField: { name: 'maxPrice', label: t('explore.maxPrice') },
    inputProps: { inputMode: 'decimal', prefix: '₹' },
    presets: [
      { label: t('explore.pricePresetLow'), min: '', max: '10,000' },
      { label: t('explore.pricePresetMiddle'), min: '10,000', max: '20,000' },
      { label: t('explore.pricePresetHigh'), min: '20,000', max: '' },
    ],
  };
}

export function buildDurationRange(): RangeDefinition {
  return {
    title: t('explore.lengthTitle'),
    minField: { name: 'minDays', label: t('explore.minDays') },
    maxField: { name: 'maxDays', label: t('explore.maxDays') },
    inputProps: { inputMode: 'numeric', maxLength: 3 },
    presets: [
      {
        label: t('explore.dayRange', { minDays: 1, maxDays: 3 }),
        min: '1',
        max: '3',
      },
      {
        label: t('explore.dayRange', { minDays: 4, maxDays: 6 }),
        min: '4',
        max: '6',
      },
      { label: t('explore.atLeastDays', { minDays: 7 }), min: '7', max: '' },
    ],
  };
}

interface RangeFieldsProps {
  form: UseFormReturn<FilterFormValues>;
  range: RangeDefinition;
}

export function RangeFields({
  form: { control, setValue },
  range: { title, minField, maxField, inputProps, presets },
}: RangeFieldsProps): ReactNode {
  const [minText, maxText] = useWatch({
    control,
    name: [minField.name, maxField.name],
  });

  const isStacked = useIsExtraNarrow();
  const FieldLayout = isStacked ? Column : Row;

  function setRange(min: string, max: string): void {
    setValue(minField.name, min, { shouldValidate: true });
    setValue(maxField.name, max, { shouldValidate: true });
  }

  return (
    <Column gap={4}>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Row wrap gap={6}>
        {presets.map(({ label, min, max }) => {
          const selected = min === minText && max === maxText;
          return (
            <Chip
              key={label}
              label={label}
              selected={selected}
              onPress={() => (selected ? setRange('', '') : setRange(min, max))}
            />
          );
        })}
      </Row>
      <FieldLayout gap={12} align="stretch">
        {[minField, maxField].map(({ name, label }) => (
          <Column key={name} grow={!isStacked}>
            <FormTextField
              {...inputProps}
              control={control}
              name={name}
              label={label}
              placeholder={t('explore.noLimit')}
              rules={{
                validate: FILTER_VALIDATORS[name],
                deps: [maxField.name],
              }}
            />
          </Column>
        ))}
      </FieldLayout>
    </Column>
  );
}
