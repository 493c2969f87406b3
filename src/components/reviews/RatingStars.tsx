import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { Icon } from '../content/Icon';
import { Row } from '../layout/Flex';

export const RATINGS = [1, 2, 3, 4, 5];

export function RatingStars({ rating }: { rating: number }): ReactNode {
  return (
    <Row
      accessible
      role="img"
      aria-label={t('reviews.starsLabel', { rating })}
      gap={2}
    >
      {RATINGS.map((value) => (
        <Icon
          key={value}
          name={value <= rating ? 'star' : 'star-outline'}
          size={16}
          color="star"
        />
      ))}
    </Row>
  );
}
