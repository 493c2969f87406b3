import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { skipToken } from '../../../hooks/queries/useQuery';
import { useToday } from '../../../hooks/device/useServerTime';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useCreateDealMutation,
  useEditDealMutation,
  useEndDealMutation,
  type FlashDeal,
} from '../../../services/api/generatedApi';
import { useAppSelector } from '../../../store/store';
import { formatRupees } from '../../../utils/money';
import { DestructiveButton } from '../../../components/editor/DestructiveButton';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { createIntegerField } from '../../../components/editor/integerField';
import { PackageField } from '../../../components/editor/PackageField';
import { useEditorExit } from '../../../components/editor/useEditorExit';
import { DealPeriodFields } from './DealPeriodFields';
import {
  buildNewDealValues,
  buildStoredDealValues,
  toDealInput,
} from './dealValues';
import { OtherDeals } from './OtherDeals';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';
import { ignoreNotFound } from '../../../services/api/requestFailure';

const discountField = createIntegerField({
  min: 1,
  max: 90,
  message: 'Enter a discount from 1% to 90%.',
});

const END_PROMPT = {
  label: 'End deal',
  question: 'End this deal now?',
  consequence:
    'The price goes back at once. Bookings made during the deal keep their discount.',
};
const CANCEL_PROMPT = {
  label: 'Cancel deal',
  question: 'Cancel this deal?',
  consequence: "It hasn't started, so travellers will never see it.",
};

export function DealEditorScreen(props: ScreenProps<'DealEditor'>): ReactNode {
  const { dealId } = props.route.params;
  const query = useEditorQuery(
    api.endpoints.getDeal,
    dealId ? { id: dealId } : skipToken,
  );
  if (!dealId) return <DealForm {...props} />;
  return (
    <QueryScreen
      query={query}
      title="Edit deal"
      onBack={props.navigation.goBack}
      skeletonHeights={[76, 76, 90, 200]}
    >
      {(stored) => <DealForm {...props} stored={stored} />}
    </QueryScreen>
  );
}

function DealForm({
  navigation,
  route,
  stored,
}: ScreenProps<'DealEditor'> & { stored?: FlashDeal }): ReactNode {
  const today = useToday();
  const clockOffsetMs = useAppSelector((state) => state.serverClock.offsetMs);
  // `saved` follows a colleague's edits, which must not count as changes to the form.
  const [openedDeal] = useState(stored);
  const defaultValues = openedDeal
    ? buildStoredDealValues(openedDeal)
    : buildNewDealValues(route.params, today);
  const form = useForm({ defaultValues });
  const {
    field: { value: packageId, onChange: setPackageId },
    fieldState: packageState,
  } = useController({
    control: form.control,
    name: 'packageId',
    rules: { required: 'Choose a package.' },
  });
  const { discardSheet, finishEditing } = useEditorExit(form.formState.isDirty);
  const [createDeal] = useCreateDealMutation();
  const [editDeal] = useEditDealMutation();
  const [endDeal] = useEndDealMutation();
  const saveDeal = useSaveRecord({
    record: stored,
    initialInput: toDealInput(defaultValues, 0, openedDeal),
    sendCreate: (dealInput, key) =>
      createDeal({ dealInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (dealChanges, id) => editDeal({ id, dealChanges }).unwrap(),
  });

  // An error about the period concerns four fields, so it stays beside the button.
  const submission = useFormSubmit(form, async (values) => {
    const { dealPricePerPersonPaise, isPackageActive } = await saveDeal(
      toDealInput(values, Date.now() + clockOffsetMs, openedDeal),
    );
    finishEditing(
      isPackageActive
        ? `Deal saved at ${formatRupees(dealPricePerPersonPaise)} a person`
        : "Deal saved. Travellers can't see it while the package is off sale.",
    );
  });

  const isScheduled = stored?.status === 'scheduled';
  return (
    <EditorScreen
      header={
        <Header
          title={stored ? 'Edit deal' : 'New deal'}
          onBack={navigation.goBack}
        />
      }
      submitLabel="Save deal"
      submission={submission}
    >
      <PackageField
        packageId={packageId}
        error={packageState.error?.message}
        offSaleMessage="Travellers won't see the deal until you put the package on sale."
        onChange={setPackageId}
      />
      <FormTextField
        {...discountField}
        control={form.control}
        name="discountPct"
        label="Discount, in percent"
        placeholder="1 to 90"
      />
      <DealPeriodFields form={form} stored={stored} />
      {stored && stored.status !== 'ended' && (
        <DestructiveButton
          {...(isScheduled ? CANCEL_PROMPT : END_PROMPT)}
          onConfirm={async () => {
            await endDeal({ id: stored.id }).unwrap().catch(ignoreNotFound);
            finishEditing(isScheduled ? 'Deal cancelled' : 'Deal ended');
          }}
        />
      )}
      {packageId !== null && (
        <OtherDeals
          form={form}
          packageId={packageId}
          stored={stored}
          onOpen={(dealId) => navigation.push('DealEditor', { dealId })}
        />
      )}
      {discardSheet}
    </EditorScreen>
  );
}
