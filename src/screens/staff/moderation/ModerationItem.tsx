import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { TextButton } from '../../../components/controls/TextButton';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { getReportReasonLabel } from '../../../components/reviews/reportReasons';
import { ReviewContent } from '../../../components/reviews/ReviewContent';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import type { StaffReview } from '../../../services/api/generatedApi';
import { formatCount } from '../../../utils/text';
import { useModeration, type ModerationAction } from './useModeration';

interface ModerationItemProps {
  review: StaffReview;
  onHide: () => void;
  onReply: () => void;
  onOpenBooking: () => void;
}

export function ModerationItem({
  review,
  onHide,
  onReply,
  onOpenBooking,
}: ModerationItemProps): ReactNode {
  const isHidden = review.status === 'hidden';
  const isReported = review.openReportCount > 0;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="subheading">{review.packageTitle}</Text>
        <TextButton
          label={review.bookingCode}
          accessibilityLabel={`Open booking ${review.bookingCode}`}
          onPress={onOpenBooking}
        />
      </Row>
      {isReported && (
        <Notice
          tone="warning"
          icon="flag"
          title={formatCount(review.openReportCount, 'report')}
          message={review.openReportReasons
            .map(getReportReasonLabel)
            .join(' · ')}
        />
      )}
      {isHidden && (
        <Notice icon="eye-off-outline" message="Hidden from travellers" />
      )}
      <ReviewContent
        review={{ ...review, authorName: review.authorFullName }}
      />
      <Row wrap>
        <Button
          compact
          grow
          needsNetwork
          variant="tonal"
          label={review.replyText === null ? 'Reply' : 'Edit reply'}
          onPress={onReply}
        />
        {isReported && (
          <ModerationButton
            reviewId={review.id}
            action="dismiss_reports"
            label="Keep"
          />
        )}
        {isHidden ? (
          <ModerationButton
            reviewId={review.id}
            action="restore"
            label="Restore"
          />
        ) : (
          <Button
            compact
            grow
            needsNetwork
            variant="danger"
            label="Hide"
            onPress={onHide}
          />
        )}
      </Row>
    </Card>
  );
}

interface ModerationButtonProps {
  reviewId: string;
  action: ModerationAction;
  label: string;
}

function ModerationButton({
  reviewId,
  action,
  label,
}: ModerationButtonProps): ReactNode {
  const { showFailure } = useToast();
  const { submit, isSubmitting } = useSubmit(useModeration(), showFailure);
  return (
    <Button
      compact
      grow
      needsNetwork
      variant="tonal"
      label={label}
      loading={isSubmitting}
      onPress={() => submit(reviewId, action)}
    />
  );
}
