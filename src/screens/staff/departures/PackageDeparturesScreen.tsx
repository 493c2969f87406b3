import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  type ListPackageDeparturesApiArg,
} from '../../../services/api/generatedApi';
import { PackageDepartureCard } from './PackageDepartureCard';

const PERIODS: ChipOption<ListPackageDeparturesApiArg['period']>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function PackageDeparturesScreen({
  navigation,
  route,
}: ScreenProps<'PackageDepartures'>): ReactNode {
  const { packageId } = route.params;
  const [period, setPeriod] =
    useState<ListPackageDeparturesApiArg['period']>('upcoming');
  const travelPackage = useQuery(api.endpoints.getEditablePackage, {
    id: packageId,
  }).data;
  const query = usePagedQuery(api.endpoints.listPackageDepartures, {
    id: packageId,
    period,
  });
  return (
    <Screen
      header={
        <Header
          title="Departures"
          subtitle={travelPackage?.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          icon="add"
          label="Add departures"
          onPress={() => navigation.navigate('DepartureEditor', { packageId })}
        />
      }
    >
      <PagedList
        query={query}
        itemHeight={150}
        header={
          <ChipOptions
            options={PERIODS}
            selectedValue={period}
            onChange={setPeriod}
          />
        }
        renderItem={(departure) => (
          <PackageDepartureCard
            departure={departure}
            isPast={period === 'past'}
            onEdit={() =>
              navigation.navigate('DepartureEditor', {
                packageId,
                departureId: departure.id,
              })
            }
            onOpenManifest={() =>
              navigation.navigate('Manifest', { departureId: departure.id })
            }
          />
        )}
        empty={
          period === 'upcoming' ? (
            <EmptyState
              icon="calendar"
              title="No upcoming dates"
              message="Add one date, or repeat it weekly for the whole season."
            />
          ) : (
            <EmptyState
              icon="time"
              title="No past departures"
              message="Trips that have left are kept here, with their manifests."
            />
          )
        }
      />
    </Screen>
  );
}
