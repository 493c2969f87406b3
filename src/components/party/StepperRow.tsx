import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stepper } from '../controls/Stepper';

/** A Stepper as a row of a RowGroup. */
export function StepperRow(props: ComponentProps<typeof Stepper>): ReactNode {
  return (
    <View style={styles.row}>
      <Stepper {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
});
