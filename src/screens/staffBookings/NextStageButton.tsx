import { useState, type ReactNode } from 'react';
import { STATUS_LABELS } from '../../components/booking/bookingStatus';
import { Button } from '../../components/controls/Button';
import {
  describeParty,
  STAGE_ACTION_LABELS,
} from '../../components/operations/bookingLabels';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useToday } from '../../hooks/useServerTime';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import {
  BookingStatus,
  StageChange,
  useChangeBookingStageMutation,
  type Booking,
  type StaffStage,
} from '../../services/api/generatedApi';
import {
  DatedStage,
  isStageEarly,
  EarlyStageSheet,
} from '../../components/operations/EarlyStageSheet';
import { joinDetails } from '../../utils/text';

const SHORT_ACTION_LABELS: Record<StaffStage, string> = {
  confirmed: 'Confirm',
  on_trip: 'Start trip',
  completed: 'Complete',
};

export function NextStageButton({ booking }: { booking: Booking }): ReactNode {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const [changeStage] = useChangeBookingStageMutation();
  const { showSuccess, showFailure } = useToast();
  // A copy, so that a live update cannot change which stage the open sheet confirms.
  const [earlyChange, setEarlyChange] = useState<{
    status: DatedStage;
    expectedStatus: BookingStatus;
  }>();

  async function sendStageChange(stageChange: StageChange): Promise<void> {
    await changeStage({ id: booking.id, stageChange }).unwrap();
    showSuccess(
      `${describeParty(booking)}: ${STATUS_LABELS[stageChange.status].toLowerCase()}`,
    );
  }
  const { submit, isSubmitting } = useSubmit(sendStageChange, showFailure);

  const { nextStage, status: expectedStatus } = booking;
  if (!nextStage) return null;
  const isEarly = isStageEarly(nextStage, booking, today);
  return (
    <>
      <Button
        label={
          (isNarrow ? SHORT_ACTION_LABELS : STAGE_ACTION_LABELS)[nextStage]
        }
        accessibilityLabel={STAGE_ACTION_LABELS[nextStage]}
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
        <EarlyStageSheet
          stage={earlyChange.status}
          dates={booking}
          subject={joinDetails(describeParty(booking), booking.packageTitle)}
          onConfirm={() => sendStageChange(earlyChange)}
          onClose={() => setEarlyChange(undefined)}
        />
      )}
    </>
  );
}
