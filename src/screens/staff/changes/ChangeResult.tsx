import type { ReactNode } from 'react';
import { describeChangeOutcome } from '../../../../server/src/shared/changeMessages';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { getLeadName } from '../../../components/operations/bookingLabels';
import type { Booking } from '../../../services/api/generatedApi';
import { buildUnknownResultFailure } from '../../../services/api/requestFailure';
import { formatDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/text';
import { MessageActions } from '../bookings/MessageActions';
import type { ChangeAttempt } from './useSaveChange';

interface UnknownResultProps {
  isSubmitting: boolean;
  onRetry: () => void;
}

export function UnknownResult({
  isSubmitting,
  onRetry,
}: UnknownResultProps): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="Was it saved?"
      message={buildUnknownResultFailure().message}
      action={{
        label: 'Try again',
        needsNetwork: true,
        loading: isSubmitting,
        onPress: onRetry,
      }}
    />
  );
}

interface SavedResultProps {
  booking: Booking;
  attempt: ChangeAttempt;
}

/** For a customer without an account, who receives no push. */
export function SavedResult({
  booking,
  attempt: { change, preview },
}: SavedResultProps): ReactNode {
  const outcome = describeChangeOutcome(
    change.reason,
    preview,
    change.endDate && formatDate(change.endDate),
  );
  const leadName = getLeadName(booking);
  return (
    <ScrollBody>
      <Notice
        tone="success"
        icon="checkmark-circle"
        title="The change is saved"
        message={`${getFirstName(leadName)} doesn't have the app, so send this message.`}
      />
      <MessageActions
        phone={booking.leadPhone}
        message={`Hello ${leadName}, your booking for ${booking.packageTitle} (${booking.code}) has changed.\n${outcome}`}
      />
    </ScrollBody>
  );
}
