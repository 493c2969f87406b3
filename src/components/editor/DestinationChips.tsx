import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Destination } from '../../services/api/generatedApi';
import { Text } from '../content/Text';
import { Chip } from '../controls/Chip';
import { Column } from '../layout/Flex';

interface DestinationChipsProps {
  label: string;
  destinations: Pick<Destination, 'id' | 'name'>[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** A multiple choice. Renders nothing without `destinations`. */
export function DestinationChips({
  label,
  destinations,
  selectedIds,
  onChange,
}: DestinationChipsProps): ReactNode {
  if (destinations.length === 0) return null;
  return (
    <Column gap={2}>
      <Text color="textSecondary">{label}</Text>
      <View role="group" aria-label={label} style={styles.chips}>
        {destinations.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            selected={selectedIds.includes(id)}
            onPress={() => onChange(xor(selectedIds, [id]))}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
