import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/content/Text';
import { TextButton } from '../../components/controls/TextButton';
import { Row } from '../../components/layout/Flex';
import { t } from '../../i18n/i18n';
import type { PackageSort, SearchPart } from '../../services/api/generatedApi';
import { describePart } from './describePart';
import { FilterChip } from './FilterChip';
import { getSortLabel } from './SortSheet';

interface ResultsHeaderProps {
  phrase: string;
  filterParts: SearchPart[];
  totalCount: number | undefined;
  sort: PackageSort;
  onRemovePart: (part: SearchPart) => void;
  onOpenSort: () => void;
}

export function ResultsHeader({
  phrase,
  filterParts,
  totalCount,
  sort,
  onRemovePart,
  onOpenSort,
}: ResultsHeaderProps): ReactNode {
  return (
    <>
      {filterParts.length > 0 && (
        <Row wrap style={styles.chips}>
          {filterParts.map((part, index) => (
            <FilterChip
              key={index}
              label={describePart(part, phrase)}
              onRemove={() => onRemovePart(part)}
            />
          ))}
        </Row>
      )}
      {totalCount !== 0 && (
        <Row wrap justify="space-between">
          <Text color="textSecondary" aria-live="polite">
            {totalCount !== undefined &&
              t('explore.packageCount', { count: totalCount })}
          </Text>
          <TextButton
            icon="swap-vertical"
            label={getSortLabel(sort)}
            accessibilityLabel={t('explore.sortLabel', {
              sort: getSortLabel(sort),
            })}
            onPress={onOpenSort}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -8, marginBottom: -2 },
});
