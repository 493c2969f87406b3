import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/i18n';
import type { ReviewSummary } from '../../services/api/generatedApi';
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
  const travellers = t('common.travellerCount', { count: summary.ratingCount });
  return (
    <Card>
      <Row gap={18}>
        <Column
          accessible
          aria-label={t('reviews.summaryLabel', {
            average,
            count: summary.ratingCount,
          })}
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
                  label={`${t('reviews.starCount', { count: rating })}: ${t('reviews.reviewCount', { count })}`}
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
