import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenProps } from '../../../routes/screenProps';
import { SectionTabs } from '../catalogue/SectionTabs';
import { HotelList } from '../hotels/HotelList';
import { DriverList } from './DriverList';

const SECTIONS = ['Drivers', 'Hotels'] as const;

export function SuppliersScreen({
  navigation,
}: ScreenProps<'Suppliers'>): ReactNode {
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('Drivers');
  const addActions = {
    Drivers: {
      label: 'New driver',
      onPress: () => navigation.navigate('DriverEditor', {}),
    },
    Hotels: {
      label: 'New hotel',
      onPress: () => navigation.navigate('HotelEditor', {}),
    },
  };
  return (
    <Screen
      header={
        <Header
          title="Suppliers"
          onBack={navigation.goBack}
          actions={
            <IconButton variant="header" icon="add" {...addActions[section]} />
          }
        >
          <SectionTabs
            labels={SECTIONS}
            selectedLabel={section}
            onSelect={setSection}
          />
        </Header>
      }
    >
      {section === 'Drivers' ? (
        <DriverList
          onAdd={addActions.Drivers.onPress}
          onOpen={(driverId) =>
            navigation.navigate('DriverEditor', { driverId })
          }
        />
      ) : (
        <HotelList
          onAdd={addActions.Hotels.onPress}
          onOpen={(hotelId) => navigation.navigate('HotelEditor', { hotelId })}
        />
      )}
    </Screen>
  );
}
