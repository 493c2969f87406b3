import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import {
  getLeadName,
  describeParty,
} from '../../../components/operations/bookingLabels';
import { useToast } from '../../../hooks/device/useToast';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useBookingQuery } from '../../../hooks/queries/useBookingQuery';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import {
  combineQueries,
  skipToken,
  useQuery,
} from '../../../hooks/queries/useQuery';
import { useLatestData } from '../../../hooks/queries/useLatestData';
import { useIsManager } from '../../../hooks/session/useSession';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  type Booking,
  type ChangeOptions,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { getFirstName, isBlank, joinDetails } from '../../../utils/text';
import {
  buildDraft,
  hasEdits,
  hasTripEdits,
  toChangeRequest,
  toPriceRequest,
} from './changeDraft';
import { SavedResult, UnknownResult } from './ChangeResult';
import { DraftEditor } from './DraftEditor';
import { PreviewCard } from './PreviewCard';
import { useSaveChange } from './useSaveChange';

const TITLE = 'Change booking';

export function ChangeBookingScreen(
  props: ScreenProps<'ChangeBooking'>,
): ReactNode {
  const { bookingId } = props.route.params;
  const query = combineQueries(
    useBookingQuery(bookingId),
    useEditorQuery(api.endpoints.getChangeOptions, { id: bookingId }),
  );
  return (
    <QueryScreen
      query={query}
      title={TITLE}
      onBack={props.navigation.goBack}
      skeletonHeights={[180, 44, 140]}
    >
      {([booking, options]) => (
        <ChangeForm {...props} booking={booking} options={options} />
      )}
    </QueryScreen>
  );
}

interface ChangeFormProps extends ScreenProps<'ChangeBooking'> {
  booking: Booking;
  options: ChangeOptions;
}

function ChangeForm({
  navigation,
  route,
  booking,
  options,
}: ChangeFormProps): ReactNode {
  const isManager = useIsManager();
  const { showSuccess } = useToast();
  const [draft, setDraft] = useState(() => buildDraft(options));
  const [openedTotalPaise] = useState(booking.totalPaise);
  const form = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const { attempt, saveChange } = useSaveChange(booking.id);
  const { discardSheet, leaveScreen } = useLeaveGuard({
    hasUnsavedChanges: !attempt && (hasEdits(draft) || !isBlank(reason)),
  });

  const reloadDraft = (): void =>
    setDraft(buildDraft(options, draft.adjustments));
  const isStale = !attempt && options.version !== draft.base.version;
  if (isStale && !hasTripEdits(draft)) reloadDraft();

  const liveQuery = useQuery(
    api.endpoints.previewChange,
    hasEdits(draft) && !attempt && !isStale
      ? { id: booking.id, ...toPriceRequest(draft) }
      : skipToken,
  );
  const previewQuery = attempt
    ? { ...liveQuery, data: attempt.preview, failure: undefined }
    : liveQuery;
  const preview = previewQuery.failure ? undefined : previewQuery.data;
  // The waiver's switch stays mounted while the next preview loads.
  const feePreview = useLatestData(preview);
  const hasFewerTravellers = draft.travellers.length < draft.base.party.length;
  const firstName = getFirstName(getLeadName(booking));

  const { submit, isSubmitting, failure } = useFormSubmit(form, async () => {
    if (!preview) return;
    await saveChange(
      attempt?.change ?? toChangeRequest(draft, reason, preview),
      preview,
    );
    if (!booking.userId) return;
    showSuccess(`Saved, and ${firstName} has been told`);
    leaveScreen();
  });

  const header = (
    <Header
      title={TITLE}
      subtitle={joinDetails(describeParty(booking), booking.code)}
      onBack={navigation.goBack}
    />
  );
  if (attempt?.state === 'unknown') {
    return (
      <Screen header={header}>
        <UnknownResult isSubmitting={isSubmitting} onRetry={submit} />
      </Screen>
    );
  }
  if (attempt?.state === 'saved' && !booking.userId) {
    return (
      <Screen
        header={header}
        footer={<Button label="Done" variant="tonal" onPress={leaveScreen} />}
      >
        <SavedResult booking={booking} attempt={attempt} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isStale && <FailureNotice failure={failure} />}
          <Button
            needsNetwork
            label={`Save and tell ${firstName}`}
            disabled={!preview}
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollBody>
        <DraftEditor
          draft={draft}
          initialSheet={route.params.sheet}
          onChange={setDraft}
        />
        <Section title="What changes">
          {!attempt && booking.totalPaise !== openedTotalPaise && (
            <Notice
              tone="warning"
              message={`The total went from ${formatRupees(openedTotalPaise)} to ${formatRupees(booking.totalPaise)} while this was open. Check that your change isn't already on the statement.`}
            />
          )}
          {isStale ? (
            <Notice
              tone="warning"
              title="Someone else has changed this booking"
              message="Its travellers, stay or days are no longer the ones that you edited. Your charges, credits and reason are kept."
              action={{ label: 'Start from the latest', onPress: reloadDraft }}
            />
          ) : (
            <PreviewCard
              draft={draft}
              booking={booking}
              firstName={firstName}
              query={previewQuery}
              onChange={setDraft}
            />
          )}
          {isManager &&
            hasFewerTravellers &&
            feePreview &&
            feePreview.feePaise > 0 && (
              <RowGroup>
                <SwitchRow
                  title="Waive the cancellation fee"
                  subtitle={`${formatRupees(feePreview.feePaise)}, which is ${feePreview.feePercent}% of what the smaller party saves`}
                  value={draft.waiveFee}
                  onChange={(waiveFee) => setDraft({ ...draft, waiveFee })}
                />
              </RowGroup>
            )}
        </Section>
        <FormTextField
          control={form.control}
          name="reason"
          label={`Reason, which ${firstName} will see`}
          placeholder="Agreed by phone"
          maxLength={200}
          rules={{
            validate: (text) =>
              !isBlank(text) || 'Say why the booking changes.',
          }}
        />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
