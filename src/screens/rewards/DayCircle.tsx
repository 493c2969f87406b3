import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { TONES, type ColorPair } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const STATE_COLORS = {
  done: { foreground: 'onPrimary', background: 'primary' },
  open: TONES.success,
  reward: TONES.deal,
  later: TONES.neutral,
  blank: { foreground: 'textSecondary', background: 'surface' },
} satisfies Record<string, ColorPair>;

interface DayCircleProps {
  state: keyof typeof STATE_COLORS;
  /** Without it, the circle shows a tick. */
  label?: string;
  isToday?: boolean;
}

export function DayCircle({
  state,
  label,
  isToday,
}: DayCircleProps): ReactNode {
  const { colors } = useTheme();
  const size = useIsNarrow() ? 32 : 38;
  const { foreground, background } = STATE_COLORS[state];
  return (
    <View
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: colors[background],
          borderColor: colors[isToday ? 'primary' : background],
        },
      ]}
    >
      {label ? (
        <Text
          variant="captionStrong"
          color={foreground}
          maxFontSizeMultiplier={1.1}
        >
          {label}
        </Text>
      ) : (
        <Icon name="checkmark" size={18} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
