import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../content/Icon';
import { IconCircle } from '../content/IconCircle';
import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Column } from '../layout/Flex';
import { ImageFan } from './ImageFan';
import { useFontScale } from '../../hooks/device/useFontScale';

// In a shorter window, a full-size figure pushes the message and its action out of view.
const MIN_REGULAR_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  /** Shows the icon in a circle of this tone, in place of the images. */
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** A whole-screen message: nothing to show, a failure or a result. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const isShort = height / fontScale < MIN_REGULAR_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.container,
        isShort && styles.shortContainer,
      ]}
    >
      <Column align="center" style={styles.figure}>
        {tone ? (
          <IconCircle icon={icon} tone={tone} size={isShort ? 72 : 104} />
        ) : (
          <ImageFan icon={icon} compact={isShort} />
        )}
      </Column>
      <Text role="heading" aria-live="polite" variant="title" align="center">
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        color="textSecondary"
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button {...action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: 12,
    paddingHorizontal: 28,
    paddingTop: 56,
    paddingBottom: 24,
  },
  shortContainer: { paddingTop: 24 },
  figure: { marginBottom: 8 },
  message: { marginBottom: 8 },
});
