import type { ReactNode } from 'react';
import { Icon } from '../content/Icon';
import { Row } from '../layout/Flex';

export const RATINGS = [1, 2, 3, 4, 5];

export function RatingStars({ rating }: { rating: number }): ReactNode {
  return (
    <Row accessible role="img" aria-label={`${rating} out of 5 stars`} gap={2}>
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
