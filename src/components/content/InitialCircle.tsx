import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from './Text';

/** Decorative: the name is written beside it. */
export function InitialCircle({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="subheading" color="primary" maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
