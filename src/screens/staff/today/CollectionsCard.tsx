import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsExtraNarrow } from '../../../hooks/device/useIsNarrow';
import type { TodaySummary } from '../../../services/api/generatedApi';
import { sizes } from '../../../theme/metrics';
import { formatRupees } from '../../../utils/money';
import { CollectionsChart } from './CollectionsChart';

interface CollectionsCardProps {
  summary: TodaySummary;
  onOpenBalances: () => void;
  onOpenSupplierBalances: () => void;
}

export function CollectionsCard({
  summary,
  onOpenBalances,
  onOpenSupplierBalances,
}: CollectionsCardProps): ReactNode {
  const isExtraNarrow = useIsExtraNarrow();
  const collected = formatRupees(summary.collectedPaise);
  const due = formatRupees(summary.duePaise);
  const { supplierOwedPaise = 0 } = summary;
  const owed = formatRupees(supplierOwedPaise);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column accessible aria-label={`Collected, last 7 days: ${collected}`}>
          <Text variant="caption" color="textSecondary">
            Collected, last 7 days
          </Text>
          <Text variant="title" maxFontSizeMultiplier={1.5}>
            {collected}
          </Text>
        </Column>
        <Touchable
          aria-label={`Still due: ${due}`}
          onPress={onOpenBalances}
          style={[styles.due, isExtraNarrow && styles.dueBelow]}
        >
          <Row gap={2}>
            <Text variant="caption" color="textSecondary">
              Still due
            </Text>
            <Icon name="chevron-forward" size={12} />
          </Row>
          <Text variant="subheading">{due}</Text>
        </Touchable>
      </Row>
      <CollectionsChart days={summary.collectedByDay} today={summary.date} />
      {supplierOwedPaise > 0 && (
        <Touchable
          aria-label={`We owe suppliers: ${owed}`}
          onPress={onOpenSupplierBalances}
          style={styles.owed}
        >
          <Text grow color="textSecondary">
            We owe suppliers
          </Text>
          <Text variant="subheading">{owed}</Text>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  due: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    gap: 2,
  },
  owed: {
    minHeight: sizes.touchTarget,
    marginBottom: -8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  dueBelow: { width: '100%', alignItems: 'flex-start' },
});
