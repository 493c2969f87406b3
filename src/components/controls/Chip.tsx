import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const ScrollerContext = createContext<RefObject<ScrollView | null> | undefined>(
  undefined,
);

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `checkbox` when several chips of the group can be selected. */
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
}: ChipProps): ReactNode {
  const styles = useStyles();
  const scrollerRef = use(ScrollerContext);
  const { width: windowWidth } = useWindowDimensions();
  const [centerX, setCenterX] = useState(0);
  useEffect(() => {
    if (!selected) return;
    scrollerRef?.current?.scrollTo({
      x: Math.max(0, centerX - windowWidth / 2),
    });
  }, [selected, centerX, windowWidth, scrollerRef]);

  return (
    <Touchable
      onLayout={
        scrollerRef &&
        (({ nativeEvent: { layout } }) =>
          setCenterX(layout.x + layout.width / 2))
      }
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text
          variant="bodyStrong"
          color={selected ? 'onPrimary' : 'textPrimary'}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips that scroll to the screen's edges, and keep the selected one in view. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const scrollerRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <ScrollerContext value={scrollerRef}>{children}</ScrollerContext>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  scroller: {
    flexGrow: 0,
    marginHorizontal: -spacing.screen,
    marginVertical: -4,
  },
  scrollerContent: { gap: 8, paddingHorizontal: spacing.screen },
}));
