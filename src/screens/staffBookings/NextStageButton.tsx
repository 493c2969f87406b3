import type { ReactNode } from 'react';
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
  useChangeBookingStageMutation,
  type Booking,
  type StaffStage,
} from '../../services/api/generatedApi';
import type { CalendarDate } from '../../utils/dates';

const SHORT_ACTION_LABELS: Record<StaffStage, string> = {
  confirmed: 'Confirm',
  on_trip: 'Start trip',
  completed: 'Complete',
};

/** Staff can move a stage on any date, but before its date the button is quieter. */
function isNextStageEarly(
  { nextStage, startDate, endDate }: Booking,
  today: CalendarDate,
): boolean {
  if (nextStage === 'on_trip') return today < startDate;
  return nextStage === 'completed' && today < endDate;
}

export function NextStageButton({ booking }: { booking: Booking }): ReactNode {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const [changeStage] = useChangeBookingStageMutation();
  const { showSuccess, showFailure } = useToast();
  const { submit, isSubmitting } = useSubmit(async (status: StaffStage) => {
    await changeStage({
      id: booking.id,
      stageChange: { status, expectedStatus: booking.status },
    }).unwrap();
    showSuccess(
      `${describeParty(booking)}: ${STATUS_LABELS[status].toLowerCase()}`,
    );
  }, showFailure);

  const { nextStage } = booking;
  if (!nextStage) return null;
  return (
    <Button
      label={(isNarrow ? SHORT_ACTION_LABELS : STAGE_ACTION_LABELS)[nextStage]}
      accessibilityLabel={STAGE_ACTION_LABELS[nextStage]}
      variant={isNextStageEarly(booking, today) ? 'tonal' : 'primary'}
      compact
      grow
      needsNetwork
      loading={isSubmitting}
      onPress={() => submit(nextStage)}
    />
  );
}
