import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Section } from '../../components/layout/Section';
import { spacing } from '../../theme/metrics';

const ITEM_GAP = 12;
// The section title and the tab bar, between the section's top and its first visible row.
const COVERED_HEIGHT = 96;

interface CarouselProps<Item> {
  title: string;
  action: { label: string; onPress: () => void };
  items: Item[] | undefined;
  itemWidth: number;
  hasParentScrolled: boolean;
  renderItem: (item: Item, isImageDeferred: boolean) => ReactElement;
}

/**
 * Must be a direct child of the vertical scroll view, whose offset `onLayout` reports.
 * Below the first screen, its images are deferred until that view scrolls.
 */
export function Carousel<Item extends { id: string }>({
  title,
  action,
  items,
  itemWidth,
  hasParentScrolled,
  renderItem,
}: CarouselProps<Item>): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const [isOnFirstScreen, setIsOnFirstScreen] = useState(false);
  const isImageDeferred = !isOnFirstScreen && !hasParentScrolled;
  if (!items?.length) return null;

  return (
    <View
      style={styles.section}
      onLayout={({ nativeEvent }) =>
        setIsOnFirstScreen(nativeEvent.layout.y + COVERED_HEIGHT < windowHeight)
      }
    >
      <Section title={title} action={action}>
        <FlatList
          horizontal
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <View style={{ width: itemWidth }}>
              {renderItem(item, isImageDeferred)}
            </View>
          )}
          initialNumToRender={3}
          windowSize={3}
          snapToInterval={itemWidth + ITEM_GAP}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          style={styles.list}
          contentContainerStyle={styles.listContent}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.screen },
  list: { marginHorizontal: -spacing.screen },
  // The bottom padding holds the cards' shadow.
  listContent: {
    gap: ITEM_GAP,
    paddingHorizontal: spacing.screen,
    paddingBottom: 8,
  },
});
