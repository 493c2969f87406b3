import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DestinationAdvisories } from '../../components/advisories/DestinationAdvisories';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ReviewsSection } from '../../components/reviews/ReviewsSection';
import { useTierPricePaise } from '../../hooks/catalogue/useActiveDeal';
import { useQuery } from '../../hooks/queries/useQuery';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import type { ScreenProps } from '../../routes/screenProps';
import { t } from '../../i18n/i18n';
import { api, type TravelPackage } from '../../services/api/generatedApi';
import { GALLERY_HEIGHT } from './Gallery';
import { PackageContent } from './PackageContent';
import { PackageTopBar } from './PackageTopBar';
import { PriceFooter } from './PriceFooter';
import { useTripOptions } from './useTripOptions';

// The top bar's own height, plus the panel edge that overlaps the gallery.
const TOP_BAR_CLEARANCE = 100;

export function TravelPackageScreen(props: ScreenProps<'Package'>): ReactNode {
  const { packageId, departureId } = props.route.params;
  const query = useQuery(api.endpoints.getPackage, { id: packageId });
  const isWithdrawn = query.failure?.code === 'not_found';
  return (
    <QueryScreen
      query={isWithdrawn ? { ...query, data: undefined } : query}
      title={t('travelPackage.title')}
      onBack={props.navigation.goBack}
      skeletonHeights={[210, 90, 84, 120]}
    >
      {(travelPackage: TravelPackage) => (
        <LoadedPackage
          key={`${packageId}/${departureId}`}
          {...props}
          travelPackage={travelPackage}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}

interface LoadedPackageProps extends ScreenProps<'Package'> {
  travelPackage: TravelPackage;
  onRefresh: () => Promise<unknown>;
}

function LoadedPackage({
  navigation,
  route,
  travelPackage,
  onRefresh,
}: LoadedPackageProps): ReactNode {
  const { packageId, travellerCount, startDate, minStartDate } = route.params;
  const runSignedIn = useSignInGate();
  const galleryEndOffset =
    GALLERY_HEIGHT - useSafeAreaInsets().top - TOP_BAR_CLEARANCE;
  const [isOverGallery, setIsOverGallery] = useState(true);
  const options = useTripOptions(travelPackage, route.params);
  const shownPricePaise = useTierPricePaise(travelPackage, options.tierId);
  const departure = options.isPrivate
    ? undefined
    : options.departureSelection.selectedDeparture;

  function openReviews(): void {
    navigation.navigate('Reviews', { packageId });
  }

  function openBookingForm(): void {
    navigation.navigate('BookingForm', {
      packageId,
      departureId: departure?.id,
      startDate: options.isPrivate ? startDate : undefined,
      minStartDate,
      tierId: options.tierId,
      travellers: travellerCount,
      shownPricePaise,
    });
  }

  return (
    <Screen
      hasTrips
      header={
        <PackageTopBar
          travelPackage={travelPackage}
          isOverGallery={isOverGallery}
          onBack={navigation.goBack}
        />
      }
      footer={
        <PriceFooter
          travelPackage={travelPackage}
          options={options}
          onBook={() => runSignedIn(openBookingForm)}
          onOpenChat={() => runSignedIn(() => navigation.navigate('Chat'))}
        />
      }
    >
      <PackageContent
        travelPackage={travelPackage}
        options={options}
        advisories={
          <DestinationAdvisories
            destinationIds={travelPackage.destinationIds}
          />
        }
        reviews={
          <ReviewsSection packageId={packageId} onSeeAll={openReviews} />
        }
        onAsk={() =>
          navigation.navigate('Enquiry', {
            packageId,
            startDate: departure?.startDate ?? startDate,
            travellers: travellerCount,
          })
        }
        onOpenReviews={openReviews}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          setIsOverGallery(nativeEvent.contentOffset.y < galleryEndOffset)
        }
      />
    </Screen>
  );
}
