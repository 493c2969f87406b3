import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../../hooks/device/useFontScale';
import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';
import { t } from '../../i18n/i18n';
import { Spinner } from '../feedback/Spinner';

const OCCUPIED_HEIGHT = 24;

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  disabled,
  loading,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
}: TextButtonProps): ReactNode {
  const foreground = disabled ? 'textSecondary' : color;
  const fontScale = useFontScale();
  // The touch target is taller than the line that it occupies, until large text fills it.
  const marginVertical = Math.min(
    0,
    (OCCUPIED_HEIGHT * fontScale - sizes.touchTarget) / 2,
  );
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { marginVertical }]}
    >
      {loading && <Spinner label={t('common.loading')} />}
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant="bodyStrong"
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
