import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { t } from '../../i18n/i18n';
import type { Checklist } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { IconCircle } from '../content/IconCircle';
import { ProgressBar } from '../content/ProgressBar';
import { Text } from '../content/Text';
import { OptionRow } from '../controls/OptionRow';
import { Notice } from '../feedback/Notice';
import { Card, RowGroup } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { ScrollBody } from '../layout/ScrollBody';
import { PartyItemRow } from './PartyItemRow';
import { useChecklistTicks } from './useChecklistTicks';

interface ChecklistBodyProps {
  checklist: Checklist;
  note: string;
  refetch: () => Promise<unknown>;
}

export function ChecklistBody({
  checklist,
  note,
  refetch,
}: ChecklistBodyProps): ReactNode {
  const isOnline = useIsOnline();
  const { items, sendUpdate } = useChecklistTicks(checklist, refetch);
  const { travellers } = checklist;
  const isParty = travellers.length > 1;
  return (
    <ScrollBody onRefresh={refetch}>
      <ProgressCard checklist={checklist} />
      {!isOnline && (
        <Text color="textSecondary">{t('checklist.offlineHint')}</Text>
      )}
      {isOnline && isParty && (
        <Text color="textSecondary">{t('checklist.partyHint')}</Text>
      )}
      <RowGroup>
        {items.map((item) =>
          isParty ? (
            <PartyItemRow
              key={item.text}
              item={item}
              travellers={travellers}
              disabled={!isOnline}
              onUpdate={sendUpdate}
            />
          ) : (
            <OptionRow
              key={item.text}
              role="checkbox"
              title={item.text}
              selected={item.isCompleted}
              disabled={!isOnline}
              onPress={() =>
                sendUpdate({ text: item.text, isCompleted: !item.isCompleted })
              }
            />
          ),
        )}
      </RowGroup>
      <Notice icon="shield-checkmark-outline" message={note} />
    </ScrollBody>
  );
}

function describeProgress({
  completedCount,
  items,
  travellers,
}: Checklist): string {
  if (completedCount < items.length)
    return t('checklist.progress', { completedCount, itemCount: items.length });
  return travellers.length > 1
    ? t('checklist.partyReady')
    : t('checklist.ready');
}

function ProgressCard({ checklist }: { checklist: Checklist }): ReactNode {
  const { completedCount, items, travellers, packageTitle, startDate } =
    checklist;
  // The bar advances with each traveller's tick.
  const progress = sumBy(items, ({ isCompleted, completedTravellerIds }) =>
    isCompleted
      ? 1
      : completedTravellerIds.length / Math.max(travellers.length, 1),
  );
  return (
    <Card>
      <Row gap={12}>
        <IconCircle
          icon={
            completedCount === items.length
              ? 'checkmark-done'
              : 'bag-check-outline'
          }
        />
        <Column grow>
          <Text aria-live="polite" variant="heading">
            {describeProgress(checklist)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(packageTitle, formatDate(startDate))}
          </Text>
        </Column>
      </Row>
      <ProgressBar
        label={t('checklist.progressLabel')}
        value={progress}
        max={items.length}
      />
    </Card>
  );
}
