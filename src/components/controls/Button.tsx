import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { TONES, type ColorPair } from '../../theme/colors';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONES.success,
  danger: TONES.error,
  header: { foreground: 'onHeader', background: 'headerControl' },
  overlay: { foreground: 'onHeader', background: 'scrim' },
} satisfies Record<string, ColorPair>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  /** Shares the width of a row. */
  grow?: boolean;
  disabled?: boolean;
  /** Disables the button while the phone is offline. */
  needsNetwork?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  disabled,
  needsNetwork,
  loading,
  accessibilityLabel = label,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isDisabled = disabled || (needsNetwork && !isOnline);
  const { foreground, background } = isDisabled
    ? TONES.neutral
    : VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={isDisabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        { backgroundColor: colors[background] },
      ]}
    >
      {loading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !loading && (
        <Icon name={icon} size={compact ? 18 : 20} color={foreground} />
      )}
      <Text
        variant={compact ? 'bodyStrong' : 'subheading'}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, borderRadius: radii.field },
  grow: { flexGrow: 1, flexShrink: 1 },
});
