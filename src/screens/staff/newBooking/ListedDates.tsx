import { useState, type ReactNode } from 'react';
import { SeatsBadge } from '../../../components/catalogue/SeatsBadge';
import { Badge } from '../../../components/content/Badge';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { TextButton } from '../../../components/controls/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { findClosedSaleReason } from '../../../components/operations/departureSales';
import { useToday } from '../../../hooks/device/useServerTime';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import {
  api,
  type ScheduledDeparture,
} from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';

interface ListedDatesProps {
  packageId: string;
  selectedDeparture: ScheduledDeparture | undefined;
  onSelect: (departure: ScheduledDeparture) => void;
  onAddDeparture: () => void;
}

/** A package's departures. It collapses to the chosen one, since a season of dates would hide the price. */
export function ListedDates(props: ListedDatesProps): ReactNode {
  const { selectedDeparture, onSelect } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  if (!selectedDeparture || isExpanded) {
    return (
      <DateList
        {...props}
        onSelect={(departure) => {
          onSelect(departure);
          setIsExpanded(false);
        }}
      />
    );
  }
  return (
    <>
      <RowGroup>
        <DateRow
          selected
          departure={selectedDeparture}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
      <TextButton label="See other dates" onPress={() => setIsExpanded(true)} />
    </>
  );
}

function DateList({
  packageId,
  selectedDeparture,
  onSelect,
  onAddDeparture,
}: ListedDatesProps): ReactNode {
  const schedule = usePagedQuery(api.endpoints.listSchedule, { packageId });
  return (
    <QueryView inline query={schedule} skeletonHeights={[180]}>
      {({ items }) => {
        const departures = items.filter(({ isUnlisted }) => !isUnlisted);
        if (departures.length === 0 && !schedule.hasMore) {
          return (
            <Notice
              icon="calendar-outline"
              title="No dates on sale"
              message="Sell a private date, or give this package a departure."
              action={{ label: 'Add a departure', onPress: onAddDeparture }}
            />
          );
        }
        return (
          <>
            <RowGroup>
              {departures.map((departure) => (
                <DateRow
                  key={departure.id}
                  departure={departure}
                  selected={departure.id === selectedDeparture?.id}
                  onPress={() => onSelect(departure)}
                />
              ))}
            </RowGroup>
            {schedule.hasMore && (
              <Button
                compact
                label="Show later dates"
                variant="tonal"
                needsNetwork
                loading={schedule.isFetching}
                onPress={schedule.loadNextPage}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}

interface DateRowProps {
  departure: ScheduledDeparture;
  selected: boolean;
  onPress: () => void;
}

function DateRow({ departure, ...optionProps }: DateRowProps): ReactNode {
  const closedReason = findClosedSaleReason(departure, useToday());
  return (
    <OptionRow
      {...optionProps}
      canStack
      title={formatDate(departure.startDate, 'EEE d MMM yyyy')}
      subtitle={`Until ${formatDate(departure.endDate)}`}
      disabled={closedReason !== undefined}
      trailing={
        closedReason ? (
          <Badge tone="neutral" label={closedReason} />
        ) : (
          <SeatsBadge seatsLeft={departure.seatsLeft} />
        )
      }
    />
  );
}
