import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CoverImage } from '../content/CoverImage';
import { Button } from '../controls/Button';
import { OptionRow } from '../controls/OptionRow';
import { FailureNotice, Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { SearchField } from '../forms/SearchField';
import { RowGroup } from '../layout/Card';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { useSearchText } from '../../hooks/queries/useSearchText';
import { api } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { joinDetails } from '../../utils/text';
import { describePackage } from './StaffPackageCard';

interface PackageOptionsProps {
  selectedIds: string[];
  role?: 'radio' | 'checkbox';
  onPress: (packageId: string) => void;
  /** Offers "No package". */
  onPressNone?: () => void;
}

export function PackageOptions({
  selectedIds,
  role,
  onPress,
  onPressNone,
}: PackageOptionsProps): ReactNode {
  const { text: searchText, setText: setSearchText, search } = useSearchText();
  const query = usePagedQuery(api.endpoints.listStaffPackages, { search });
  return (
    <>
      <SearchField
        placeholder="Search packages"
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryView inline query={query} skeletonHeights={[64, 64, 64]}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice
              message={
                searchText
                  ? 'No packages match. Try another word.'
                  : 'There are no packages yet. Add one in the Catalogue first.'
              }
            />
          ) : (
            <RowGroup>
              {onPressNone && (
                <OptionRow
                  title="No package"
                  selected={selectedIds.length === 0}
                  onPress={onPressNone}
                />
              )}
              {items.map((item) => (
                <OptionRow
                  key={item.id}
                  title={item.title}
                  subtitle={joinDetails(
                    describePackage(item),
                    !item.active && 'Off sale',
                  )}
                  leading={
                    <CoverImage
                      source={item.cover?.thumbUrl}
                      style={styles.thumbnail}
                    />
                  }
                  role={role}
                  selected={selectedIds.includes(item.id)}
                  onPress={() => onPress(item.id)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <FailureNotice failure={query.nextPageFailure} />
      {query.hasMore && (
        <Button
          compact
          variant="tonal"
          label="Show more"
          onPress={query.loadNextPage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 44, borderRadius: radii.badge },
});
