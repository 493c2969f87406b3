import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import groupPicture from '../../../assets/pictures/group.webp';
import honeymoonPicture from '../../../assets/pictures/honeymoon.webp';
import soloPicture from '../../../assets/pictures/solo.webp';
import yatraPicture from '../../../assets/pictures/yatra.webp';
import { CATEGORY_LABELS } from '../../components/catalogue/categories';
import { Photo } from '../../components/content/Photo';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Flex';
import type {
  Category,
  CategorySummary,
} from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { formatRupees } from '../../utils/money';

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
      {categories.map(({ category, fromPricePaise }) => (
        <Touchable
          key={category}
          onPress={() => onSelect(category)}
          style={styles.tile}
        >
          <Photo gradient source={PICTURES[category]} style={styles.photo}>
            <Text variant="subheading" color="onHeader">
              {CATEGORY_LABELS[category]}
            </Text>
            <Text
              variant="caption"
              color="onHeader"
            >{`from ${formatRupees(fromPricePaise)}`}</Text>
          </Photo>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  photo: {
    minHeight: 124,
    justifyContent: 'flex-end',
    padding: 12,
    borderRadius: radii.card,
  },
});
