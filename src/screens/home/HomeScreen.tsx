import type { ReactNode } from 'react';
import { QueryView } from '../../components/feedback/QueryView';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Section } from '../../components/layout/Section';
import { useQuery } from '../../hooks/useQuery';
import type { TabScreenProps } from '../../navigation/routes';
import { api } from '../../services/api/generatedApi';
import { CategoryTiles } from './CategoryTiles';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const categories = useQuery(api.endpoints.listCategories, undefined);
  return (
    <Screen isTab header={<Header title="Kashmir is calling" />}>
      <ScrollBody onRefresh={categories.refetch}>
        <Section
          title="Travel your way"
          action={{
            label: 'See all',
            onPress: () => navigation.navigate('Explore'),
          }}
        >
          <QueryView inline query={categories} skeletonHeights={[124, 124]}>
            {({ items }) => (
              <CategoryTiles
                categories={items}
                onSelect={(category) =>
                  navigation.navigate('Explore', { category })
                }
              />
            )}
          </QueryView>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
