import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import groupImage from '../../../assets/images/group.webp';
import honeymoonImage from '../../../assets/images/honeymoon.webp';
import soloImage from '../../../assets/images/solo.webp';
import yatraImage from '../../../assets/images/yatra.webp';
import { getCategoryLabel } from '../../components/catalogue/categories';
import { Row } from '../../components/layout/Flex';
import { t } from '../../i18n/i18n';
import type {
  Category,
  CategorySummary,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { ImageTile } from './ImageTile';

export const CATEGORY_TILE_HEIGHT = 124;

const IMAGES: Record<Category, number> = {
  honeymoon: honeymoonImage,
  yatra: yatraImage,
  solo: soloImage,
  group: groupImage,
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
      {categories.map(({ category, isBookable, fromPricePaise }) => (
        <View key={category} style={styles.tile}>
          <ImageTile
            source={IMAGES[category]}
            title={getCategoryLabel(category)}
            subtitle={
              isBookable
                ? t('home.fromPrice', { amount: formatRupees(fromPricePaise) })
                : t('catalogue.noOpenDates')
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
