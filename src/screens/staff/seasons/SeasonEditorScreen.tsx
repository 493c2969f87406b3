import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { DestructiveButton } from '../../../components/editor/DestructiveButton';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import {
  createIntegerField,
  parseInteger,
} from '../../../components/editor/integerField';
import { PackageOptions } from '../../../components/editor/PackageOptions';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { FieldError } from '../../../components/forms/FieldFrame';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Card } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Section } from '../../../components/layout/Section';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { skipToken } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useCreateSeasonMutation,
  useDeleteSeasonMutation,
  useEditSeasonMutation,
  type Season,
  type SeasonInput,
} from '../../../services/api/generatedApi';
import { ignoreNotFound } from '../../../services/api/requestFailure';
import { formatCount, isBlank } from '../../../utils/text';

type SeasonValues = Omit<SeasonInput, 'surchargePercent'> & {
  surchargePercent: string;
};

const surchargeField = createIntegerField({
  min: 1,
  max: 200,
  message: 'Enter a whole percentage from 1 to 200.',
});

function toSeasonInput(values: SeasonValues): SeasonInput {
  return { ...values, surchargePercent: parseInteger(values.surchargePercent) };
}

export function SeasonEditorScreen(
  props: ScreenProps<'SeasonEditor'>,
): ReactNode {
  const { seasonId } = props.route.params;
  const query = useEditorQuery(
    api.endpoints.getSeason,
    seasonId ? { id: seasonId } : skipToken,
  );
  if (!seasonId) return <SeasonForm {...props} />;
  return (
    <QueryScreen
      query={query}
      title="Edit season"
      onBack={props.navigation.goBack}
      skeletonHeights={[380, 200]}
    >
      {(stored) => <SeasonForm {...props} stored={stored} />}
    </QueryScreen>
  );
}

function SeasonForm({
  navigation,
  route,
  stored,
}: ScreenProps<'SeasonEditor'> & { stored?: Season }): ReactNode {
  const { packageId } = route.params;
  const defaultValues: SeasonValues = {
    name: stored?.name ?? '',
    startDate: stored?.startDate ?? '',
    endDate: stored?.endDate ?? '',
    surchargePercent: String(stored?.surchargePercent ?? ''),
    packageIds: stored?.packageIds ?? (packageId ? [packageId] : []),
  };
  const form = useForm({ defaultValues });
  const { control } = form;
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const [createSeason] = useCreateSeasonMutation();
  const [editSeason] = useEditSeasonMutation();
  const [deleteSeason] = useDeleteSeasonMutation();
  const saveSeason = useSaveRecord({
    record: stored,
    initialInput: toSeasonInput(defaultValues),
    sendCreate: (seasonInput, key) =>
      createSeason({ seasonInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (seasonChanges, id) => editSeason({ id, seasonChanges }).unwrap(),
  });

  // An overlap concerns the dates and the packages, so its error stays beside the button.
  const submission = useSubmit(
    form.handleSubmit(async (values) => {
      const { name } = await saveSeason(toSeasonInput(values));
      finishEditing(`${name} saved`);
    }),
  );

  return (
    <EditorScreen
      header={
        <Header
          title={stored ? 'Edit season' : 'New season'}
          onBack={navigation.goBack}
        />
      }
      submitLabel="Save season"
      submission={submission}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as New Year"
          hint="Travellers see it in their price."
          autoCapitalize="words"
          maxLength={40}
          rules={{ validate: (text) => !isBlank(text) || 'Name this season.' }}
        />
        <DateRangeFields
          control={control}
          start={{ name: 'startDate', label: 'First night' }}
          end={{ name: 'endDate', label: 'Last night' }}
        />
        <FormTextField
          {...surchargeField}
          control={control}
          name="surchargePercent"
          label="Costs more by, in percent"
          placeholder="Such as 25"
          hint="Only the nights of a trip that fall in the season cost more."
        />
      </Card>
      <PackagesField control={control} />
      {stored && (
        <DestructiveButton
          label="Delete season"
          question={`Delete ${stored.name}?`}
          consequence="Its nights go back to the usual price in every package. Existing bookings keep their price."
          onConfirm={async () => {
            await deleteSeason({ id: stored.id })
              .unwrap()
              .catch(ignoreNotFound);
            finishEditing('Season deleted');
          }}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}

function PackagesField({
  control,
}: {
  control: Control<SeasonValues>;
}): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'packageIds',
    rules: { required: 'Choose at least one package.' },
  });
  return (
    <Section title="Packages">
      <Text color="textSecondary">{`${formatCount(field.value.length, 'package')} chosen`}</Text>
      <FieldError message={fieldState.error?.message} />
      <PackageOptions
        role="checkbox"
        selectedIds={field.value}
        onPress={(id) => field.onChange(xor(field.value, [id]))}
      />
    </Section>
  );
}
