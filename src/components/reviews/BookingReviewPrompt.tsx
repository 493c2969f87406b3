import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import {
  api,
  type Booking,
  type Review,
} from '../../services/api/generatedApi';
import { IconCircle } from '../content/IconCircle';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { Section } from '../layout/Section';
import { ReviewContent } from './ReviewContent';

interface BookingReviewPromptProps {
  booking: Pick<Booking, 'id' | 'status'>;
  onWrite: () => void;
}

/** For a completed booking: its review, or the invitation to write one. */
export function BookingReviewPrompt({
  booking,
  onWrite,
}: BookingReviewPromptProps): ReactNode {
  const isOnline = useIsOnline();
  const isCompleted = booking.status === 'completed';
  const query = useQuery(
    api.endpoints.getBookingReview,
    isCompleted ? { id: booking.id } : skipToken,
  );
  if (!isCompleted || (!query.data && !isOnline)) return null;

  return (
    <QueryView inline query={query} skeletonHeights={[140]}>
      {({ review, canReview }) =>
        review ? (
          <OwnReviewSection review={review} />
        ) : (
          canReview && <ReviewInvitation onWrite={onWrite} />
        )
      }
    </QueryView>
  );
}

function OwnReviewSection({ review }: { review: Review }): ReactNode {
  return (
    <Section title={t('reviews.yourReview')}>
      <Card>
        <ReviewContent review={review} />
        {review.status === 'hidden' && (
          <Notice
            tone="warning"
            icon="eye-off-outline"
            message={t('reviews.hiddenByStaff')}
          />
        )}
      </Card>
    </Section>
  );
}

export function ReviewInvitation({
  onWrite,
}: {
  onWrite: () => void;
}): ReactNode {
  return (
    <Card>
      <Row gap={12}>
        <IconCircle icon="star" tone="warning" />
        <Column grow gap={2}>
          <Text variant="subheading">{t('reviews.invitationTitle')}</Text>
          <Text color="textSecondary">{t('reviews.invitationMessage')}</Text>
        </Column>
      </Row>
      <Button
        compact
        label={t('reviews.write')}
        icon="create-outline"
        onPress={onWrite}
      />
    </Card>
  );
}
