import type { ReactNode } from 'react';
import { DestinationAdvisories } from '../../../components/advisories/DestinationAdvisories';
import { SeatsBadge } from '../../../components/catalogue/SeatsBadge';
import { Badge } from '../../../components/content/Badge';
import { Text } from '../../../components/content/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { findClosedSaleReason } from '../../../components/operations/departureSales';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { useToday } from '../../../hooks/device/useServerTime';
import {
  api,
  type PackageSummary,
  type ScheduledDeparture,
} from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';

interface DateStepProps {
  header: ReactNode;
  travelPackage: PackageSummary;
  onSelect: (departureId: string) => void;
  onAddDeparture: () => void;
}

export function DateStep({
  header,
  travelPackage,
  onSelect,
  onAddDeparture,
}: DateStepProps): ReactNode {
  const departures = usePagedQuery(api.endpoints.listSchedule, {
    packageId: travelPackage.id,
  });
  return (
    <Screen header={header}>
      <PagedList
        query={departures}
        itemHeight={60}
        header={
          <Section title={travelPackage.title}>
            <DestinationAdvisories
              destinationIds={travelPackage.destinationIds}
            />
          </Section>
        }
        renderItem={(departure) => (
          <DateCard
            departure={departure}
            onPress={() => onSelect(departure.id)}
          />
        )}
        empty={
          <EmptyState
            icon="calendar"
            title="No dates on sale"
            message="Give this package a date, then book its seats here."
            action={{
              label: 'Add a departure',
              onPress: onAddDeparture,
            }}
          />
        }
      />
    </Screen>
  );
}

function DateCard({
  departure,
  onPress,
}: {
  departure: ScheduledDeparture;
  onPress: () => void;
}): ReactNode {
  const closedReason = findClosedSaleReason(departure, useToday());
  return (
    <Card onPress={closedReason ? undefined : onPress}>
      <Row wrap justify="space-between">
        <Column gap={2}>
          <Text
            variant="bodyStrong"
            color={closedReason ? 'textSecondary' : 'textPrimary'}
          >
            {formatDate(departure.startDate, 'EEE d MMM yyyy')}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
          >{`Until ${formatDate(departure.endDate)}`}</Text>
        </Column>
        {closedReason ? (
          <Badge tone="neutral" label={closedReason} />
        ) : (
          <SeatsBadge seatsLeft={departure.seatsLeft} />
        )}
      </Row>
    </Card>
  );
}
