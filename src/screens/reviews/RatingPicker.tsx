import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { FieldError } from '../../components/forms/FieldFrame';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Flex';
import { RATINGS } from '../../components/reviews/RatingStars';
import { formatCount } from '../../utils/text';

const LABELS_BY_RATING = [
  'Tap a star',
  'Poor',
  'Could be better',
  'Good',
  'Very good',
  'Wonderful',
];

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
        How was your trip?
      </Text>
      <Row role="radiogroup" aria-label="Rating" gap={0}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatCount(rating, 'star')}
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
        <Text color="textSecondary">{LABELS_BY_RATING[value]}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4 },
  star: { padding: 6 },
});
