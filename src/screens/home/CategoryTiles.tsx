import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import groupPicture from '../../../assets/pictures/group.webp';
import honeymoonPicture from '../../../assets/pictures/honeymoon.webp';
import soloPicture from '../../../assets/pictures/solo.webp';
import yatraPicture from '../../../assets/pictures/yatra.webp';
import { CATEGORY_LABELS } from '../../components/catalogue/categories';
import { Row } from '../../components/layout/Flex';
import type {
  Category,
  CategorySummary,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { PictureTile } from './PictureTile';

export const CATEGORY_TILE_HEIGHT = 124;

const PICTURES: Record<Category, number> = {
  honeymoon: honeymoonPicture,
  yatra: yatraPicture,
  solo: soloPicture,
  group: groupPicture,
};

interface CategoryTilesProps {
  categories: CategorySummary[];
  onSelect: (category: Category) => void;
}

export function CategoryTiles({
  categories,
  onSelect,
}: CategoryTilesProps): ReactNode {
  return (
    <Row wrap gap={12}>
      {categories.map(({ category, bookableCount, fromPricePaise }) => (
        <View key={category} style={styles.tile}>
          <PictureTile
            source={PICTURES[category]}
            title={CATEGORY_LABELS[category]}
            subtitle={
              bookableCount === 0
                ? 'No open dates'
                : `from ${formatRupees(fromPricePaise)}`
            }
            minHeight={CATEGORY_TILE_HEIGHT}
            onPress={() => onSelect(category)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
});
