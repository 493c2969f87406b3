import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Flex';

interface ClosureChoiceCardProps {
  onReschedule: () => void;
  onCancel: () => void;
}

export function ClosureChoiceCard({
  onReschedule,
  onCancel,
}: ClosureChoiceCardProps): ReactNode {
  return (
    <Card>
      <Column gap={4}>
        <Text role="heading" variant="heading">
          What would you like to do?
        </Text>
        <Text color="textSecondary">
          {
            "This trip can't run as planned. Another date costs the same, and cancelling is free."
          }
        </Text>
      </Column>
      <Column gap={8}>
        <Button
          label="Choose another date"
          needsNetwork
          onPress={onReschedule}
        />
        <Button
          label="Cancel with no fee"
          variant="tonal"
          needsNetwork
          onPress={onCancel}
        />
      </Column>
    </Card>
  );
}
