import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { useSubmit } from '../../hooks/useSubmit';
import { useToast } from '../../hooks/useToast';
import {
  useChangeBookingStageMutation,
  type Booking,
  type BookingStatus,
} from '../../services/api/generatedApi';

const NEXT_STAGES: Partial<
  Record<BookingStatus, { status: BookingStatus; label: string }>
> = {
  advance_paid: { status: 'confirmed', label: 'Confirm booking' },
  fully_paid: { status: 'confirmed', label: 'Confirm booking' },
  confirmed: { status: 'on_trip', label: 'Start trip' },
  on_trip: { status: 'completed', label: 'Complete trip' },
};

export function NextStageButton({ booking }: { booking: Booking }): ReactNode {
  const [changeStage] = useChangeBookingStageMutation();
  const { showFailure } = useToast();
  const { submit, isSubmitting } = useSubmit(
    (status: BookingStatus) =>
      changeStage({
        id: booking.id,
        stageChange: { status, expectedStatus: booking.status },
      }).unwrap(),
    showFailure,
  );

  const nextStage = NEXT_STAGES[booking.status];
  if (!nextStage) return null;
  return (
    <Button
      label={nextStage.label}
      compact
      needsNetwork
      loading={isSubmitting}
      onPress={() => submit(nextStage.status)}
    />
  );
}
