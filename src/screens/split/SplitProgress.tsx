import type { ReactNode } from 'react';
import { isClosed } from '../../components/booking/bookingStatus';
import { BookingStatusBadge } from '../../components/booking/BookingStatusBadge';
import { CountdownBadge } from '../../components/content/CountdownBadge';
import { Icon } from '../../components/content/Icon';
import { ProgressBar } from '../../components/content/ProgressBar';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Card, RowGroup } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { t } from '../../i18n/i18n';
import type { Booking, SplitShare } from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { ShareRow } from './ShareRow';

interface SplitProgressProps {
  booking: Booking;
  shares: SplitShare[];
  onBack: () => void;
  /** Undefined once the shares are fixed. */
  onEdit: (() => void) | undefined;
  onPayRemainder: () => void;
  onOpenTracker: () => void;
}

function describeProgress(booking: Booking): string {
  if (booking.status === 'expired') return t('split.progressExpired');
  if (isClosed(booking)) return t('split.progressClosed');
  if (booking.status !== 'pending_payment') return t('split.progressComplete');
  if (!booking.holdExpiresAt) return t('split.progressHeld');
  return t('split.progressTimed');
}

export function SplitProgress({
  booking,
  shares,
  onBack,
  onEdit,
  onPayRemainder,
  onOpenTracker,
}: SplitProgressProps): ReactNode {
  const isOpen = booking.status === 'pending_payment';
  const collectedPaise = Math.min(booking.paidPaise, booking.advancePaise);

  return (
    <Screen
      header={<Header title={t('split.title')} onBack={onBack} />}
      footer={
        isOpen ? (
          <Button
            label={t('split.payRemainder', {
              amount: formatRupees(booking.advancePaise - collectedPaise),
            })}
            needsNetwork
            onPress={onPayRemainder}
          />
        ) : (
          <Button label={t('split.viewBooking')} onPress={onOpenTracker} />
        )
      }
    >
      <ScrollBody>
        <Card>
          <Row wrap justify="space-between">
            <Column>
              <Text color="textSecondary">{t('split.collected')}</Text>
              <Text variant="title">
                {formatRupees(collectedPaise)}
                <Text color="textSecondary">
                  {' '}
                  {t('split.ofAdvance', {
                    amount: formatRupees(booking.advancePaise),
                  })}
                </Text>
              </Text>
            </Column>
            {isOpen && booking.holdExpiresAt ? (
              <CountdownBadge
                endsAt={booking.holdExpiresAt}
                formatLabel={(timeLeft) => t('split.timeLeft', { timeLeft })}
              />
            ) : (
              <BookingStatusBadge booking={booking} />
            )}
          </Row>
          <ProgressBar
            label={t('split.progressLabel')}
            value={collectedPaise}
            max={booking.advancePaise}
          />
          <Text variant="caption" color="textSecondary">
            {describeProgress(booking)}
          </Text>
        </Card>
        {shares.length > 0 && (
          <Section
            title={t('split.shares')}
            action={onEdit && { label: t('split.change'), onPress: onEdit }}
          >
            <RowGroup>
              {shares.map((share, index) => (
                <ShareRow
                  key={share.id}
                  booking={booking}
                  share={share}
                  isOwnShare={index === 0}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {isOpen && (
          <Row>
            <Icon name="information-circle-outline" size={20} />
            <Text color="textSecondary">{t('split.noAppNeeded')}</Text>
          </Row>
        )}
      </ScrollBody>
    </Screen>
  );
}
