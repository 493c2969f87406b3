import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactNode {
  const noun = label.toLowerCase();
  return (
    <Row>
      <Text grow variant="bodyStrong">
        {label}
      </Text>
      <IconButton
        icon="remove"
        isRepeatable
        label={`Fewer ${noun}`}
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
        label={`More ${noun}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
