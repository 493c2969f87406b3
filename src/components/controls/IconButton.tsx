import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/i18n';
import { TONES, type ColorName, type ColorPair } from '../../theme/colors';
import { radii, sizes } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { CountBubble } from '../content/CountBubble';
import { Icon, type IconName } from '../content/Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant =
  'tonal' | 'muted' | 'plain' | 'primary' | 'header' | 'overlay';

const VARIANTS: Record<IconButtonVariant, ColorPair> = {
  tonal: TONES.success,
  muted: TONES.neutral,
  plain: { foreground: 'textPrimary' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  header: { foreground: 'onHeader', background: 'headerControl' },
  overlay: { foreground: 'onImageControl', background: 'imageControl' },
};

export interface IconButtonProps extends Pick<TouchableProps, 'isRepeatable'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  iconColor?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  iconColor,
  badgeCount = 0,
  disabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={
        badgeCount > 0
          ? t('common.labelWithNewCount', { label, newCount: badgeCount })
          : label
      }
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={iconColor ?? foreground} />
      <CountBubble count={badgeCount} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});
