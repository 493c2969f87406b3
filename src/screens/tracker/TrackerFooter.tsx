import type { ReactNode } from 'react';
import { isClosed } from '../../components/booking/bookingStatus';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Flex';
import { useHasPassed } from '../../hooks/useServerTime';
import type { ScreenProps } from '../../navigation/routes';
import type { Booking } from '../../services/api/generatedApi';

interface TrackerFooterProps extends Pick<
  ScreenProps<'Tracker'>,
  'navigation'
> {
  booking: Booking;
  /** No payment is offered for a trip that cannot run on its dates. */
  needsClosureChoice: boolean;
}

export function TrackerFooter(props: TrackerFooterProps): ReactNode {
  const { booking, needsClosureChoice, navigation } = props;
  const hasMainAction =
    isClosed(booking) || (booking.duePaise > 0 && !needsClosureChoice);
  return (
    <Row gap={12} wrap>
      <Button
        label="Chat"
        variant="tonal"
        icon="chatbubble-ellipses-outline"
        grow={!hasMainAction}
        onPress={() => navigation.navigate('Chat', { bookingId: booking.id })}
      />
      {hasMainAction && <MainAction {...props} />}
    </Row>
  );
}

function MainAction({ booking, navigation }: TrackerFooterProps): ReactNode {
  const { id: bookingId, packageId } = booking;
  const isHold = booking.status === 'pending_payment';
  const hasHoldEnded = useHasPassed(isHold ? booking.holdExpiresAt : undefined);

  if (isClosed(booking) || hasHoldEnded) {
    return (
      <Button
        label="Book again"
        grow
        onPress={() => navigation.navigate('Package', { packageId })}
      />
    );
  }
  if (isHold && booking.hasSplit) {
    return (
      <Button
        label="View the split"
        grow
        needsNetwork
        onPress={() => navigation.navigate('Split', { bookingId })}
      />
    );
  }
  return (
    <Button
      label={isHold ? 'Pay advance' : 'Pay balance'}
      grow
      needsNetwork
      onPress={() => navigation.navigate('PaymentOptions', { bookingId })}
    />
  );
}
