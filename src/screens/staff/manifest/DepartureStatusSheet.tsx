import { useState, type ReactNode } from 'react';
import { STATUS_LABELS } from '../../../components/booking/bookingStatus';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { Sheet } from '../../../components/layout/Sheet';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  useChangeDepartureStatusMutation,
  type Manifest,
  type StaffStatus,
} from '../../../services/api/generatedApi';
import { formatCount, joinDetails } from '../../../utils/text';
import {
  DatedStatus,
  EarlyStatusSheet,
  isStatusEarly,
} from '../../../components/operations/EarlyStatusSheet';
import { useToday } from '../../../hooks/device/useServerTime';

const TIMELINE_STATUSES: StaffStatus[] = ['confirmed', 'on_trip', 'completed'];

const ACTION_LABELS: Record<StaffStatus, (bookingCount: number) => string> = {
  confirmed: (count) => `Confirm ${formatCount(count, 'booking')}`,
  on_trip: (count) => `Start ${formatCount(count, 'trip')}`,
  completed: (count) => `Complete ${formatCount(count, 'trip')}`,
};

function countReadyBookings(
  { bookings }: Manifest,
  status: StaffStatus,
): number {
  return bookings.filter(({ nextStage }) => nextStage === status).length;
}

function describeMove(changedCount: number, status: StaffStatus): string {
  return `${formatCount(changedCount, 'booking')} moved to “${STATUS_LABELS[status]}”`;
}

interface DepartureStatusSheetProps {
  manifest: Manifest;
  onClose: () => void;
}

export function DepartureStatusSheet({
  manifest,
  onClose,
}: DepartureStatusSheetProps): ReactNode {
  const [changeStatus, { data: result }] = useChangeDepartureStatusMutation();
  const [status, setStatus] = useState(
    TIMELINE_STATUSES.find(
      (option) => countReadyBookings(manifest, option) > 0,
    ) ?? 'confirmed',
  );
  const [earlyStatus, setEarlyStatus] = useState<DatedStatus>();
  const today = useToday();
  const { departure } = manifest;

  function sendStatusChange(): Promise<unknown> {
    return changeStatus({
      id: departure.id,
      departureStatusChange: { status },
    }).unwrap();
  }
  const { submit, isSubmitting, failure } = useSubmit(sendStatusChange);

  if (result) {
    return (
      <Sheet title="Stage changed" onClose={onClose}>
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={describeMove(result.changedCount, status)}
        />
        {result.skipped.length > 0 && (
          <Section title={`${result.skipped.length} skipped`}>
            <RowGroup>
              {result.skipped.map(({ bookingId, leadName, code, reason }) => (
                <ListRow
                  key={bookingId}
                  title={joinDetails(leadName, code)}
                  subtitle={reason}
                  subtitleColor="warning"
                />
              ))}
            </RowGroup>
          </Section>
        )}
        <Button label="Done" onPress={onClose} />
      </Sheet>
    );
  }

  if (earlyStatus) {
    return (
      <EarlyStatusSheet
        status={earlyStatus}
        dates={departure}
        subject={joinDetails(
          formatCount(countReadyBookings(manifest, earlyStatus), 'booking'),
          departure.packageTitle,
        )}
        onConfirm={sendStatusChange}
        onClose={() => setEarlyStatus(undefined)}
      />
    );
  }

  return (
    <Sheet title="Change stage for all" onClose={onClose}>
      <Text color="textSecondary">
        A booking moves one stage at a time. Any that are not ready are skipped,
        and you see which.
      </Text>
      <RowGroup>
        {TIMELINE_STATUSES.map((option) => {
          const readyCount = countReadyBookings(manifest, option);
          return (
            <OptionRow
              key={option}
              title={STATUS_LABELS[option]}
              subtitle={`${readyCount} of ${manifest.bookings.length} ready`}
              selected={option === status}
              disabled={readyCount === 0 || isSubmitting}
              onPress={() => setStatus(option)}
            />
          );
        })}
      </RowGroup>
      <FailureNotice failure={failure} />
      <Button
        label={ACTION_LABELS[status](countReadyBookings(manifest, status))}
        needsNetwork
        loading={isSubmitting}
        onPress={() =>
          isStatusEarly(status, departure, today)
            ? setEarlyStatus(status)
            : submit()
        }
      />
    </Sheet>
  );
}
