import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ReviewContent } from '../../components/reviews/ReviewContent';
import { t } from '../../i18n/i18n';
import { Review } from '../../services/api/generatedApi';

interface PostedReviewProps {
  review: Review;
  onBack: () => void;
}

/** Replaces the review form once the booking has a review. */
export function PostedReview({ review, onBack }: PostedReviewProps): ReactNode {
  return (
    <Screen
      header={<Header title={t('reviews.yourReview')} onBack={onBack} />}
      footer={<Button label={t('common.done')} onPress={onBack} />}
    >
      <ScrollBody>
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title={t('reviews.postedTitle')}
          message={t('reviews.postedMessage')}
        />
        <Card>
          <ReviewContent review={review} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
