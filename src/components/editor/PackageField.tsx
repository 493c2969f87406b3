import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { CoverImage } from '../content/CoverImage';
import { Button } from '../controls/Button';
import { OptionRow } from '../controls/OptionRow';
import { FailureNotice, Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import type { FieldProps } from '../forms/FieldFrame';
import { SearchField } from '../forms/SearchField';
import { SelectField } from '../forms/SelectField';
import { RowGroup } from '../layout/Card';
import { Sheet } from '../layout/Sheet';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { useSearchText } from '../../hooks/queries/useSearchText';
import { api } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { joinDetails } from '../../utils/text';
import { describePackage } from './StaffPackageCard';
import { OffSaleNotice } from './OffSaleNotice';

interface PackageFieldProps extends Pick<FieldProps, 'hint' | 'error'> {
  packageId: string | null;
  /** Offers "No package". */
  isOptional?: boolean;
  /** Shown while the chosen package is off sale. */
  offSaleMessage: string;
  onChange: (packageId: string | null) => void;
}

export function PackageField({
  packageId,
  isOptional,
  offSaleMessage,
  onChange,
  ...fieldProps
}: PackageFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { data, failure } = useQuery(
    api.endpoints.getEditablePackage,
    packageId ? { id: packageId } : skipToken,
  );
  return (
    <>
      <SelectField
        {...fieldProps}
        label="Package"
        valueLabel={data?.title}
        placeholder={packageId && !failure ? 'Loading…' : 'Choose a package'}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {data?.active === false && <OffSaleNotice message={offSaleMessage} />}
      {isOpen && (
        <Sheet title="Choose a package" onClose={() => setIsOpen(false)}>
          <PackageOptions
            packageId={packageId}
            isOptional={isOptional}
            onChange={(newPackageId) => {
              onChange(newPackageId);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

function PackageOptions({
  packageId,
  isOptional,
  onChange,
}: Omit<PackageFieldProps, 'offSaleMessage'>): ReactNode {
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
              {isOptional && (
                <OptionRow
                  title="No package"
                  selected={packageId === null}
                  onPress={() => onChange(null)}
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
                  selected={item.id === packageId}
                  onPress={() => onChange(item.id)}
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
