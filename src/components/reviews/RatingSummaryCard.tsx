import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ReviewSummary } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/text';
import { ProgressBar } from '../content/ProgressBar';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';

export function RatingSummaryCard({
  summary,
}: {
  summary: ReviewSummary;
}): ReactNode {
  const average = summary.ratingAvg.toFixed(1);
  const travellers = formatCount(summary.ratingCount, 'traveller');
  return (
    <Card>
      <Row gap={18}>
        <Column
          accessible
          aria-label={`Rated ${average} out of 5 by ${travellers}`}
          align="center"
          style={styles.average}
        >
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {average}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {travellers}
          </Text>
        </Column>
        <Column grow gap={2}>
          {summary.distribution.map(({ rating, count }) => (
            <Row key={rating}>
              <Text
                aria-hidden
                variant="caption"
                color="textSecondary"
                style={styles.rating}
              >
                {rating}
              </Text>
              <Column grow>
                <ProgressBar
                  label={`${formatCount(rating, 'star')}: ${formatCount(count, 'review')}`}
                  value={count}
                  max={summary.ratingCount}
                />
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { minWidth: 72, maxWidth: '50%' },
  rating: { fontVariant: ['tabular-nums'] },
});
