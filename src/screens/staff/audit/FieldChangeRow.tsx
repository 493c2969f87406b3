import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/content/Text';
import type { FieldChange } from '../../../services/api/generatedApi';
import { FirstLineIcon } from '../../../components/content/FirstLineIcon';
import { Column, Row } from '../../../components/layout/Flex';

function describeChange({ label, before, after }: FieldChange): string {
  if (before === null) return `${label}: ${after}`;
  return after === null
    ? `${label}: removed, was ${before}`
    : `${label}: from ${before} to ${after}`;
}

interface FieldChangeRowProps {
  change: FieldChange;
  /** Limits each value, in a list. */
  numberOfLines?: number;
}

export function FieldChangeRow({
  change,
  numberOfLines,
}: FieldChangeRowProps): ReactNode {
  const { label, before, after } = change;
  return (
    <Column accessible aria-label={describeChange(change)} gap={2}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Row wrap gap={6}>
        {before !== null && (
          <Text
            color="textSecondary"
            numberOfLines={numberOfLines}
            style={[styles.value, styles.replaced]}
          >
            {before}
          </Text>
        )}
        {after !== null && (
          <Row gap={6} align="flex-start" style={styles.value}>
            {before !== null && (
              <FirstLineIcon
                name="arrow-forward"
                size={14}
                color="textSecondary"
              />
            )}
            <Text
              variant="bodyStrong"
              numberOfLines={numberOfLines}
              style={styles.value}
            >
              {after}
            </Text>
          </Row>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, maxWidth: '100%' },
  replaced: { textDecorationLine: 'line-through' },
});
