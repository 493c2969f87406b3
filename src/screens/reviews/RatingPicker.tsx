import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { FieldError } from '../../components/forms/FieldFrame';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { RATINGS } from '../../components/reviews/RatingStars';
import { t } from '../../i18n/i18n';

const KEYS_BY_RATING = [
  'reviews.ratingPoor',
  'reviews.ratingFair',
  'reviews.ratingGood',
  'reviews.ratingVeryGood',
  'reviews.ratingWonderful',
] as const;

interface RatingPickerProps {
  /** 0 until a star is chosen. */
  value: number;
  error: string | undefined;
  onChange: (rating: number) => void;
}

export function RatingPicker({
  value,
  error,
  onChange,
}: RatingPickerProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="subheading" align="center">
        {t('reviews.invitationTitle')}
      </Text>
      <Row role="radiogroup" aria-label={t('reviews.rating')} gap={0}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('reviews.starCount', { count: rating })}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={styles.star}
          >
            {rating <= value ? (
              <Icon name="star" size={36} color="star" />
            ) : (
              <Icon name="star-outline" size={36} />
            )}
          </Touchable>
        ))}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text color="textSecondary">
          {t(KEYS_BY_RATING[value - 1] ?? 'reviews.ratingPrompt')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4 },
  star: { padding: 6 },
});
