import type { ReactNode } from 'react';
import { IconCircle } from '../../components/content/IconCircle';
import { ProgressBar } from '../../components/content/ProgressBar';
import { Text } from '../../components/content/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Card, RowGroup } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useChecklistQuery } from '../../hooks/queries/useTripQueries';
import type { ScreenProps } from '../../routes/screenProps';
import type { Checklist } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { ChecklistItemRow } from './ChecklistItemRow';

export function ChecklistScreen({
  navigation,
  route,
}: ScreenProps<'Checklist'>): ReactNode {
  const { bookingId } = route.params;
  const query = useChecklistQuery(bookingId);
  const isOnline = useIsOnline();
  return (
    <Screen header={<Header title="Get ready" onBack={navigation.goBack} />}>
      <QueryView query={query} skeletonHeights={[104, 260]}>
        {(checklist) =>
          checklist && checklist.items.length > 0 ? (
            <ScrollBody onRefresh={query.refetch}>
              <ProgressCard checklist={checklist} />
              {!isOnline && (
                <Text color="textSecondary">
                  You can tick items again once you are back online.
                </Text>
              )}
              <RowGroup>
                {checklist.items.map((item) => (
                  <ChecklistItemRow
                    key={item.text}
                    bookingId={bookingId}
                    item={item}
                    disabled={!isOnline}
                    onSaved={query.refetch}
                  />
                ))}
              </RowGroup>
              <Notice
                icon="shield-checkmark-outline"
                message="Tick an item once everyone in your party has it. Our team sees only the ticks, never a document or an ID number."
              />
            </ScrollBody>
          ) : (
            <EmptyState
              icon="checkmark-done"
              title="Nothing to prepare"
              message="This booking has no list of things to arrange."
              action={{
                label: 'View booking',
                onPress: () => navigation.popTo('Tracker', { bookingId }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ProgressCard({ checklist }: { checklist: Checklist }): ReactNode {
  const { completedCount, items, packageTitle, startDate } = checklist;
  const isComplete = completedCount === items.length;
  return (
    <Card>
      <Row gap={12}>
        <IconCircle
          icon={isComplete ? 'checkmark-done' : 'bag-check-outline'}
        />
        <Column grow>
          <Text aria-live="polite" variant="heading">
            {isComplete
              ? "You're ready to go"
              : `${completedCount} of ${items.length} done`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(packageTitle, formatDate(startDate))}
          </Text>
        </Column>
      </Row>
      <ProgressBar
        label="Items done"
        value={completedCount}
        max={items.length}
      />
    </Card>
  );
}
