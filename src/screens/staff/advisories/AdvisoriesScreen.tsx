import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { AdvisoryCard } from './AdvisoryCard';

export function AdvisoriesScreen({
  navigation,
}: ScreenProps<'Advisories'>): ReactNode {
  const query = usePagedQuery(api.endpoints.listStaffAdvisories, {});
  return (
    <Screen
      header={<Header title="Advisories" onBack={navigation.goBack} />}
      footer={
        <Button
          label="New advisory"
          icon="add"
          needsNetwork
          onPress={() => navigation.navigate('AdvisoryEditor')}
        />
      }
    >
      <PagedList
        query={query}
        itemHeight={164}
        renderItem={(advisory) => (
          <AdvisoryCard
            advisory={advisory}
            onPress={() =>
              navigation.navigate('Advisory', { advisoryId: advisory.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="megaphone"
            title="No advisories"
            message="When weather or a closed road affects a destination, tell everyone who is going there at once."
          />
        }
      />
    </Screen>
  );
}
