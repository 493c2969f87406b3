import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { sizes } from '../../theme/metrics';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';
import { t } from '../../i18n/i18n';
import { Spinner } from '../feedback/Spinner';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  disabled,
  loading,
  accessibilityLabel = label,
}: TextButtonProps): ReactNode {
  const foreground = disabled ? 'textSecondary' : color;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      {loading && <Spinner label={t('common.loading')} />}
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="bodyStrong" color={foreground}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    // The touch target is taller than the line of text that it occupies.
    marginVertical: -10,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
