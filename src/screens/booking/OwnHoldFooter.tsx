import type { ReactNode } from 'react';
import { HoldCountdown } from '../../components/booking/HoldCountdown';
import type { TripDate } from '../../components/booking/tripDate';
import { Button } from '../../components/controls/Button';
import { Notice, type NoticeProps } from '../../components/feedback/Notice';
import { t } from '../../i18n/i18n';
import type { Booking } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';

interface OwnHoldProps {
  hold: Booking;
  onOpenHold: (hold: Booking) => void;
}

/** A hold on a private date has an unlisted departure, so only its date can match. */
export function isHoldOnDate(
  hold: Booking,
  tripDate: TripDate | undefined,
): boolean {
  if (tripDate?.departureId) return hold.departureId === tripDate.departureId;
  return hold.startDate === tripDate?.startDate;
}

function getNoticeProps({ travellers, startDate }: Booking): NoticeProps {
  return {
    tone: 'success',
    icon: 'checkmark-circle',
    title: t('bookingForm.holding', {
      count: travellers,
      date: formatDate(startDate, 'EEE\u00a0d\u00a0MMM'),
    }),
    message: t('bookingForm.payToSecure'),
  };
}

/** A notice above the form, which can still make a second booking. */
export function OwnHoldNotice({ hold, onOpenHold }: OwnHoldProps): ReactNode {
  return (
    <Notice
      {...getNoticeProps(hold)}
      action={{
        label: t('bookingForm.payForHold'),
        onPress: () => onOpenHold(hold),
      }}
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
        label={t('bookingForm.continueToPayment')}
        needsNetwork
        onPress={() => onOpenHold(hold)}
      />
    </>
  );
}
