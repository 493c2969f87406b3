import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Section } from '../../../components/layout/Section';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { HotelThumbnail } from './HotelThumbnail';
import { useHotelSearch } from './useHotelSearch';

interface HotelListProps {
  onAdd: () => void;
  onOpen: (hotelId: string) => void;
}

export function HotelList({ onAdd, onOpen }: HotelListProps): ReactNode {
  const query = useQuery(api.endpoints.listHotels, undefined);
  const { searchField, matchingHotels } = useHotelSearch(
    query.data?.items ?? [],
  );
  // The prefix keeps a location such as "constructor" from naming an inherited property.
  const groups = Object.values(
    groupBy(matchingHotels, ({ location }) => `in ${location.toLowerCase()}`),
  );
  return (
    <QueryView query={query} skeletonHeights={[130, 130, 130]}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="bed"
            title="No hotels yet"
            message="Save each hotel once, and show it to travellers in any package."
            action={{ label: 'Add a hotel', onPress: onAdd }}
          />
        ) : (
          <ScrollBody onRefresh={query.refetch}>
            {searchField}
            {groups.length === 0 && (
              <Notice message="No hotels match. Try another word." />
            )}
            {groups.map((hotels) => (
              <Section key={hotels[0]?.id} title={hotels[0]?.location ?? ''}>
                <RowGroup>
                  {hotels.map(({ id, name, phone, image }) => (
                    <ListRow
                      key={id}
                      leading={<HotelThumbnail image={image} />}
                      title={name}
                      subtitle={phone ? formatPhone(phone) : 'No phone'}
                      onPress={() => onOpen(id)}
                    />
                  ))}
                </RowGroup>
              </Section>
            ))}
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
