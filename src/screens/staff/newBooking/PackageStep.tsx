import type { ReactNode } from 'react';
import { MediaCard } from '../../../components/content/MediaCard';
import { Text } from '../../../components/content/Text';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/forms/SearchField';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { useSearchText } from '../../../hooks/queries/useSearchText';
import { api, type PackageSummary } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';

interface PackageStepProps {
  header: ReactNode;
  onSelect: (travelPackage: PackageSummary) => void;
  onAddPackage: () => void;
}

export function PackageStep({
  header,
  onSelect,
  onAddPackage,
}: PackageStepProps): ReactNode {
  const { text, setText, search } = useSearchText();
  const packages = usePagedQuery(api.endpoints.listStaffPackages, {
    search,
    active: true,
  });

  const emptyState = search ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No packages match"
      message="Only packages that are on sale can be booked."
      action={{ label: 'Show all packages', onPress: () => setText('') }}
    />
  ) : (
    <EmptyState
      icon="albums"
      title="Nothing is on sale"
      message="Publish a package, then book it here."
      action={{ label: 'Add a package', onPress: onAddPackage }}
    />
  );

  return (
    <Screen header={header}>
      <PagedList
        query={packages}
        itemHeight={106}
        header={
          <SearchField
            placeholder="Search packages"
            value={text}
            onChangeText={setText}
          />
        }
        renderItem={(travelPackage) => (
          <MediaCard
            picture={travelPackage.cover}
            title={travelPackage.title}
            subtitle={joinDetails(
              formatCount(travelPackage.days, 'day'),
              `${formatRupees(travelPackage.pricePerPersonPaise)} a person`,
            )}
            onPress={() => onSelect(travelPackage)}
          >
            <OpenDates {...travelPackage} />
          </MediaCard>
        )}
        empty={emptyState}
      />
    </Screen>
  );
}

function OpenDates({
  firstOpenDate,
  nextDepartureDate,
}: PackageSummary): ReactNode {
  const nextLabel =
    nextDepartureDate && `Next on ${formatDate(nextDepartureDate)}`;
  const label = joinDetails(firstOpenDate && 'Any date', nextLabel);
  return (
    <Text variant="captionStrong" color={label ? 'primary' : 'warning'}>
      {label || 'No open dates'}
    </Text>
  );
}
