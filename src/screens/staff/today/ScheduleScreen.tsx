import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import {
  ChipOptions,
  type ChipOption,
} from '../../../components/operations/ChipOptions';
import { ScheduledDepartureCard } from '../../../components/operations/ScheduledDepartureCard';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  type ListScheduleApiArg,
} from '../../../services/api/generatedApi';

type ScheduleScope = NonNullable<ListScheduleApiArg['scope']>;

const SCOPE_OPTIONS: ChipOption<ScheduleScope>[] = [
  { value: 'booked', label: 'With travellers' },
  { value: 'all', label: 'All dates' },
];

export function ScheduleScreen({
  navigation,
}: ScreenProps<'Schedule'>): ReactNode {
  const [scope, setScope] = useState<ScheduleScope>('booked');
  const departures = usePagedQuery(api.endpoints.listSchedule, { scope });

  const emptyState =
    scope === 'booked' ? (
      <EmptyState
        icon="calendar"
        title="Nobody is booked yet"
        message="A departure appears here with its first booking."
        action={{ label: 'Show all dates', onPress: () => setScope('all') }}
      />
    ) : (
      <EmptyState
        icon="calendar"
        title="No dates on sale"
        message="Add departures to a package, and they appear here."
        action={{
          label: 'Open the catalogue',
          onPress: () => navigation.popTo('Main', { screen: 'Catalogue' }),
        }}
      />
    );

  return (
    <Screen header={<Header title="Departures" onBack={navigation.goBack} />}>
      <PagedList
        query={departures}
        itemHeight={106}
        header={
          <ChipOptions
            options={SCOPE_OPTIONS}
            selectedValue={scope}
            onChange={setScope}
          />
        }
        renderItem={(departure) => (
          <ScheduledDepartureCard
            departure={departure}
            onPress={() =>
              navigation.navigate('Manifest', { departureId: departure.id })
            }
          />
        )}
        empty={emptyState}
      />
    </Screen>
  );
}
