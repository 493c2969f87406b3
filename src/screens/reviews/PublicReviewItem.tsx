import type { ReactNode } from 'react';
import { Badge } from '../../components/content/Badge';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { ReviewContent } from '../../components/reviews/ReviewContent';
import { t } from '../../i18n/i18n';
import type { Review } from '../../services/api/generatedApi';
import { HelpfulButton } from './HelpfulButton';

interface PublicReviewItemProps {
  review: Review;
  onOpenOptions: () => void;
}

export function PublicReviewItem({
  review,
  onOpenOptions,
}: PublicReviewItemProps): ReactNode {
  if (review.isMine) {
    return (
      <Card>
        <ReviewContent review={review} />
        {review.helpfulCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('reviews.helpfulCount', { count: review.helpfulCount })}
          </Text>
        )}
      </Card>
    );
  }
  return (
    <Card>
      <ReviewContent
        review={review}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('reviews.optionsLabel', { name: review.authorName })}
            variant="plain"
            iconColor="textSecondary"
            onPress={onOpenOptions}
          />
        }
      />
      <Row wrap justify="space-between">
        <HelpfulButton review={review} />
        {review.isReportedByMe && (
          <Badge tone="neutral" icon="flag" label={t('reviews.reported')} />
        )}
      </Row>
    </Card>
  );
}
