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
import { t } from '../../i18n/i18n';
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
      header={
        <Header title={t('reviews.hiddenAuthors')} onBack={navigation.goBack} />
      }
    >
      <QueryView query={query} skeletonHeights={[64, 64]}>
        {({ items: authors }) =>
          authors.length === 0 ? (
            <EmptyState
              icon="eye"
              title={t('reviews.noHiddenAuthorsTitle')}
              message={t('reviews.noHiddenAuthorsMessage')}
            />
          ) : (
            <ScrollBody onRefresh={query.refetch}>
              <Text color="textSecondary">
                {t('reviews.hiddenAuthorsNote')}
              </Text>
              <RowGroup>
                {authors.map((author) => (
                  <ListRow
                    key={author.id}
                    leading={<InitialCircle name={author.authorName} />}
                    title={author.authorName}
                    subtitle={t('reviews.hiddenSince', {
                      date: formatInstant(author.createdAt, 'd MMM yyyy'),
                    })}
                    trailing={
                      <UnhideAuthorButton
                        author={author}
                        label={t('reviews.unhide')}
                      />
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
