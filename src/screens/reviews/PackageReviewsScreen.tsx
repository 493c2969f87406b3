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
          title="Reviews"
          subtitle={travelPackage?.title}
          onBack={navigation.goBack}
        />
      }
      footer={
        hiddenAuthor && (
          <Row gap={12}>
            <Text
              grow
              aria-live="polite"
            >{`Reviews by ${hiddenAuthor.authorName} are hidden for you.`}</Text>
            <UnhideAuthorButton
              author={hiddenAuthor}
              label="Undo"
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
              title="No reviews to show"
              message="You have hidden everyone who reviewed this trip."
              action={{
                label: 'See hidden reviewers',
                onPress: openHiddenAuthors,
              }}
            />
          ) : (
            <EmptyState
              icon="star"
              title="No reviews yet"
              message="Only travellers who have completed this trip can write one."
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
