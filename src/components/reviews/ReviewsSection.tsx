import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import { api } from '../../services/api/generatedApi';
import { Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { Card } from '../layout/Card';
import { Section } from '../layout/Section';
import { RatingSummaryCard } from './RatingSummaryCard';
import { ReviewContent } from './ReviewContent';

const EXCERPT_COUNT = 2;

interface ReviewsSectionProps {
  packageId: string;
  /** Absent in a preview, which has no navigation. */
  onSeeAll?: () => void;
}

/** A package's rating summary and its newest reviews. */
export function ReviewsSection({
  packageId,
  onSeeAll,
}: ReviewsSectionProps): ReactNode {
  const isOnline = useIsOnline();
  const summary = useQuery(api.endpoints.getReviewSummary, { id: packageId });
  const hasReviews = Boolean(summary.data?.ratingCount);
  const reviews = useQuery(
    api.endpoints.listReviews,
    hasReviews ? { id: packageId } : skipToken,
  );

  if (!summary.data && !isOnline) {
    return (
      <Section title={t('reviews.title')}>
        <Notice icon="cloud-offline-outline" message={t('reviews.offline')} />
      </Section>
    );
  }
  return (
    <Section
      title={t('reviews.title')}
      action={
        hasReviews && onSeeAll
          ? { label: t('common.seeAll'), onPress: onSeeAll }
          : undefined
      }
    >
      <QueryView inline query={summary} skeletonHeights={[122]}>
        {(data) =>
          hasReviews ? (
            <RatingSummaryCard summary={data} />
          ) : (
            <Notice
              icon="star-outline"
              title={t('reviews.emptyTitle')}
              message={t('reviews.emptyMessage')}
            />
          )
        }
      </QueryView>
      {reviews.data?.items.slice(0, EXCERPT_COUNT).map((review) => (
        <Card key={review.id} onPress={onSeeAll}>
          <ReviewContent isExcerpt review={review} />
        </Card>
      ))}
    </Section>
  );
}
