import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useRefreshControl } from '../../hooks/queries/useRefreshControl';
import { spacing } from '../../theme/metrics';

// Above the keyboard: the screen's footer and the focused field's message.
const FIELD_CLEARANCE = 130;

interface ScrollBodyProps extends Pick<ScrollViewProps, 'onScroll'> {
  /** Scrolls with the content, outside its padding. */
  top?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function ScrollBody({
  top,
  onRefresh,
  onScroll,
  children,
}: ScrollBodyProps): ReactNode {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={onScroll}
      scrollEventThrottle={32}
    >
      {top}
      <View style={styles.content}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: 16,
    paddingHorizontal: spacing.screen,
    paddingTop: 16,
    paddingBottom: 40,
  },
});
