import type { ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Flex';
import { t } from '../../i18n/i18n';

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
          {t('tracker.closureQuestion')}
        </Text>
        <Text color="textSecondary">{t('tracker.closureMessage')}</Text>
      </Column>
      <Column gap={8}>
        <Button
          label={t('tracker.chooseAnotherDate')}
          needsNetwork
          onPress={onReschedule}
        />
        <Button
          label={t('tracker.cancelWithoutFee')}
          variant="tonal"
          needsNetwork
          onPress={onCancel}
        />
      </Column>
    </Card>
  );
}
