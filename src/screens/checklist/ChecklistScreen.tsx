import type { ReactNode } from 'react';
import { ChecklistBody } from '../../components/checklist/ChecklistBody';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useChecklistQuery } from '../../hooks/queries/useTripQueries';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';

export function ChecklistScreen({
  navigation,
  route,
}: ScreenProps<'Checklist'>): ReactNode {
  const { bookingId } = route.params;
  const query = useChecklistQuery(bookingId);
  return (
    <Screen
      header={
        <Header title={t('checklist.title')} onBack={navigation.goBack} />
      }
    >
      <QueryView query={query} skeletonHeights={[104, 260]}>
        {(checklist) =>
          checklist && checklist.items.length > 0 ? (
            <ChecklistBody
              checklist={checklist}
              note={t('checklist.privacyNote')}
              refetch={query.refetch}
            />
          ) : (
            <EmptyState
              icon="checkmark-done"
              title={t('checklist.emptyTitle')}
              message={t('checklist.emptyMessage')}
              action={{
                label: t('checklist.viewBooking'),
                onPress: () => navigation.popTo('Tracker', { bookingId }),
              }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
