import type { ReactNode } from 'react';
import { SeatsBadge } from '../../../components/catalogue/SeatsBadge';
import { Badge } from '../../../components/content/Badge';
import { ProgressBar } from '../../../components/content/ProgressBar';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import type { EditableDeparture } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';

interface PackageDepartureCardProps {
  departure: EditableDeparture;
  isPast: boolean;
  onEdit: () => void;
  onOpenManifest: () => void;
}

export function PackageDepartureCard({
  departure,
  isPast,
  onEdit,
  onOpenManifest,
}: PackageDepartureCardProps): ReactNode {
  const {
    startDate,
    endDate,
    seatsBooked,
    seatsTotal,
    seatsLeft,
    fixedGroup,
    isOperating,
  } = departure;
  const dateLabel = formatDate(startDate, 'EEE d MMM yyyy');
  const saleBadge = isOperating ? (
    <SeatsBadge seatsLeft={seatsLeft} />
  ) : (
    <Badge tone="neutral" label="Off sale" />
  );
  return (
    <Card>
      <Column gap={2}>
        <Row wrap gap={4} justify="space-between">
          <Text variant="subheading">{dateLabel}</Text>
          {!isPast && saleBadge}
        </Row>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            `Until ${formatDate(endDate)}`,
            fixedGroup && 'Fixed-date group tour',
          )}
        </Text>
      </Column>
      <Row gap={12}>
        <Column grow>
          <ProgressBar
            label="Seats booked"
            value={seatsBooked}
            max={seatsTotal}
          />
        </Column>
        <Text variant="captionStrong">{`${seatsBooked} of ${formatCount(seatsTotal, 'seat')}`}</Text>
      </Row>
      <Row wrap>
        {!isPast && (
          <Button
            compact
            grow
            variant="tonal"
            icon="create-outline"
            label="Edit"
            accessibilityLabel={`Edit ${dateLabel}`}
            onPress={onEdit}
          />
        )}
        <Button
          compact
          grow
          variant="tonal"
          icon="people-outline"
          label="Manifest"
          accessibilityLabel={`Manifest for ${dateLabel}`}
          onPress={onOpenManifest}
        />
      </Row>
    </Card>
  );
}
