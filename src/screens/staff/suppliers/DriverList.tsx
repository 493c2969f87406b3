import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { InitialCircle } from '../../../components/content/InitialCircle';
import { ListRow } from '../../../components/controls/ListRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { useDriverSearch } from './useDriverSearch';

interface DriverListProps {
  onAdd: () => void;
  onOpen: (driverId: string) => void;
}

export function DriverList({ onAdd, onOpen }: DriverListProps): ReactNode {
  const query = useQuery(api.endpoints.listDrivers, {});
  const { searchField, matchingDrivers } = useDriverSearch(
    query.data?.items ?? [],
  );
  return (
    <QueryView query={query} skeletonHeights={[280]}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="car"
            title="No drivers yet"
            message="Save each driver once with their vehicle, and give them a trip with a tap."
            action={{ label: 'Add a driver', onPress: onAdd }}
          />
        ) : (
          <ScrollBody onRefresh={query.refetch}>
            {searchField}
            {matchingDrivers.length === 0 ? (
              <Notice message="No drivers match. Try another word." />
            ) : (
              <RowGroup>
                {matchingDrivers.map(({ id, name, phone, vehicle, isBusy }) => (
                  <ListRow
                    key={id}
                    canStack
                    leading={<InitialCircle name={name} />}
                    title={name}
                    subtitle={[vehicle, formatPhone(phone)]
                      .filter(Boolean)
                      .join('\n')}
                    trailing={isBusy && <Badge label="On trip" />}
                    onPress={() => onOpen(id)}
                  />
                ))}
              </RowGroup>
            )}
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
