import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { Icon } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import type { ClosureBooking } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';

interface ClosureBookingCardProps {
  booking: ClosureBooking;
  onOpen: () => void;
  onReschedule: () => void;
  onCancel: () => void;
}

function describeDates({
  answer,
  closedStartDate,
  startDate,
}: ClosureBooking): string {
  const closedDate = formatDate(closedStartDate, 'd MMM');
  return answer === 'moved'
    ? `moved from ${closedDate} to ${formatDate(startDate, 'd MMM')}`
    : closedDate;
}

export function ClosureBookingCard({
  booking,
  onOpen,
  onReschedule,
  onCancel,
}: ClosureBookingCardProps): ReactNode {
  const { leadName, answer } = booking;
  const { callPhone } = useExternalLinks();
  return (
    <Card>
      <Row>
        <Column grow>
          <Touchable onPress={onOpen}>
            <Column gap={2}>
              <Row gap={2}>
                <Text variant="subheading">{leadName}</Text>
                <Icon name="chevron-forward" size={16} />
              </Row>
              <Text variant="caption" color="textSecondary">
                {joinDetails(booking.packageTitle, describeDates(booking))}
              </Text>
              <Text variant="caption" color="textSecondary">
                {joinDetails(
                  booking.code,
                  formatCount(booking.travellers, 'traveller'),
                  `${formatRupees(booking.paidPaise)} paid`,
                )}
              </Text>
            </Column>
          </Touchable>
        </Column>
        {booking.leadPhone !== '' && (
          <IconButton
            icon="call-outline"
            label={`Call ${leadName}`}
            onPress={() => callPhone(booking.leadPhone)}
          />
        )}
      </Row>
      {(answer === 'pending' || answer === 'substituted') &&
        booking.userId === null && (
          <Row>
            <Badge tone="warning" label="No app, so not notified" />
          </Row>
        )}
      {answer === 'pending' && (
        <Row wrap>
          <Button
            compact
            grow
            needsNetwork
            label="Move"
            accessibilityLabel={`Move ${leadName} to another date`}
            onPress={onReschedule}
          />
          <Button
            compact
            grow
            needsNetwork
            variant="danger"
            label="Cancel"
            accessibilityLabel={`Cancel for ${leadName}`}
            onPress={onCancel}
          />
        </Row>
      )}
    </Card>
  );
}
