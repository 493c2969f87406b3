import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { Column } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAndroidBack } from '../../hooks/device/useAndroidBack';
import { useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { api, type Destination } from '../../services/api/generatedApi';
import { useServices } from '../../services/services';
import { formatDestinationText } from '../../utils/destinations';
import { DestinationDetails } from './DestinationDetails';
import { DestinationList } from './DestinationList';
import { DestinationPin } from './DestinationPin';
import { MapLayout } from './MapLayout';
import { calculateAnchorY } from './pinAnchors';

export function MapScreen(props: ScreenProps<'Map'>): ReactNode {
  const query = useQuery(api.endpoints.listDestinations, undefined);
  return (
    <QueryScreen
      query={query}
      title={t('map.title')}
      onBack={props.navigation.goBack}
      skeletonHeights={[340, 106, 106]}
    >
      {({ items }) => <LoadedMap {...props} destinations={items} />}
    </QueryScreen>
  );
}

function AndroidBackHandler({ onBack }: { onBack: () => void }): ReactNode {
  useAndroidBack(onBack);
  return null;
}

function LoadedMap({
  navigation,
  route,
  destinations,
}: ScreenProps<'Map'> & { destinations: Destination[] }): ReactNode {
  const { PinMap } = useServices();
  const isFocused = useIsFocused();
  const [selectedId, setSelectedId] = useState(route.params?.destinationId);
  const selectedDestination = destinations.find(({ id }) => id === selectedId);
  const clearSelection = (): void => setSelectedId(undefined);

  const content = selectedDestination ? (
    <>
      {isFocused && <AndroidBackHandler onBack={clearSelection} />}
      <DestinationDetails
        destination={selectedDestination}
        onOpenPackage={(packageId) =>
          navigation.navigate('Package', { packageId })
        }
        onClose={clearSelection}
      />
    </>
  ) : (
    <DestinationList destinations={destinations} onSelect={setSelectedId} />
  );

  if (!PinMap) {
    return (
      <Screen
        header={
          <Header
            title={t('map.title')}
            onBack={selectedDestination ? clearSelection : navigation.goBack}
          />
        }
      >
        <ScrollBody key={selectedId}>{content}</ScrollBody>
      </Screen>
    );
  }

  const pins = destinations.map((destination) => ({
    id: destination.id,
    label: t('map.pinLabel', { name: formatDestinationText(destination.name) }),
    lat: destination.lat,
    lon: destination.lon,
    anchorY: calculateAnchorY(destination, destinations),
    content: (
      <DestinationPin
        destination={destination}
        selected={destination.id === selectedId}
      />
    ),
  }));
  return (
    <MapLayout
      map={<PinMap pins={pins} onSelect={setSelectedId} />}
      contentKey={selectedId}
      onBack={navigation.goBack}
    >
      {!selectedDestination && (
        <Column>
          <Text role="heading" variant="title">
            {t('map.title')}
          </Text>
          <Text color="textSecondary">{t('map.hint')}</Text>
        </Column>
      )}
      {content}
    </MapLayout>
  );
}
