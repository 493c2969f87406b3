import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ReviewContent } from '../../components/reviews/ReviewContent';
import { Review } from '../../services/api/generatedApi';

interface PostedReviewProps {
  review: Review;
  onBack: () => void;
}

/** Replaces the review form once the booking has a review. */
export function PostedReview({ review, onBack }: PostedReviewProps): ReactNode {
  return (
    <Screen
      header={<Header title="Your review" onBack={onBack} />}
      footer={<Button label="Done" onPress={onBack} />}
    >
      <ScrollBody>
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title="Your review is posted"
          message="Thank you. This is the review that we received."
        />
        <Card>
          <ReviewContent review={review} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
