import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { toastHidden } from '../../store/toastSlice';
import { TONES } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

const VISIBLE_DURATION_MS = 4_000;

export function Toast(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const message = useAppSelector((state) => state.toast.message);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(
      () => dispatch(toastHidden()),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [dispatch, message]);

  if (!message) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.toast, { top: insets.top + 8 }]}
    >
      <Icon
        name={message.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
        color={TONES[message.tone].foreground}
      />
      <Text grow variant="bodyStrong">
        {message.text}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
}));
