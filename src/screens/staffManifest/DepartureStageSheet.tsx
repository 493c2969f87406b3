import { useState, type ReactNode } from 'react';
import { STATUS_LABELS } from '../../components/booking/bookingStatus';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { OptionRow } from '../../components/controls/OptionRow';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { Sheet } from '../../components/layout/Sheet';
import { useSubmit } from '../../hooks/useSubmit';
import {
  useChangeDepartureStageMutation,
  type Manifest,
  type StaffStage,
} from '../../services/api/generatedApi';
import { formatCount, joinDetails } from '../../utils/text';
import {
  DatedStage,
  EarlyStageSheet,
  isStageEarly,
} from '../../components/operations/EarlyStageSheet';
import { useToday } from '../../hooks/useServerTime';

const STAGES: StaffStage[] = ['confirmed', 'on_trip', 'completed'];

const ACTION_LABELS: Record<StaffStage, (bookingCount: number) => string> = {
  confirmed: (count) => `Confirm ${formatCount(count, 'booking')}`,
  on_trip: (count) => `Start ${formatCount(count, 'trip')}`,
  completed: (count) => `Complete ${formatCount(count, 'trip')}`,
};

function countReadyBookings({ bookings }: Manifest, stage: StaffStage): number {
  return bookings.filter(({ nextStage }) => nextStage === stage).length;
}

function describeMove(changedCount: number, stage: StaffStage): string {
  return `${formatCount(changedCount, 'booking')} moved to “${STATUS_LABELS[stage]}”`;
}

interface DepartureStageSheetProps {
  manifest: Manifest;
  onClose: () => void;
}

export function DepartureStageSheet({
  manifest,
  onClose,
}: DepartureStageSheetProps): ReactNode {
  const [changeStage, { data: result }] = useChangeDepartureStageMutation();
  const [status, setStatus] = useState(
    STAGES.find((stage) => countReadyBookings(manifest, stage) > 0) ??
      'confirmed',
  );
  const [earlyStage, setEarlyStage] = useState<DatedStage>();
  const today = useToday();
  const { departure } = manifest;

  function sendStageChange(): Promise<unknown> {
    return changeStage({
      id: departure.id,
      departureStageChange: { status },
    }).unwrap();
  }
  const { submit, isSubmitting, failure } = useSubmit(sendStageChange);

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

  if (earlyStage) {
    return (
      <EarlyStageSheet
        stage={earlyStage}
        dates={departure}
        subject={joinDetails(
          formatCount(countReadyBookings(manifest, earlyStage), 'booking'),
          departure.packageTitle,
        )}
        onConfirm={sendStageChange}
        onClose={() => setEarlyStage(undefined)}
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
        {STAGES.map((stage) => {
          const readyCount = countReadyBookings(manifest, stage);
          return (
            <OptionRow
              key={stage}
              title={STATUS_LABELS[stage]}
              subtitle={`${readyCount} of ${manifest.bookings.length} ready`}
              selected={stage === status}
              disabled={readyCount === 0 || isSubmitting}
              onPress={() => setStatus(stage)}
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
          isStageEarly(status, departure, today)
            ? setEarlyStage(status)
            : submit()
        }
      />
    </Sheet>
  );
}
