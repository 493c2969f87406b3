import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import type { TabScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { formatCount } from '../../../utils/text';
import { InboxRow } from './InboxRow';

function describeUnansweredCount(count: number): string {
  if (count === 0) return 'Nobody is waiting for a reply';
  return `${formatCount(count, 'traveller')} waiting for a reply`;
}

export function InboxScreen({
  navigation,
}: TabScreenProps<'Inbox'>): ReactNode {
  const query = usePagedQuery(api.endpoints.listStaffChats, {});
  const entries = query.data?.items ?? [];
  const sectionTitles = new Map([
    [entries.find((entry) => entry.isUnanswered), 'Needs a reply'],
    [entries.find((entry) => !entry.isUnanswered), 'Answered'],
  ]);

  return (
    <Screen
      isTab
      header={
        <Header
          title="Inbox"
          subtitle={
            query.data && describeUnansweredCount(query.data.unansweredCount)
          }
        />
      }
    >
      <PagedList
        query={query}
        itemHeight={84}
        renderItem={(entry) => {
          const row = (
            <InboxRow
              entry={entry}
              onPress={() =>
                navigation.navigate('StaffChat', { userId: entry.userId })
              }
            />
          );
          const title = sectionTitles.get(entry);
          return title ? <Section title={title}>{row}</Section> : row;
        }}
        empty={
          <EmptyState
            icon="chatbubbles"
            title="No chats yet"
            message="Messages from travellers appear here as they arrive."
          />
        }
      />
    </Screen>
  );
}
