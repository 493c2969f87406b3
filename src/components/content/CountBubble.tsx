import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 9;

/** An unread count on the corner of an icon. Renders nothing for 0. */
export function CountBubble({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.bubble, style]}>
      <Text
        variant="captionStrong"
        color="onDeal"
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.count}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Digits need none of Hindi's extra line height, which would make the bubble an oval.
  count: { lineHeight: 16 },
  bubble: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.deal,
  },
}));
