import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { Section } from '../../../components/layout/Section';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { api } from '../../../services/api/generatedApi';
import { InboxRow } from './InboxRow';

export function ChatList({
  onOpen,
}: {
  onOpen: (userId: string) => void;
}): ReactNode {
  const query = usePagedQuery(api.endpoints.listStaffChats, {});
  const entries = query.data?.items ?? [];
  const sectionTitles = new Map([
    [entries.find((entry) => entry.isUnanswered), 'Needs a reply'],
    [entries.find((entry) => !entry.isUnanswered), 'Answered'],
  ]);

  return (
    <PagedList
      query={query}
      itemHeight={84}
      renderItem={(entry) => {
        const row = (
          <InboxRow entry={entry} onPress={() => onOpen(entry.userId)} />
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
  );
}
