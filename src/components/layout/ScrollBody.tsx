import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/metrics';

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
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={onScroll}
      scrollEventThrottle={32}
    >
      {top}
      <View style={styles.content}>{children}</View>
    </ScrollView>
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
