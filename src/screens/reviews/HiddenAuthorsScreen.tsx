import type { ReactNode } from 'react';
import { InitialCircle } from '../../components/content/InitialCircle';
import { Text } from '../../components/content/Text';
import { ListRow } from '../../components/controls/ListRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { RowGroup } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useQuery } from '../../hooks/queries/useQuery';
import type { ScreenProps } from '../../routes/screenProps';
import { api } from '../../services/api/generatedApi';
import { formatInstant } from '../../utils/dates';
import { UnhideAuthorButton } from './UnhideAuthorButton';

export function HiddenAuthorsScreen({
  navigation,
}: ScreenProps<'HiddenAuthors'>): ReactNode {
  const query = useQuery(api.endpoints.listHiddenAuthors, undefined);
  return (
    <Screen
      header={<Header title="Hidden reviewers" onBack={navigation.goBack} />}
    >
      <QueryView query={query} skeletonHeights={[64, 64]}>
        {({ items: authors }) =>
          authors.length === 0 ? (
            <EmptyState
              icon="eye"
              title="Nobody is hidden"
              message="To stop seeing someone's reviews, open the menu on one of them."
            />
          ) : (
            <ScrollBody onRefresh={query.refetch}>
              <Text color="textSecondary">
                You do not see reviews by these travellers. Their ratings still
                count towards the average.
              </Text>
              <RowGroup>
                {authors.map((author) => (
                  <ListRow
                    key={author.id}
                    leading={<InitialCircle name={author.authorName} />}
                    title={author.authorName}
                    subtitle={`Since ${formatInstant(author.createdAt, 'd MMM yyyy')}`}
                    trailing={
                      <UnhideAuthorButton author={author} label="Show" />
                    }
                  />
                ))}
              </RowGroup>
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
