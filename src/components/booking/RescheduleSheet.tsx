import { useState, type ReactNode } from 'react';
import { useQuery } from '../../hooks/queries/useQuery';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import {
  api,
  useRescheduleBookingMutation,
  type RescheduleCandidate,
} from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { DepartureOption } from '../catalogue/DepartureOption';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { FailureNotice, Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { RowGroup } from '../layout/Card';
import { Column } from '../layout/Flex';
import { Sheet } from '../layout/Sheet';

interface RescheduleSheetProps {
  bookingId: string;
  onClose: () => void;
}

/** Moves a booking to another departure of its package, at the same price. */
export function RescheduleSheet({
  bookingId,
  onClose,
}: RescheduleSheetProps): ReactNode {
  const options = useQuery(api.endpoints.getRescheduleOptions, {
    id: bookingId,
  });
  const [rescheduleBooking] = useRescheduleBookingMutation();
  const { showSuccess } = useToast();
  const [targetId, setTargetId] = useState<string>();
  const target = options.data?.departures.find(({ id }) => id === targetId);
  const undoTarget = options.data?.departures.find(({ isUndo }) => isUndo);

  const { submit, isSubmitting, failure } = useSubmit(
    async ({ id: departureId, startDate }: RescheduleCandidate) => {
      await rescheduleBooking({
        id: bookingId,
        rescheduleRequest: { departureId },
      }).unwrap();
      showSuccess(`Moved to ${formatDate(startDate)}`);
      onClose();
    },
  );

  return (
    <Sheet title="Choose another date" onClose={onClose}>
      <FailureNotice failure={failure} />
      <QueryView inline query={options} skeletonHeights={[170]}>
        {({ departures, minimumFeePct }) =>
          departures.length === 0 ? (
            <Notice
              icon="calendar-outline"
              title="No other date has room"
              message="No open date of this trip has seats for the whole party. New dates appear here as they are added."
            />
          ) : (
            <>
              {!target && undoTarget && (
                <Button
                  label={`Undo the move: back to ${formatDate(undoTarget.startDate)}`}
                  variant="tonal"
                  icon="arrow-undo-outline"
                  onPress={() => setTargetId(undoTarget.id)}
                />
              )}
              <Text color="textSecondary">
                {describeTerms(minimumFeePct, target)}
              </Text>
              <RowGroup>
                {/* A whole season of dates would push the buttons off the screen. */}
                {(target ? [target] : departures).map((departure) => (
                  <DepartureOption
                    key={departure.id}
                    departure={departure}
                    selected={departure === target}
                    onPress={() => setTargetId(departure.id)}
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
      {target && (
        <Column gap={8}>
          <Button
            label={`Move to ${formatDate(target.startDate)}`}
            needsNetwork
            loading={isSubmitting}
            onPress={() => submit(target)}
          />
          <Button
            label="See other dates"
            variant="tonal"
            onPress={() => setTargetId(undefined)}
          />
        </Column>
      )}
    </Sheet>
  );
}

function describeTerms(
  minimumFeePct: number,
  target: RescheduleCandidate | undefined,
): string {
  if (target?.isUndo)
    return 'This undoes the last move. The booking gets back its earlier due date and cancellation fees.';
  return [
    'The price stays the same, and everything paid carries over.',
    target &&
      `Any balance is then due on ${formatDate(target.balanceDueDate)}.`,
    minimumFeePct > 0 &&
      `Cancelling after the move costs at least ${minimumFeePct}% of the total.`,
  ]
    .filter(Boolean)
    .join(' ');
}
