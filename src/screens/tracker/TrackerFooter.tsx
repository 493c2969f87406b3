import type { ReactNode } from 'react';
import {
  getOpenHoldEnd,
  isClosed,
} from '../../components/booking/bookingStatus';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/layout/Flex';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { useHasPassed } from '../../hooks/device/useServerTime';
import type { ScreenProps } from '../../routes/screenProps';
import type { Booking } from '../../services/api/generatedApi';
import { t } from '../../i18n/i18n';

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
  const isExtraNarrow = useIsExtraNarrow();
  const chatProps = {
    label: t('tracker.chat'),
    variant: 'tonal',
    icon: 'chatbubble-ellipses-outline',
    onPress: () => navigation.navigate('Chat', { bookingId: booking.id }),
  } as const;

  return (
    <Row gap={12}>
      {hasMainAction && isExtraNarrow ? (
        <IconButton {...chatProps} />
      ) : (
        <Button {...chatProps} grow={!hasMainAction} />
      )}
      {hasMainAction && <MainAction {...props} />}
    </Row>
  );
}

function MainAction({ booking, navigation }: TrackerFooterProps): ReactNode {
  const { id: bookingId, packageId } = booking;
  const isHold = booking.status === 'pending_payment';
  const hasHoldEnded = useHasPassed(getOpenHoldEnd(booking));

  if (isClosed(booking) || hasHoldEnded) {
    return (
      <Button
        label={t('tracker.bookAgain')}
        grow
        onPress={() => navigation.navigate('Package', { packageId })}
      />
    );
  }
  if (isHold && booking.hasSplit) {
    return (
      <Button
        label={t('tracker.viewSplit')}
        grow
        needsNetwork
        onPress={() => navigation.navigate('Split', { bookingId })}
      />
    );
  }
  return (
    <Button
      label={isHold ? t('tracker.payAdvance') : t('tracker.payBalance')}
      grow
      needsNetwork
      onPress={() => navigation.navigate('PaymentOptions', { bookingId })}
    />
  );
}
