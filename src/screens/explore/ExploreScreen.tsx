import type { ReactNode } from 'react';
import {
  CATEGORIES,
  CATEGORY_LABELS,
} from '../../components/catalogue/categories';
import { PackageCard } from '../../components/catalogue/PackageCard';
import { Chip, ChipScroller } from '../../components/controls/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { TabScreenProps } from '../../navigation/routes';
import { api } from '../../services/api/generatedApi';

export function ExploreScreen({
  navigation,
  route,
}: TabScreenProps<'Explore'>): ReactNode {
  const selectedCategory = route.params?.category;
  const packages = usePagedQuery(api.endpoints.listPackages, {
    category: selectedCategory,
  });
  return (
    <Screen isTab header={<Header title="Explore" />}>
      <PagedList
        query={packages}
        itemHeight={106}
        header={
          <ChipScroller>
            {[undefined, ...CATEGORIES].map((category) => (
              <Chip
                key={category ?? 'all'}
                label={category ? CATEGORY_LABELS[category] : 'All'}
                selected={category === selectedCategory}
                onPress={() => navigation.setParams({ category })}
              />
            ))}
          </ChipScroller>
        }
        renderItem={(item) => (
          <PackageCard
            travelPackage={item}
            onPress={() =>
              navigation.navigate('Package', { packageId: item.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon="search"
            title="No packages match"
            message="Try another category."
          />
        }
      />
    </Screen>
  );
}
