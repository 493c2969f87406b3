import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CATEGORIES,
  getCategoryLabel,
} from '../../components/catalogue/categories';
import { Chip, ChipScroller } from '../../components/controls/Chip';
import { t } from '../../i18n/i18n';
import type { Category } from '../../services/api/generatedApi';
import { spacing } from '../../theme/metrics';

interface CategoryChipsProps {
  selectedCategory: Category | undefined;
  onSelect: (category: Category | undefined) => void;
}

export function CategoryChips({
  selectedCategory,
  onSelect,
}: CategoryChipsProps): ReactNode {
  return (
    <View style={styles.bar}>
      <ChipScroller>
        {[undefined, ...CATEGORIES].map((category) => (
          <Chip
            key={category ?? 'all'}
            label={
              category ? getCategoryLabel(category) : t('explore.allCategories')
            }
            selected={category === selectedCategory}
            onPress={() => onSelect(category)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingTop: 12, paddingBottom: 6 },
});
