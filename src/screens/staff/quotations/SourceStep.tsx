import { useState, type ReactNode } from 'react';
import { MediaCard } from '../../../components/content/MediaCard';
import { Text } from '../../../components/content/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/forms/SearchField';
import { Column } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { ChipOptions } from '../../../components/operations/ChipOptions';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { useSearchText } from '../../../hooks/queries/useSearchText';
import { api, type Quotation } from '../../../services/api/generatedApi';
import { formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import type { SourceKind } from './steps';

const CARD_HEIGHT = 106;

const KIND_OPTIONS: { value: SourceKind; label: string }[] = [
  { value: 'package', label: 'Packages' },
  { value: 'quotation', label: 'Earlier quotes' },
];

interface SourceStepProps {
  title: string;
  initialKind: SourceKind;
  onSelectPackage: (packageId: string) => void;
  onSelectQuotation: (quotation: Quotation) => void;
  onBack: () => void;
}

export function SourceStep({
  title,
  initialKind,
  onSelectPackage,
  onSelectQuotation,
  onBack,
}: SourceStepProps): ReactNode {
  const [kind, setKind] = useState(initialKind);
  const kindChips = (
    <ChipOptions
      options={KIND_OPTIONS}
      selectedValue={kind}
      onChange={setKind}
    />
  );
  return (
    <Screen
      header={<Header title="Start from" subtitle={title} onBack={onBack} />}
    >
      {kind === 'package' ? (
        <PackageList kindChips={kindChips} onSelect={onSelectPackage} />
      ) : (
        <QuotationList kindChips={kindChips} onSelect={onSelectQuotation} />
      )}
    </Screen>
  );
}

interface ListProps<Selection> {
  kindChips: ReactNode;
  onSelect: (selection: Selection) => void;
}

function PackageList({ kindChips, onSelect }: ListProps<string>): ReactNode {
  const { text, setText, search } = useSearchText();
  const query = usePagedQuery(api.endpoints.listStaffPackages, {
    search,
    active: true,
  });
  return (
    <PagedList
      query={query}
      itemHeight={CARD_HEIGHT}
      header={
        <Column gap={12}>
          {kindChips}
          <SearchField
            placeholder="Search packages"
            value={text}
            onChangeText={setText}
          />
        </Column>
      }
      renderItem={({ id, cover, title, days, pricePerPersonPaise }) => (
        <MediaCard
          picture={cover}
          title={title}
          subtitle={joinDetails(
            formatCount(days, 'day'),
            `${formatRupees(pricePerPersonPaise)} a person`,
          )}
          onPress={() => onSelect(id)}
        />
      )}
      empty={
        <EmptyState
          icon={search ? 'search' : 'albums'}
          tone="neutral"
          title={search ? 'No packages match' : 'Nothing is on sale'}
          message={
            search
              ? 'Only packages that are on sale can be quoted. Try another word.'
              : 'A quotation starts from a package. Publish one in the Catalogue first.'
          }
        />
      }
    />
  );
}

function QuotationList({
  kindChips,
  onSelect,
}: ListProps<Quotation>): ReactNode {
  const { text, setText, search } = useSearchText();
  const query = usePagedQuery(api.endpoints.listQuotations, { search });
  return (
    <PagedList
      query={query}
      itemHeight={CARD_HEIGHT}
      header={
        <Column gap={12}>
          {kindChips}
          <SearchField
            placeholder="Search by name or phone"
            value={text}
            onChangeText={setText}
          />
        </Column>
      }
      renderItem={(quotation) => (
        <MediaCard
          picture={quotation.cover}
          title={quotation.title}
          subtitle={joinDetails(
            quotation.customerName,
            formatDateRange(quotation.startDate, quotation.endDate),
          )}
          onPress={() => onSelect(quotation)}
        >
          <Text variant="captionStrong" color="primary">
            {joinDetails(
              formatCount(quotation.optionCount, 'option'),
              quotation.editedDays.length > 0 &&
                `${formatCount(quotation.editedDays.length, 'day')} changed`,
            )}
          </Text>
        </MediaCard>
      )}
      empty={
        <EmptyState
          icon={search ? 'search' : 'copy'}
          tone="neutral"
          title={search ? 'No quotes match' : 'No quotes yet'}
          message={
            search
              ? "Try another part of the customer's name or number."
              : 'Start from a package. Each quote that you send can be copied here later.'
          }
        />
      }
    />
  );
}
