import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';

interface TravellerTickProps {
  name: string;
  accessibilityLabel: string;
  isTicked: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function TravellerTick({
  name,
  accessibilityLabel,
  isTicked,
  disabled,
  onPress,
}: TravellerTickProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isTicked && styles.ticked]}>
        <Icon
          name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
          size={18}
          color={isTicked ? 'primary' : 'textSecondary'}
        />
        <Text
          variant="captionStrong"
          color={disabled ? 'textSecondary' : 'textPrimary'}
          style={styles.name}
        >
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 8,
    paddingRight: 12,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  ticked: { backgroundColor: colors.primaryContainer },
  name: { flexShrink: 1 },
}));
