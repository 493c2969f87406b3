import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { DaySubstitutionForm } from './DaySubstitutionForm';

const TITLE = 'Replace the day';

export function DaySubstitutionScreen({
  navigation,
  route,
}: ScreenProps<'DaySubstitution'>): ReactNode {
  const args = { id: route.params.advisoryId };
  const advisoryQuery = useEditorQuery(api.endpoints.getStaffAdvisory, args);
  const closedDaysQuery = useEditorQuery(api.endpoints.listClosedDays, args);
  const screenProps = {
    title: TITLE,
    onBack: navigation.goBack,
    skeletonHeights: [200, 130, 140],
  };

  return (
    <QueryScreen {...screenProps} query={advisoryQuery}>
      {(advisory) => (
        <QueryScreen {...screenProps} query={closedDaysQuery}>
          {({ items }) =>
            items.length > 0 ? (
              <DaySubstitutionForm
                title={TITLE}
                advisory={advisory}
                closedDays={items}
                onBack={navigation.goBack}
              />
            ) : (
              <Screen
                header={<Header title={TITLE} onBack={navigation.goBack} />}
              >
                <EmptyState
                  icon="checkmark-done"
                  title="Nobody needs a new plan"
                  message="Every party has moved, cancelled or been given another plan."
                  action={{
                    label: 'Back to the closure',
                    onPress: navigation.goBack,
                  }}
                />
              </Screen>
            )
          }
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
