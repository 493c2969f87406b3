import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyCatalogue } from '../../components/catalogue/EmptyCatalogue';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StatusBarBackground } from '../../components/layout/ScrollingHeader';
import { ReferralCard } from '../../components/rewards/ReferralCard';
import { StreakCard } from '../../components/rewards/StreakCard';
import { useQuery } from '../../hooks/queries/useQuery';
import { useRefreshControl } from '../../hooks/queries/useRefreshControl';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { t } from '../../i18n/i18n';
import type { TabScreenProps } from '../../routes/screenProps';
import { addTagTypes as allTags, api } from '../../services/api/generatedApi';
import { useAppDispatch } from '../../store/store';
import { spacing } from '../../theme/metrics';
import { CATEGORY_TILE_HEIGHT, CategoryTiles } from './CategoryTiles';
import { FLASH_DEAL_CARD_HEIGHT, FlashDealCard } from './FlashDealCard';
import { HomeCarousels } from './HomeCarousels';
import { HomeHeader } from './HomeHeader';
import { NextTrip } from './NextTrip';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const dispatch = useAppDispatch();
  const runSignedIn = useSignInGate();
  const deals = useQuery(api.endpoints.listPackages, { dealOnly: true });
  const categories = useQuery(api.endpoints.listCategories, undefined);
  const featured = useQuery(api.endpoints.listPackages, { featured: true });
  const destinations = useQuery(api.endpoints.listDestinations, undefined);
  const reels = useQuery(api.endpoints.listReels, {});
  const refreshControl = useRefreshControl(refetchAll);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const [hasScrolled, setHasScrolled] = useState(false);

  const dealPackages = deals.data?.items ?? [];
  const dealPackage =
    dealPackages.find(
      ({ seatsLeft, firstOpenDate }) => seatsLeft > 0 || firstOpenDate,
    ) ?? dealPackages[0];
  const isLoadingDeals = !deals.data && !deals.failure;
  const isCatalogueEmpty = categories.data?.items.length === 0;

  function refetchAll(): Promise<unknown> {
    dispatch(api.util.invalidateTags([...allTags]));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  const openPackage = (packageId: string): void =>
    navigation.navigate('Package', { packageId });
  const openAllPackages = (): void => navigation.navigate('Explore', {});
  const openMap = (destinationId?: string): void =>
    navigation.navigate('Map', { destinationId });

  return (
    <Screen
      isTab
      hasTrips={Boolean(categories.data?.items.length)}
      header={<StatusBarBackground />}
    >
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        onScroll={() => setHasScrolled(true)}
        scrollEventThrottle={200}
        contentContainerStyle={styles.content}
      >
        <HomeHeader
          onOpenWishlist={() => navigation.navigate('Wishlist')}
          onOpenChat={() => runSignedIn(() => navigation.navigate('Chat'))}
          onOpenSearch={() =>
            navigation.navigate('Explore', { shouldFocusSearch: true })
          }
          onOpenMap={openMap}
        />
        <View style={styles.padded}>
          <NextTrip
            onOpenBooking={(bookingId) =>
              navigation.navigate('Tracker', { bookingId })
            }
          />
          {isLoadingDeals && <Skeleton heights={[FLASH_DEAL_CARD_HEIGHT]} />}
          {deals.data && dealPackage && (
            <FlashDealCard
              travelPackage={dealPackage}
              activeDealCount={deals.data.totalCount}
              onOpenPackage={openPackage}
              onOpenAllDeals={() =>
                navigation.navigate('Explore', { dealOnly: true })
              }
            />
          )}
          <StreakCard onOpenRewards={() => navigation.navigate('Rewards')} />
          {isCatalogueEmpty ? (
            <View style={styles.emptyCatalogue}>
              <EmptyCatalogue onOpenMap={openMap} />
            </View>
          ) : (
            <Section
              title={t('home.categoriesTitle')}
              action={{ label: t('common.seeAll'), onPress: openAllPackages }}
            >
              <QueryView
                inline
                query={{ ...categories, refetch: refetchAll }}
                skeletonHeights={[CATEGORY_TILE_HEIGHT, CATEGORY_TILE_HEIGHT]}
              >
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
          )}
        </View>
        {/* The carousels measure their position, which depends on whether a deal shows. */}
        {!isLoadingDeals && !isCatalogueEmpty && (
          <HomeCarousels
            featuredPackages={featured.data?.items}
            destinations={destinations.data?.items}
            reels={reels.data?.items}
            hasParentScrolled={hasScrolled}
            onOpenPackage={openPackage}
            onOpenAllPackages={openAllPackages}
            onOpenMap={openMap}
            onOpenReels={(reelId) => navigation.navigate('Reels', { reelId })}
          />
        )}
        <View style={styles.padded}>
          <ReferralCard />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingBottom: 32 },
  padded: { gap: 16, paddingHorizontal: spacing.screen, paddingBottom: 8 },
  // EmptyState has the padding of a whole screen.
  emptyCatalogue: { margin: -spacing.screen, marginTop: -16 },
});
