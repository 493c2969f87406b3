import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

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
  return (
    <Touchable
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

/** Chips that scroll sideways to the screen's edges, inside padded content. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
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
