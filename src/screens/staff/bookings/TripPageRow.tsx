import { useState, type ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { TextButton } from '../../../components/controls/TextButton';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';
import { getLeadName } from '../../../components/operations/bookingLabels';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToast } from '../../../hooks/device/useToast';
import { useIdempotencyKey } from '../../../hooks/forms/useIdempotencyKey';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  useIssuePageLinkMutation,
  type Booking,
  type PageLink,
} from '../../../services/api/generatedApi';
import { MessageActions } from './MessageActions';

export function TripPageRow({ booking }: { booking: Booking }): ReactNode {
  const isOnline = useIsOnline();
  const { showFailure } = useToast();
  const [issuePageLink, { data: link, reset: clearLink }] =
    useIssuePageLinkMutation();
  const { submit, isSubmitting } = useSubmit(
    () => issuePageLink({ id: booking.id, pageLinkRequest: {} }).unwrap(),
    showFailure,
  );
  if (!booking.leadPhone) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="globe-outline"
          title="Send their trip page"
          subtitle={
            isSubmitting
              ? 'Preparing…'
              : 'Payment and trip pass, without the app'
          }
          disabled={!isOnline}
          onPress={submit}
        />
      </RowGroup>
      {link && (
        <TripPageSheet
          booking={booking}
          initialLink={link}
          onClose={clearLink}
        />
      )}
    </>
  );
}

interface TripPageSheetProps {
  booking: Booking;
  initialLink: PageLink;
  onClose: () => void;
}

function TripPageSheet({
  booking,
  initialLink,
  onClose,
}: TripPageSheetProps): ReactNode {
  const [link, setLink] = useState(initialLink);
  const [isConfirming, setIsConfirming] = useState(false);
  const [issuePageLink] = useIssuePageLinkMutation();
  const { getKey } = useIdempotencyKey();
  const message = `Hello ${getLeadName(booking)}, here is your page for ${booking.packageTitle} (${booking.code}), with your payments and trip pass: ${link.url}`;

  if (isConfirming) {
    return (
      <ConfirmSheet
        destructive
        title="Replace the link?"
        message={
          link.isClaimed
            ? 'The old link stops working, and the trip leaves the account that added it to the app.'
            : 'The old link stops working for everyone who has it.'
        }
        confirmLabel="Replace the link"
        onConfirm={async () =>
          setLink(
            await issuePageLink({
              id: booking.id,
              pageLinkRequest: { replace: true },
              'Idempotency-Key': getKey(link.url),
            }).unwrap(),
          )
        }
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet title="Send their trip page" onClose={onClose}>
      {link !== initialLink && (
        <Notice
          tone="success"
          message="This is the new link. The old one no longer works."
        />
      )}
      {link.isClaimed && (
        <Notice
          icon="phone-portrait-outline"
          message="This trip has been added to the app with this link."
        />
      )}
      <MessageActions phone={booking.leadPhone} message={message} />
      <TextButton
        label="Sent to the wrong person?"
        color="error"
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}
