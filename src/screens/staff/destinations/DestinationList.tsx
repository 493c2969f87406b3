import type { ReactNode } from 'react';
import { Badge } from '../../../components/content/Badge';
import { MediaCard } from '../../../components/content/MediaCard';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Column, Row } from '../../../components/layout/Flex';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';
import { joinDetails } from '../../../utils/text';

export function DestinationList({
  onOpen,
}: {
  onOpen: (destinationId: string) => void;
}): ReactNode {
  const query = useQuery(api.endpoints.listDestinations, undefined);
  return (
    <QueryView query={query} skeletonHeights={[106, 106, 106]}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="location"
            title="No destinations"
            message="The places on the map appear here, with their photos and highlights."
            action={{
              label: 'Check again',
              onPress: () => void query.refetch(),
            }}
          />
        ) : (
          <ScrollBody onRefresh={query.refetch}>
            <Column gap={12}>
              {items.map(({ id, name, picture, artwork, highlights }) => (
                <MediaCard
                  key={id}
                  picture={picture ?? artwork}
                  title={name}
                  subtitle={joinDetails(...highlights)}
                  onPress={() => onOpen(id)}
                >
                  {!picture && (
                    <Row>
                      <Badge tone="neutral" label="Illustration" />
                    </Row>
                  )}
                </MediaCard>
              ))}
            </Column>
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
