import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { PackageField } from '../../../components/editor/PackageField';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import {
  DEFAULT_ENQUIRY_PARTY,
  EnquiryPartyPicker,
  type EnquiryParty,
} from '../../../components/enquiries/EnquiryPartyPicker';
import { OptionalDateField } from '../../../components/enquiries/OptionalDateField';
import {
  mobilePhoneField,
  nameField,
} from '../../../components/forms/fieldPresets';
import { FormTextField } from '../../../components/forms/FormTextField';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Section } from '../../../components/layout/Section';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { skipToken } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useCreateStaffEnquiryMutation,
  useEditEnquiryMutation,
  type Enquiry,
  type EnquiryInput,
} from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { FollowUpField } from './FollowUpField';
import { notesField } from './NotesSheet';

interface EnquiryValues extends Pick<
  Enquiry,
  'name' | 'phone' | 'packageId' | 'startDate' | 'notes' | 'followUpDate'
> {
  party: EnquiryParty | null;
}

function toValues(stored: Enquiry | undefined): EnquiryValues {
  return {
    name: stored?.name ?? '',
    phone: formatPhone(stored?.phone ?? ''),
    packageId: stored?.packageId ?? null,
    startDate: stored?.startDate ?? null,
    party: stored?.travellers
      ? { travellers: stored.travellers, children: stored.children }
      : null,
    notes: stored?.notes ?? '',
    followUpDate: stored?.followUpDate ?? null,
  };
}

function toInput({ party, ...values }: EnquiryValues): EnquiryInput {
  return {
    ...values,
    travellers: party?.travellers ?? null,
    children: party?.children ?? [],
  };
}

export function EnquiryEditorScreen({
  navigation,
  route,
}: ScreenProps<'EnquiryEditor'>): ReactNode {
  const enquiryId = route.params?.enquiryId;
  const query = useEditorQuery(
    api.endpoints.getEnquiry,
    enquiryId ? { id: enquiryId } : skipToken,
  );
  if (!enquiryId) return <EnquiryEditor navigation={navigation} />;
  return (
    <QueryScreen
      query={query}
      title="Edit enquiry"
      onBack={navigation.goBack}
      skeletonHeights={[76, 76, 76, 76]}
    >
      {(stored) => <EnquiryEditor navigation={navigation} stored={stored} />}
    </QueryScreen>
  );
}

interface EnquiryEditorProps extends Pick<
  ScreenProps<'EnquiryEditor'>,
  'navigation'
> {
  stored?: Enquiry;
}

function EnquiryEditor({ navigation, stored }: EnquiryEditorProps): ReactNode {
  const defaultValues = toValues(stored);
  const form = useForm({ defaultValues });
  const { control } = form;
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const [createEnquiry] = useCreateStaffEnquiryMutation();
  const [editEnquiry] = useEditEnquiryMutation();
  const saveRecord = useSaveRecord({
    record: stored,
    initialInput: toInput(defaultValues),
    sendCreate: (enquiryInput, key) =>
      createEnquiry({ enquiryInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (enquiryChanges, id) =>
      editEnquiry({ id, enquiryChanges }).unwrap(),
  });
  const submission = useFormSubmit(form, async (values) => {
    const { id } = await saveRecord(toInput(values));
    if (stored) finishEditing('Enquiry saved');
    else navigation.replace('StaffEnquiry', { enquiryId: id });
  });

  return (
    <EditorScreen
      header={
        <Header
          title={stored ? 'Edit enquiry' : 'New enquiry'}
          subtitle={stored ? undefined : 'A name and a number are enough'}
          onBack={navigation.goBack}
        />
      }
      submitLabel="Save enquiry"
      submission={submission}
    >
      <FormTextField
        {...nameField}
        control={control}
        name="name"
        label="Name"
      />
      <FormTextField
        {...mobilePhoneField}
        control={control}
        name="phone"
        label="Mobile number"
      />
      <Section title="The trip">
        <Controller
          control={control}
          name="packageId"
          render={({ field, fieldState }) => (
            <PackageField
              isOptional
              packageId={field.value}
              offSaleMessage="This package is off sale."
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="startDate"
          render={({ field, fieldState }) => (
            <OptionalDateField
              label="Start date"
              placeholder="Not decided yet"
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="party"
          render={({ field }) => (
            <>
              <RowGroup>
                <SwitchRow
                  icon="people-outline"
                  title="They know who travels"
                  value={field.value !== null}
                  onChange={(isKnown) =>
                    field.onChange(isKnown ? DEFAULT_ENQUIRY_PARTY : null)
                  }
                />
              </RowGroup>
              {field.value && (
                <EnquiryPartyPicker
                  party={field.value}
                  onChange={field.onChange}
                />
              )}
            </>
          )}
        />
      </Section>
      {!stored && (
        <Section title="Follow-up">
          <FormTextField {...notesField} control={control} name="notes" />
          <Controller
            control={control}
            name="followUpDate"
            render={({ field }) => (
              <FollowUpField value={field.value} onChange={field.onChange} />
            )}
          />
        </Section>
      )}
      {discardSheet}
    </EditorScreen>
  );
}
