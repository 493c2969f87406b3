import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { radii } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../theme/typography';

interface SectionTabsProps<Label extends string> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect: (label: Label) => void;
}

/** A segmented control for the header. It scrolls when large text does not fit. */
export function SectionTabs<Label extends string>({
  labels,
  selectedLabel,
  onSelect,
}: SectionTabsProps<Label>): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);

  const isInFirstHalf = labels.indexOf(selectedLabel) < labels.length / 2;
  const revealSelectedTab = useCallback(() => {
    if (isInFirstHalf) scrollRef.current?.scrollTo({ x: 0 });
    else scrollRef.current?.scrollToEnd();
  }, [isInFirstHalf]);
  useEffect(revealSelectedTab, [revealSelectedTab]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={revealSelectedTab}
      onContentSizeChange={revealSelectedTab}
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.tabs}
    >
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(label)}
            style={styles.target}
          >
            <View style={[styles.tab, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                align="center"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                color={isSelected ? 'header' : 'onHeader'}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexGrow: 0,
    borderRadius: radii.button,
    backgroundColor: colors.headerControl,
  },
  tabs: { flexGrow: 1, paddingHorizontal: 4 },
  target: { flexGrow: 1, paddingVertical: 4 },
  tab: { paddingHorizontal: 5, paddingVertical: 8, borderRadius: 10 },
  selected: { backgroundColor: colors.onHeader },
}));
