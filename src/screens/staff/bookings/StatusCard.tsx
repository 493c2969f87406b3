import { useState, type ReactNode } from 'react';
import {
  isClosed,
  STATUS_LABELS,
} from '../../../components/booking/bookingStatus';
import { IconCircle } from '../../../components/content/IconCircle';
import { ListRow } from '../../../components/controls/ListRow';
import { TextButton } from '../../../components/controls/TextButton';
import { RowGroup } from '../../../components/layout/Card';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import type {
  Booking,
  BookingActivity,
} from '../../../services/api/generatedApi';
import { formatInstant } from '../../../utils/dates';
import { UndoStatusSheet } from './UndoStatusSheet';

function describeStatus(booking: Booking): string | undefined {
  if (booking.status !== 'pending_payment') {
    const changedAt = booking.stageHistory.at(-1)?.at;
    return changedAt && formatInstant(changedAt);
  }
  if (booking.holdExpiresAt)
    return `Until ${formatInstant(booking.holdExpiresAt)}`;
  return booking.paidPaise > 0
    ? 'Part of the advance is paid, so the hold does not end'
    : 'A payment was voided, so the hold does not end';
}

interface StatusCardProps {
  booking: Booking;
  undo: BookingActivity['undo'] | undefined;
}

export function StatusCard({ booking, undo }: StatusCardProps): ReactNode {
  const isOnline = useIsOnline();
  // A copy, so that a live update cannot change which status the open sheet undoes.
  const [pendingUndo, setPendingUndo] = useState<BookingActivity['undo']>(null);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<StatusIcon booking={booking} />}
          title={STATUS_LABELS[booking.status]}
          subtitle={describeStatus(booking)}
          trailing={
            undo && (
              <TextButton
                label="Undo"
                icon="arrow-undo-outline"
                disabled={!isOnline}
                onPress={() => setPendingUndo(undo)}
              />
            )
          }
        />
      </RowGroup>
      {pendingUndo && (
        <UndoStatusSheet
          bookingId={booking.id}
          undo={pendingUndo}
          onClose={() => setPendingUndo(null)}
        />
      )}
    </>
  );
}

function StatusIcon({ booking }: { booking: Booking }): ReactNode {
  if (isClosed(booking)) return <IconCircle icon="close" tone="error" />;
  if (booking.status === 'pending_payment')
    return <IconCircle icon="time-outline" tone="warning" />;
  return <IconCircle icon="checkmark" />;
}
