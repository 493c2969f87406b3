import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../controls/Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
}

interface ChipOptionsProps<Value> {
  options: ChipOption<Value>[];
  selectedValue: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** A single choice among a few chips, which wrap onto further lines. */
export function ChipOptions<Value>({
  options,
  selectedValue,
  onChange,
}: ChipOptionsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={styles.chips}>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          selected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -4,
  },
});
