import type { ReactNode } from 'react';
import {
  PACKAGE_CARD_HEIGHT,
  PackageCard,
} from '../../components/catalogue/PackageCard';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SignInPrompt } from '../../components/feedback/SignInPrompt';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { useIsSignedIn } from '../../hooks/session/useSession';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { api } from '../../services/api/generatedApi';

// The server returns the whole wishlist in one response.
const SINGLE_PAGE = {
  hasMore: false,
  nextPageFailure: undefined,
  loadNextPage: (): void => {},
};

export function WishlistScreen({
  navigation,
}: ScreenProps<'Wishlist'>): ReactNode {
  const isSignedIn = useIsSignedIn();
  const wishlist = useQuery(
    api.endpoints.listWishlist,
    isSignedIn ? undefined : skipToken,
  );
  return (
    <Screen
      hasTrips={Boolean(wishlist.data?.items.length)}
      header={<Header title={t('wishlist.title')} onBack={navigation.goBack} />}
    >
      {isSignedIn ? (
        <PagedList
          query={{ ...wishlist, ...SINGLE_PAGE }}
          itemHeight={PACKAGE_CARD_HEIGHT}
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
              icon="heart"
              title={t('wishlist.emptyTitle')}
              message={t('wishlist.emptyMessage')}
              action={{
                label: t('catalogue.browsePackages'),
                onPress: () =>
                  navigation.popTo('Main', { screen: 'Explore', params: {} }),
              }}
            />
          }
        />
      ) : (
        <SignInPrompt
          icon="heart"
          title={t('wishlist.guestTitle')}
          message={t('wishlist.guestMessage')}
        />
      )}
    </Screen>
  );
}
