import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { TextButton } from '../../../components/controls/TextButton';
import { Row } from '../../../components/layout/Flex';
import type { Driver } from '../../../services/api/generatedApi';

interface MissingDriverRowProps {
  freeDrivers: Driver[];
  busyDriverId: string | undefined;
  onAssign: (driverId: string) => void;
  onChoose: () => void;
}

export function MissingDriverRow({
  freeDrivers,
  busyDriverId,
  onAssign,
  onChoose,
}: MissingDriverRowProps): ReactNode {
  const hasFreeDrivers = freeDrivers.length > 0;
  return (
    <>
      <ListRow
        canStack
        icon="car-outline"
        title="No driver"
        titleColor="error"
        subtitle={hasFreeDrivers ? 'These drivers are free' : undefined}
        trailing={
          <TextButton
            label={hasFreeDrivers ? 'See all' : 'Assign'}
            accessibilityLabel="Choose a driver"
            onPress={onChoose}
          />
        }
      />
      {hasFreeDrivers && (
        <Row wrap style={styles.drivers}>
          {freeDrivers.map(({ id, name }) => (
            <Button
              key={id}
              compact
              needsNetwork
              variant="tonal"
              label={name}
              loading={id === busyDriverId}
              accessibilityLabel={`Assign ${name}`}
              onPress={() => onAssign(id)}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  drivers: { paddingHorizontal: 14, paddingBottom: 14 },
});
