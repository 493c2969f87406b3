import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import type { TabScreenProps } from '../../../routes/screenProps';
import type { FlashDeal } from '../../../services/api/generatedApi';
import { DealList } from '../deals/DealList';
import { DestinationList } from '../destinations/DestinationList';
import { StaffReelList } from '../reels/StaffReelList';
import { SectionTabs } from './SectionTabs';
import { StaffPackageList } from './StaffPackageList';
import { HotelList } from '../hotels/HotelList';

const SECTIONS = [
  'Packages',
  'Hotels',
  'Deals',
  'Reels',
  'Destinations',
] as const;
type CatalogueSection = (typeof SECTIONS)[number];

export function CatalogueScreen({
  navigation,
}: TabScreenProps<'Catalogue'>): ReactNode {
  const [section, setSection] = useState<CatalogueSection>('Packages');
  const addActions = {
    Packages: {
      label: 'New package',
      onPress: () => navigation.navigate('PackageEditor', {}),
    },
    Hotels: {
      label: 'New hotel',
      onPress: () => navigation.navigate('HotelEditor', {}),
    },
    Destinations: {
      label: 'New destination',
      onPress: () => navigation.navigate('DestinationEditor', {}),
    },
    Deals: {
      label: 'New deal',
      onPress: () => navigation.navigate('DealEditor', {}),
    },
    Reels: {
      label: 'New reel',
      onPress: () => navigation.navigate('ReelEditor', {}),
    },
  };

  /** An ended deal cannot be edited, so it becomes the template of a new one. */
  function openDeal({ id, status, packageId, discountPct }: FlashDeal): void {
    navigation.navigate(
      'DealEditor',
      status === 'ended' ? { packageId, discountPct } : { dealId: id },
    );
  }

  return (
    <Screen
      isTab
      header={
        <Header
          title="Catalogue"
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
      {section === 'Packages' && (
        <StaffPackageList
          onAdd={addActions.Packages.onPress}
          onOpen={(packageId) =>
            navigation.navigate('PackageOverview', { packageId })
          }
        />
      )}
      {section === 'Hotels' && (
        <HotelList
          onAdd={addActions.Hotels.onPress}
          onOpen={(hotelId) => navigation.navigate('HotelEditor', { hotelId })}
        />
      )}
      {section === 'Deals' && (
        <DealList onAdd={addActions.Deals.onPress} onOpen={openDeal} />
      )}
      {section === 'Reels' && (
        <StaffReelList
          onAdd={addActions.Reels.onPress}
          onOpen={(reelId) => navigation.navigate('ReelEditor', { reelId })}
        />
      )}
      {section === 'Destinations' && (
        <DestinationList
          onOpen={(destinationId) =>
            navigation.navigate('DestinationEditor', { destinationId })
          }
        />
      )}
    </Screen>
  );
}
