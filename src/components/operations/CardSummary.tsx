import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/metrics';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Flex';

interface CardSummaryProps {
  title: string;
  details: string;
  badge: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

/** The pressable top of a card that has buttons of its own below. */
export function CardSummary({
  title,
  details,
  badge,
  onPress,
  children,
}: CardSummaryProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.summary}>
      <Row wrap gap={4} justify="space-between">
        <Text variant="subheading">{title}</Text>
        {badge}
      </Row>
      <Text variant="caption" color="textSecondary">
        {details}
      </Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, gap: 4 },
});
