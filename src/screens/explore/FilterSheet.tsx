import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { DateField } from '../../components/forms/DateField';
import { RowGroup } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { Sheet } from '../../components/layout/Sheet';
import { useQuery } from '../../hooks/queries/useQuery';
import { useToday } from '../../hooks/device/useServerTime';
import { t } from '../../i18n/i18n';
import { api, type ListPackagesApiArg } from '../../services/api/generatedApi';
import { MonthChips } from './MonthChips';
import {
  FILTER_VALIDATORS,
  toFilters,
  toFormValues,
  type PackageFilters,
} from './packageFilters';
import {
  buildDurationRange,
  buildPriceRange,
  RangeFields,
} from './RangeFields';

const COUNT_DEBOUNCE_MS = 300;

interface FilterSheetProps {
  /** The rest of the search, for the count of matches. */
  searchArgs: ListPackagesApiArg;
  filters: PackageFilters;
  onApply: (filters: PackageFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  searchArgs,
  filters,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const today = useToday();
  const form = useForm({ defaultValues: toFormValues(filters) });
  const { control } = form;
  const minStartDate = useController({
    control,
    name: 'minStartDate',
    rules: { deps: ['maxStartDate'] },
  });
  const maxStartDate = useController({
    control,
    name: 'maxStartDate',
    rules: { validate: FILTER_VALIDATORS.maxStartDate },
  });
  const dealOnly = useController({ control, name: 'dealOnly' });

  const [draftFilters] = useDebounce(
    useWatch({ control, compute: toFilters }),
    COUNT_DEBOUNCE_MS,
    { equalityFn: shallowEqual },
  );
  const matches = useQuery(api.endpoints.listPackages, {
    ...searchArgs,
    ...draftFilters,
  });
  const applyFilters = form.handleSubmit((values) =>
    onApply(toFilters(values)),
  );

  function setStartDates(minDate: string, maxDate: string): void {
    form.setValue('minStartDate', minDate);
    form.setValue('maxStartDate', maxDate, { shouldValidate: true });
  }

  return (
    <Sheet title={t('explore.filters')} onClose={onClose}>
      <RangeFields form={form} range={buildPriceRange()} />
      <RangeFields form={form} range={buildDurationRange()} />
      <Column gap={8}>
        <Text role="heading" variant="subheading">
          {t('explore.dates')}
        </Text>
        <MonthChips
          minStartDate={minStartDate.field.value}
          maxStartDate={maxStartDate.field.value}
          onChange={setStartDates}
        />
        <DateField
          label={t('explore.earliestStart')}
          placeholder={t('catalogue.anyDate')}
          minimumDate={today}
          value={minStartDate.field.value}
          onChange={minStartDate.field.onChange}
        />
        <DateField
          label={t('explore.latestStart')}
          placeholder={t('catalogue.anyDate')}
          minimumDate={minStartDate.field.value || today}
          value={maxStartDate.field.value}
          onChange={maxStartDate.field.onChange}
          error={maxStartDate.fieldState.error?.message}
        />
      </Column>
      <RowGroup>
        <SwitchRow
          icon="flash-outline"
          title={t('explore.dealsOnly')}
          value={dealOnly.field.value}
          onChange={dealOnly.field.onChange}
        />
      </RowGroup>
      <Row wrap>
        <Button
          label={t('explore.reset')}
          variant="tonal"
          onPress={() => form.reset(toFormValues({}))}
        />
        <Button
          grow
          label={
            matches.data
              ? t('explore.showPackageCount', {
                  count: matches.data.totalCount,
                })
              : t('explore.showPackages')
          }
          onPress={() => void applyFilters()}
        />
      </Row>
    </Sheet>
  );
}
