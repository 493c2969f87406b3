import { useState, type ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Row } from '../../components/layout/Flex';
import { Header } from '../../components/layout/Header';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ReviewInvitation } from '../../components/reviews/BookingReviewPrompt';
import { RatingSummaryCard } from '../../components/reviews/RatingSummaryCard';
import { usePagedQuery } from '../../hooks/queries/usePagedQuery';
import { useQuery } from '../../hooks/queries/useQuery';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import {
  api,
  type HiddenAuthor,
  type Review,
} from '../../services/api/generatedApi';
import { PublicReviewItem } from './PublicReviewItem';
import { ReportSheet } from './ReportSheet';
import { ReviewOptionsSheet } from './ReviewOptionsSheet';
import { UnhideAuthorButton } from './UnhideAuthorButton';

interface OpenSheet {
  name: 'options' | 'report';
  review: Review;
}

export function PackageReviewsScreen({
  navigation,
  route,
}: ScreenProps<'Reviews'>): ReactNode {
  const args = { id: route.params.packageId };
  const { data: travelPackage } = useQuery(api.endpoints.getPackage, args);
  const summaryQuery = useQuery(api.endpoints.getReviewSummary, args);
  const reviews = usePagedQuery(api.endpoints.listReviews, args);
  const runSignedIn = useSignInGate();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [hiddenAuthor, setHiddenAuthor] = useState<HiddenAuthor>();

  const summary = summaryQuery.data;
  const hasRatings = summary !== undefined && summary.ratingCount > 0;
  const bookingId = summary?.reviewableBookingId;
  const closeSheet = (): void => setSheet(undefined);

  function openHiddenAuthors(): void {
    setHiddenAuthor(undefined);
    navigation.navigate('HiddenAuthors');
  }

  return (
    <Screen
      header={
        <Header
          title={t('reviews.title')}
          subtitle={travelPackage?.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        hiddenAuthor && (
          <Row gap={12}>
            <Text grow aria-live="polite">
              {t('reviews.authorHidden', { name: hiddenAuthor.authorName })}
            </Text>
            <UnhideAuthorButton
              author={hiddenAuthor}
              label={t('reviews.undo')}
              onUnhidden={() => setHiddenAuthor(undefined)}
            />
          </Row>
        )
      }
    >
      <PagedList
        query={{
          ...reviews,
          refetch: () =>
            Promise.all([reviews.refetch(), summaryQuery.refetch()]),
        }}
        itemHeight={180}
        header={
          <>
            {hasRatings && <RatingSummaryCard summary={summary} />}
            {bookingId ? (
              <ReviewInvitation
                onWrite={() =>
                  navigation.navigate('ReviewEditor', { bookingId })
                }
              />
            ) : null}
          </>
        }
        renderItem={(review) => (
          <PublicReviewItem
            review={review}
            onOpenOptions={() =>
              runSignedIn(() => setSheet({ name: 'options', review }))
            }
          />
        )}
        empty={
          hasRatings ? (
            <EmptyState
              icon="eye-off-outline"
              tone="neutral"
              title={t('reviews.allHiddenTitle')}
              message={t('reviews.allHiddenMessage')}
              action={{
                label: t('reviews.seeHiddenAuthors'),
                onPress: openHiddenAuthors,
              }}
            />
          ) : (
            <EmptyState
              icon="star"
              title={t('reviews.emptyTitle')}
              message={t('reviews.emptyMessage')}
            />
          )
        }
      />
      {sheet?.name === 'options' && (
        <ReviewOptionsSheet
          review={sheet.review}
          onReport={() => setSheet({ ...sheet, name: 'report' })}
          onAuthorHidden={setHiddenAuthor}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'report' && (
        <ReportSheet reviewId={sheet.review.id} onClose={closeSheet} />
      )}
    </Screen>
  );
}
