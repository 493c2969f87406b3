import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Flex';

export function AverageRating({ value }: { value: number }): ReactNode {
  const rating = value.toFixed(1);
  return (
    <Row gap={4}>
      <Icon name="star" size={15} color="star" />
      <Text
        variant="bodyStrong"
        aria-label={t('catalogue.ratingLabel', { rating })}
      >
        {rating}
      </Text>
    </Row>
  );
}
