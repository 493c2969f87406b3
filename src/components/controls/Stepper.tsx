import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/i18n';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactNode {
  const noun = label.toLowerCase();
  return (
    <Row>
      <Column grow gap={2}>
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      <IconButton
        icon="remove"
        isRepeatable
        label={t('common.decrease', { noun })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        variant="heading"
        align="center"
        aria-live="polite"
        aria-label={`${label}: ${value}`}
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="add"
        isRepeatable
        label={t('common.increase', { noun })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
