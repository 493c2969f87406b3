import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import type { Review } from '../../services/api/generatedApi';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatDate } from '../../utils/dates';
import { Icon } from '../content/Icon';
import { InitialCircle } from '../content/InitialCircle';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';
import { RatingStars } from './RatingStars';

const EXCERPT_LINE_COUNT = 4;

interface ReviewContentProps {
  review: Review;
  /** Shortens the text and leaves out the reply. */
  isExcerpt?: boolean;
  /** Beside the author's name. */
  trailing?: ReactNode;
}

/** The rows of a card that shows one review. */
export function ReviewContent({
  review,
  isExcerpt,
  trailing,
}: ReviewContentProps): ReactNode {
  const styles = useStyles();
  const tripMonth = formatDate(`${review.tripMonth}-01`, 'MMMM yyyy');
  return (
    <>
      <Row gap={12}>
        <InitialCircle name={review.authorName} />
        <Column grow gap={2}>
          <Text variant="bodyStrong">
            {review.isMine
              ? t('reviews.ownAuthorName', { name: review.authorName })
              : review.authorName}
          </Text>
          <Row gap={4}>
            <Icon name="shield-checkmark" size={14} color="primary" />
            <Text variant="captionStrong" color="primary">
              {t('reviews.verifiedTraveller')}
            </Text>
          </Row>
        </Column>
        {trailing}
      </Row>
      <Column gap={6}>
        <Row wrap>
          <RatingStars rating={review.rating} />
          <Text variant="caption" color="textSecondary">
            {t('reviews.travelledIn', { tripMonth })}
          </Text>
        </Row>
        <Text numberOfLines={isExcerpt ? EXCERPT_LINE_COUNT : undefined}>
          {review.text}
        </Text>
      </Column>
      {review.replyText !== null && !isExcerpt && (
        <Column gap={4} style={styles.reply}>
          <Text variant="captionStrong" color="primary">
            {t('reviews.replyTitle')}
          </Text>
          <Text>{review.replyText}</Text>
        </Column>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  reply: {
    padding: 12,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
}));
