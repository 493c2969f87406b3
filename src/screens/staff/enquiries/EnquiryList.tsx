import { useState, type ReactNode } from 'react';
import { Chip, ChipScroller } from '../../../components/controls/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/forms/SearchField';
import { PagedList } from '../../../components/layout/PagedList';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { useSearchText } from '../../../hooks/queries/useSearchText';
import { api } from '../../../services/api/generatedApi';
import { EnquiryCard } from './EnquiryCard';

const FILTERS = [
  {
    value: 'to_follow_up',
    label: 'To follow up',
    emptyTitle: 'Nobody to follow up',
    emptyMessage:
      'Enquiries from the app and the website appear here. Add one yourself after a call.',
  },
  {
    value: 'quoted',
    label: 'Quoted',
    emptyTitle: 'No open quotes',
    emptyMessage: 'An enquiry moves here when you make its quotation.',
  },
  {
    value: 'won',
    label: 'Won',
    emptyTitle: 'None won yet',
    emptyMessage: 'An enquiry is won when its customer pays the advance.',
  },
  {
    value: 'lost',
    label: 'Lost',
    emptyTitle: 'None lost',
    emptyMessage: 'Enquiries that you mark as lost stay here, with the reason.',
  },
] as const;

interface EnquiryListProps {
  onOpen: (enquiryId: string) => void;
  onQuote: (enquiryId: string) => void;
  onAdd: () => void;
}

export function EnquiryList({
  onOpen,
  onQuote,
  onAdd,
}: EnquiryListProps): ReactNode {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0]);
  const { text, setText, search } = useSearchText();
  const query = usePagedQuery(api.endpoints.listEnquiries, {
    filter: search ? 'all' : filter.value,
    search,
  });
  return (
    <PagedList
      query={query}
      itemHeight={164}
      header={
        <>
          <SearchField
            placeholder="Name or phone"
            value={text}
            onChangeText={setText}
          />
          {!search && (
            <ChipScroller>
              {FILTERS.map((option) => (
                <Chip
                  key={option.value}
                  label={option.label}
                  selected={option === filter}
                  onPress={() => setFilter(option)}
                />
              ))}
            </ChipScroller>
          )}
        </>
      }
      renderItem={(enquiry) => (
        <EnquiryCard
          enquiry={enquiry}
          onOpen={() => onOpen(enquiry.id)}
          onQuote={() => onQuote(enquiry.id)}
        />
      )}
      empty={
        <EmptyState
          icon={search ? 'search' : 'mail-open'}
          title={search ? 'No enquiry matches' : filter.emptyTitle}
          message={
            search
              ? 'Try a part of the name or the number.'
              : filter.emptyMessage
          }
          action={{ label: 'Add an enquiry', variant: 'tonal', onPress: onAdd }}
        />
      }
    />
  );
}
