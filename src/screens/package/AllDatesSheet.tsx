import type { ReactNode } from 'react';
import { DepartureOption } from '../../components/catalogue/DepartureOption';
import { Text } from '../../components/content/Text';
import { RowGroup } from '../../components/layout/Card';
import { Column } from '../../components/layout/Flex';
import { Sheet } from '../../components/layout/Sheet';
import { t } from '../../i18n/i18n';
import type { Departure } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';

interface AllDatesSheetProps {
  departures: Departure[];
  selectedId: string;
  onSelect: (departureId: string) => void;
  onClose: () => void;
}

function formatMonth({ startDate }: Departure): string {
  return formatDate(startDate, 'MMMM yyyy');
}

export function AllDatesSheet({
  departures,
  selectedId,
  onSelect,
  onClose,
}: AllDatesSheetProps): ReactNode {
  const departureMonths = departures.map(formatMonth);
  return (
    <Sheet worksOffline title={t('travelPackage.allDates')} onClose={onClose}>
      {[...new Set(departureMonths)].map((month) => (
        <Column key={month} gap={8}>
          <Text role="heading" variant="bodyStrong" color="textSecondary">
            {month}
          </Text>
          <RowGroup>
            {departures
              .filter((_, index) => departureMonths[index] === month)
              .map((departure) => (
                <DepartureOption
                  key={departure.id}
                  departure={departure}
                  selected={departure.id === selectedId}
                  onPress={() => {
                    onSelect(departure.id);
                    onClose();
                  }}
                />
              ))}
          </RowGroup>
        </Column>
      ))}
    </Sheet>
  );
}
