import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Price } from '../../../components/catalogue/Price';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Column, Row } from '../../../components/layout/Flex';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Screen } from '../../../components/layout/Screen';
import { combineQueries, useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  type Destination,
  type RefundTier,
  type TravelPackage,
} from '../../../services/api/generatedApi';
import { createThemedStyles } from '../../../theme/theme';
import { PackageContent } from '../../package/PackageContent';
import {
  findDraftCover,
  listDescribedDays,
  toPackageInput,
  type PackageValues,
} from './packageValues';
import { buildPlainRateCard } from '../../../utils/plainRateCard';

const SKELETON_HEIGHTS = [240, 76, 200];

export function PackagePreviewScreen({
  navigation,
  route,
}: ScreenProps<'PackagePreview'>): ReactNode {
  const query = useQuery(api.endpoints.previewPackage, {
    id: route.params.packageId,
  });
  return (
    <QueryScreen
      query={query}
      title="Preview"
      onBack={navigation.goBack}
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {(travelPackage) => (
        <Preview travelPackage={travelPackage} onBack={navigation.goBack} />
      )}
    </QueryScreen>
  );
}

/** Previews a package that the server does not have yet. */
export function DraftPreview({
  values,
  onBack,
}: {
  values: PackageValues;
  onBack: () => void;
}): ReactNode {
  const query = combineQueries(
    useQuery(api.endpoints.listDestinations, undefined),
    useQuery(api.endpoints.getOperator, undefined),
  );
  return (
    <QueryScreen
      query={query}
      title="Preview"
      onBack={onBack}
      skeletonHeights={SKELETON_HEIGHTS}
    >
      {([destinations, { refundPolicy }]) => (
        <Preview
          travelPackage={buildDraftPackage(
            values,
            destinations.items,
            refundPolicy,
          )}
          onBack={onBack}
        />
      )}
    </QueryScreen>
  );
}

function buildDraftPackage(
  values: PackageValues,
  destinations: Destination[],
  refundPolicy: RefundTier[],
): TravelPackage {
  const { pictures, destinationIds } = values;
  const input = toPackageInput(values);
  return {
    ...buildPlainRateCard({ ...input, id: '' }),
    ...input,
    id: '',
    shareUrl: '',
    pictures,
    cover: findDraftCover(values, destinations) ?? null,
    images: pictures.map(({ fullUrl }) => fullUrl),
    itinerary: listDescribedDays(values),
    destinationNames: destinationIds.flatMap(
      (destinationId) =>
        destinations.find(({ id }) => id === destinationId)?.name ?? [],
    ),
    refundPolicy,
    deal: null,
    departures: [],
    nextDepartureDate: null,
    firstOpenDate: values.availability?.startDate ?? null,
    seatsLeft: 0,
    ratingAvg: 0,
    ratingCount: 0,
  };
}

function Preview({
  travelPackage,
  onBack,
}: {
  travelPackage: TravelPackage;
  onBack: () => void;
}): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen
      footer={
        <Row wrap gap={16}>
          <Column>
            <Row wrap gap={6} align="baseline">
              <Price
                listPricePaise={travelPackage.pricePerPersonPaise}
                deal={travelPackage.deal}
              />
            </Row>
            <Text variant="caption" color="textSecondary">
              per person
            </Text>
          </Column>
          <Button grow variant="tonal" label="Close preview" onPress={onBack} />
        </Row>
      }
    >
      <PackageContent travelPackage={travelPackage} />
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The status bar is light, and light content scrolls under it.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.scrim,
  },
}));
