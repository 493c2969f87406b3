import type { ReactNode } from 'react';
import { ChecklistBody } from '../../../components/checklist/ChecklistBody';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';

export function StaffChecklistScreen({
  navigation,
  route,
}: ScreenProps<'StaffChecklist'>): ReactNode {
  const query = useQuery(api.endpoints.getChecklist, {
    id: route.params.bookingId,
  });
  return (
    <Screen
      header={
        <Header
          title="Checklist"
          subtitle={query.data?.travellers[0]?.name}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryView query={query} skeletonHeights={[104, 260]}>
        {(checklist) =>
          checklist.items.length > 0 ? (
            <ChecklistBody
              checklist={checklist}
              note="Tick what the customer tells you they have. A customer with the app sees the same ticks."
              refetch={query.refetch}
            />
          ) : (
            <EmptyState
              icon="checkmark-done"
              title="Nothing to prepare"
              message="This package has no checklist. Add one in the package, under Ages and checklist."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
