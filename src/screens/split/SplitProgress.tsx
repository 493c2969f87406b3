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
  if (booking.status === 'expired')
    return 'The seats were released. Everyone who paid gets their money back.';
  if (isClosed(booking))
    return 'The seats are no longer held. The booking shows each refund.';
  if (booking.status !== 'pending_payment')
    return 'The advance is complete, and the seats are yours.';
  if (!booking.holdExpiresAt)
    return 'Your seats are held while the advance is collected.';
  return 'Your seats are held until the timer ends. If it runs out, everyone who paid gets their money back.';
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
      header={<Header title="Split the advance" onBack={onBack} />}
      footer={
        isOpen ? (
          <Button
            label={`Pay the remaining ${formatRupees(booking.advancePaise - collectedPaise)}`}
            needsNetwork
            onPress={onPayRemainder}
          />
        ) : (
          <Button label="View booking" onPress={onOpenTracker} />
        )
      }
    >
      <ScrollBody>
        <Card>
          <Row wrap justify="space-between">
            <Column>
              <Text color="textSecondary">Collected</Text>
              <Text variant="title">
                {formatRupees(collectedPaise)}
                <Text color="textSecondary">{` of ${formatRupees(booking.advancePaise)}`}</Text>
              </Text>
            </Column>
            {isOpen && booking.holdExpiresAt ? (
              <CountdownBadge
                endsAt={booking.holdExpiresAt}
                formatLabel={(timeLeft) => `${timeLeft} left`}
              />
            ) : (
              <BookingStatusBadge booking={booking} />
            )}
          </Row>
          <ProgressBar
            label="Share of the advance collected"
            value={collectedPaise}
            max={booking.advancePaise}
          />
          <Text variant="caption" color="textSecondary">
            {describeProgress(booking)}
          </Text>
        </Card>
        {shares.length > 0 && (
          <Section
            title="Shares"
            action={onEdit && { label: 'Change', onPress: onEdit }}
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
            <Text color="textSecondary">
              {"Friends don't need the app to pay."}
            </Text>
          </Row>
        )}
      </ScrollBody>
    </Screen>
  );
}
