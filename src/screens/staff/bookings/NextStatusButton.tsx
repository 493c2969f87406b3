import { useState, type ReactNode } from 'react';
import { STATUS_LABELS } from '../../../components/booking/bookingStatus';
import { Button } from '../../../components/controls/Button';
import {
  describeParty,
  STATUS_ACTION_LABELS,
} from '../../../components/operations/bookingLabels';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';
import { useToday } from '../../../hooks/device/useServerTime';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  BookingStatus,
  StatusChangeRequest,
  useChangeBookingStatusMutation,
  type Booking,
  type StaffStatus,
} from '../../../services/api/generatedApi';
import {
  DatedStatus,
  isStatusEarly,
  EarlyStatusSheet,
} from '../../../components/operations/EarlyStatusSheet';
import { joinDetails } from '../../../utils/text';

const SHORT_ACTION_LABELS: Record<StaffStatus, string> = {
  confirmed: 'Confirm',
  on_trip: 'Start trip',
  completed: 'Complete',
};

interface NextStatusButtonProps {
  booking: Pick<
    Booking,
    | 'id'
    | 'status'
    | 'nextStage'
    | 'startDate'
    | 'endDate'
    | 'packageTitle'
    | 'travellers'
    | 'travellerNames'
  >;
}

export function NextStatusButton({
  booking,
}: NextStatusButtonProps): ReactNode {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const [changeStatus] = useChangeBookingStatusMutation();
  const { showSuccess, showFailure } = useToast();
  // A copy, so that a live update cannot change which status the open sheet confirms.
  const [earlyChange, setEarlyChange] = useState<{
    status: DatedStatus;
    expectedStatus: BookingStatus;
  }>();

  async function sendStatusChange(
    statusChangeRequest: StatusChangeRequest,
  ): Promise<void> {
    await changeStatus({ id: booking.id, statusChangeRequest }).unwrap();
    showSuccess(
      `${describeParty(booking)}: ${STATUS_LABELS[statusChangeRequest.status].toLowerCase()}`,
    );
  }
  const { submit, isSubmitting } = useSubmit(sendStatusChange, showFailure);

  const { nextStage, status: expectedStatus } = booking;
  if (!nextStage) return null;
  const isEarly = isStatusEarly(nextStage, booking, today);
  return (
    <>
      <Button
        label={
          (isNarrow ? SHORT_ACTION_LABELS : STATUS_ACTION_LABELS)[nextStage]
        }
        accessibilityLabel={STATUS_ACTION_LABELS[nextStage]}
        variant={isEarly ? 'tonal' : 'primary'}
        compact
        grow
        needsNetwork
        loading={isSubmitting}
        onPress={() =>
          isEarly
            ? setEarlyChange({ status: nextStage, expectedStatus })
            : submit({ status: nextStage, expectedStatus })
        }
      />
      {earlyChange && (
        <EarlyStatusSheet
          status={earlyChange.status}
          dates={booking}
          subject={joinDetails(describeParty(booking), booking.packageTitle)}
          onConfirm={() => sendStatusChange(earlyChange)}
          onClose={() => setEarlyChange(undefined)}
        />
      )}
    </>
  );
}
