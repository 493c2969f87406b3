import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  type RefundQueue,
  type RefundQueueItem,
} from '../../../services/api/generatedApi';
import { RefundActions, type RefundSheetName } from './RefundActions';
import { RefundQueueCard } from './RefundQueueCard';
import { ApproveRefundSheet, RefundAmountSheet } from './RefundSheets';
import { ManualReturnSheet } from './ManualReturnSheet';
import { Column } from '../../../components/layout/Flex';
import { ManagerNotice } from '../../../components/operations/ManagerNotice';
import { useIsManager } from '../../../hooks/session/useSession';

const QUEUE_OPTIONS: ChipOption<RefundQueue>[] = [
  { value: 'needs_action', label: 'To do' },
  { value: 'processing', label: 'On its way' },
  { value: 'succeeded', label: 'Done' },
];

const EMPTY_TEXTS: Record<RefundQueue, { title: string; message: string }> = {
  needs_action: {
    title: 'No refunds need you',
    message:
      'When a paid booking is cancelled, its refund waits here for approval.',
  },
  processing: {
    title: 'None on its way',
    message:
      'An approved refund stays here until the bank has returned the money.',
  },
  succeeded: {
    title: 'No refunds yet',
    message: 'Refunds appear here once the money is back with the traveller.',
  },
};

export function RefundQueueScreen({
  navigation,
}: ScreenProps<'Refunds'>): ReactNode {
  const [queue, setQueue] = useState<RefundQueue>('needs_action');
  const [openSheet, setOpenSheet] = useState<{
    name: RefundSheetName;
    item: RefundQueueItem;
  }>();
  const isManager = useIsManager();
  const refunds = usePagedQuery(api.endpoints.listRefunds, { queue });
  const findLiveItem = (item: RefundQueueItem): RefundQueueItem =>
    refunds.data?.items.find(({ id }) => id === item.id) ?? item;
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Screen header={<Header title="Refunds" onBack={navigation.goBack} />}>
      <PagedList
        query={refunds}
        itemHeight={230}
        header={
          <Column gap={8}>
            <ChipOptions
              options={QUEUE_OPTIONS}
              selectedValue={queue}
              onChange={setQueue}
            />
            {!isManager && queue === 'needs_action' && (
              <ManagerNotice task="approve, retry or return a refund" />
            )}
          </Column>
        }
        renderItem={(item) => (
          <RefundQueueCard
            item={item}
            onOpenBooking={() =>
              navigation.navigate('StaffBooking', {
                bookingId: item.refund.bookingId,
              })
            }
          >
            {isManager && (
              <RefundActions
                item={item}
                onOpenSheet={(name) => setOpenSheet({ name, item })}
              />
            )}
          </RefundQueueCard>
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="success"
            {...EMPTY_TEXTS[queue]}
          />
        }
      />
      {isManager && openSheet?.name === 'approval' && (
        <ApproveRefundSheet
          item={findLiveItem(openSheet.item)}
          onClose={closeSheet}
        />
      )}
      {isManager && openSheet?.name === 'amount' && (
        <RefundAmountSheet
          item={findLiveItem(openSheet.item)}
          onClose={closeSheet}
        />
      )}
      {isManager && openSheet?.name === 'manualReturn' && (
        <ManualReturnSheet item={openSheet.item} onClose={closeSheet} />
      )}
    </Screen>
  );
}
