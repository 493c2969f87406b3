import type { ReactNode } from 'react';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import { Button } from '../../components/controls/Button';
import { Notice, type NoticeProps } from '../../components/feedback/Notice';
import type { Booking } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

interface OwnHoldProps {
  hold: Booking;
  onOpenHold: (hold: Booking) => void;
}

function getNoticeProps({ travellers, startDate }: Booking): NoticeProps {
  return {
    tone: 'success',
    icon: 'checkmark-circle',
    title: `You're holding ${formatCount(travellers, 'seat')} on ${formatDate(startDate, 'EEE\u00a0d\u00a0MMM')}`,
    message: 'Pay the advance to secure the trip.',
  };
}

/** Precedes a second booking, which the traveller can still make. */
export function OwnHoldNotice({ hold, onOpenHold }: OwnHoldProps): ReactNode {
  return (
    <Notice
      {...getNoticeProps(hold)}
      action={{ label: 'Pay for those seats', onPress: () => onOpenHold(hold) }}
    />
  );
}

/** Replaces the form's action when the traveller already holds the requested seats. */
export function OwnHoldFooter({ hold, onOpenHold }: OwnHoldProps): ReactNode {
  return (
    <>
      <Notice {...getNoticeProps(hold)}>
        <HoldCountdown booking={hold} />
      </Notice>
      <Button
        label="Continue to payment"
        needsNetwork
        onPress={() => onOpenHold(hold)}
      />
    </>
  );
}
