import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { TextButton } from '../../../components/controls/TextButton';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { Column, Row } from '../../../components/layout/Flex';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useToast } from '../../../hooks/device/useToast';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useIsManager } from '../../../hooks/session/useSession';
import type {
  Reservation,
  TripReservations,
} from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { CostFields, ScheduleFields } from './ReservationFields';
import {
  describeOverlaps,
  describeOutdated,
  describeReservation,
  getSupplierName,
} from './reservationText';
import {
  matchDraftToTrip,
  toReservationValues,
  type ReservationDraft,
} from './reservationValues';
import { useReservationActions } from './useReservationActions';
import { useSaveReservation } from './useSaveReservation';

interface ReservationFormProps {
  trip: TripReservations;
  draft: ReservationDraft;
  onChangeSupplier: () => void;
  onCancelReservation: () => void;
  onSaved: () => void;
}

export function ReservationForm({
  trip,
  draft,
  onChangeSupplier,
  onCancelReservation,
  onSaved,
}: ReservationFormProps): ReactNode {
  const { kind, stored, replaced } = draft;
  const { showSuccess } = useToast();
  const showsCost = useIsManager() && stored?.cost !== undefined;
  const form = useForm({
    defaultValues: toReservationValues(matchDraftToTrip(draft), trip),
  });
  const saveReservation = useSaveReservation(trip, draft);
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await saveReservation(values);
      showSuccess('Reservation saved');
      onSaved();
    },
  );
  const isLive = stored?.status !== 'cancelled';
  const isReview = Boolean(stored?.outdatedReasons.length) && !trip.isCancelled;

  return (
    <>
      <SupplierContact
        trip={trip}
        draft={draft}
        canSend={!form.formState.isDirty}
      />
      {stored && <ReservationNotices trip={trip} reservation={stored} />}
      {replaced && (
        <Notice
          tone="warning"
          message={`Saving cancels ${getSupplierName(replaced)}. Remember to tell them.`}
        />
      )}
      {!trip.isCancelled && (
        <ScheduleFields control={form.control} kind={kind} />
      )}
      {showsCost && <CostFields control={form.control} />}
      <FailureNotice failure={failure} />
      {(showsCost || !trip.isCancelled) && (
        <Button
          needsNetwork
          label={isReview ? 'Save as checked' : 'Save reservation'}
          loading={isSubmitting}
          onPress={submit}
        />
      )}
      {isLive && (
        <Row wrap gap={20} justify="space-evenly">
          {!trip.isCancelled && (
            <TextButton
              label={kind === 'stay' ? 'Change hotel' : 'Change driver'}
              onPress={onChangeSupplier}
            />
          )}
          {stored && (
            <TextButton
              color="error"
              label="Cancel reservation"
              onPress={onCancelReservation}
            />
          )}
        </Row>
      )}
    </>
  );
}

function SupplierContact({
  trip,
  draft: { hotel, driver, stored },
  canSend,
}: Pick<ReservationFormProps, 'trip' | 'draft'> & {
  /** The message has the stored values, so it waits until the form's are saved. */
  canSend: boolean;
}): ReactNode {
  const { callPhone } = useExternalLinks();
  const { sendMessage } = useReservationActions(trip);
  const phone = hotel?.phone ?? driver?.phone;
  if (!hotel && !driver) return null;
  return (
    <Row>
      <Column grow>
        {hotel && <Text color="textSecondary">{hotel.location}</Text>}
        {phone && <Text color="textSecondary">{formatPhone(phone)}</Text>}
      </Column>
      {phone && (
        <IconButton icon="call" label="Call" onPress={() => callPhone(phone)} />
      )}
      {canSend && stored?.outdatedReasons.length === 0 && (
        <IconButton
          icon="share-outline"
          label="Send the message"
          onPress={() => sendMessage(stored)}
        />
      )}
    </Row>
  );
}

function ReservationNotices({
  trip,
  reservation,
}: {
  trip: TripReservations;
  reservation: Reservation;
}): ReactNode {
  const advice = trip.isCancelled
    ? 'Cancel it, and tell them.'
    : 'Check the details below with them, then save or cancel it.';
  return (
    <>
      {reservation.outdatedReasons.length > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={describeOutdated(reservation)}
          message={`Reserved for ${describeReservation(reservation)}. ${advice}`}
        />
      )}
      {reservation.overlaps.length > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={describeOverlaps(reservation)}
        />
      )}
      {reservation.status === 'cancelled' && (
        <Notice
          message={
            trip.isCancelled
              ? 'This reservation is cancelled.'
              : 'This reservation is cancelled. Choose a status to restore it.'
          }
        />
      )}
    </>
  );
}
