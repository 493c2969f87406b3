import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { TextButton } from '../../components/controls/TextButton';
import { Row } from '../../components/layout/Flex';
import type { PackageSort } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/text';
import { SORT_LABELS } from './SortSheet';

interface ResultsHeaderProps {
  filterLabels: string[];
  totalCount: number | undefined;
  sort: PackageSort;
  onRemoveFilters: () => void;
  onOpenSort: () => void;
}

export function ResultsHeader({
  filterLabels,
  totalCount,
  sort,
  onRemoveFilters,
  onOpenSort,
}: ResultsHeaderProps): ReactNode {
  return (
    <>
      {filterLabels.length > 0 && (
        <Row wrap>
          {filterLabels.map((label) => (
            <Badge key={label} label={label} />
          ))}
          <TextButton
            label="Remove"
            accessibilityLabel="Remove filters"
            onPress={onRemoveFilters}
          />
        </Row>
      )}
      {totalCount !== 0 && (
        <Row wrap justify="space-between">
          <Text color="textSecondary" aria-live="polite">
            {totalCount !== undefined && formatCount(totalCount, 'package')}
          </Text>
          <TextButton
            icon="swap-vertical"
            label={SORT_LABELS[sort]}
            accessibilityLabel={`Sort: ${SORT_LABELS[sort]}`}
            onPress={onOpenSort}
          />
        </Row>
      )}
    </>
  );
}
