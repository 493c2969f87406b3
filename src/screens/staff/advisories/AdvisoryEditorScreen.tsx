import type { ReactNode } from 'react';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { skipToken } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api, type StaffAdvisory } from '../../../services/api/generatedApi';
import { AdvisoryForm } from './AdvisoryForm';
import { useEditorQuery } from '../../../hooks/queries/useEditorQuery';

export function AdvisoryEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'AdvisoryEditor'>): ReactNode {
  const query = useEditorQuery(
    api.endpoints.getStaffAdvisory,
    params ? { id: params.advisoryId } : skipToken,
  );

  function renderForm(advisory?: StaffAdvisory): ReactNode {
    return (
      <AdvisoryForm
        advisory={advisory}
        onBack={navigation.goBack}
        onSaved={(advisoryId) => navigation.popTo('Advisory', { advisoryId })}
      />
    );
  }

  if (!params) return renderForm();
  return (
    <QueryScreen
      query={query}
      title="Edit advisory"
      onBack={navigation.goBack}
      skeletonHeights={[130, 340, 120]}
    >
      {renderForm}
    </QueryScreen>
  );
}
