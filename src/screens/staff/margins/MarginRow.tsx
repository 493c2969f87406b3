import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Column, Row } from '../../../components/layout/Flex';
import { TONES, type Tone } from '../../../theme/colors';
import { radii } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { formatRupees } from '../../../utils/money';
import { StyleSheet } from 'react-native';

export interface Margin {
  revenuePaise: number;
  marginPaise: number;
  hasMissingCosts: boolean;
}

export function getMarginTone({ marginPaise, hasMissingCosts }: Margin): Tone {
  if (marginPaise < 0) return 'error';
  return hasMissingCosts ? 'warning' : 'success';
}

/** Undefined when the percentage would mislead or divide by zero. */
export function describeMarginShare({
  revenuePaise,
  marginPaise,
  hasMissingCosts,
}: Margin): string | undefined {
  if (hasMissingCosts || revenuePaise === 0) return undefined;
  return `${Math.round((marginPaise * 100) / revenuePaise)}% of sales`;
}

/** The last row of a sum of revenue and costs. */
export function MarginRow({ margin }: { margin: Margin }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[getMarginTone(margin)];
  const label = margin.hasMissingCosts ? 'Margin so far' : 'Margin';
  const amount = formatRupees(margin.marginPaise);
  const share = describeMarginShare(margin);
  return (
    <Row
      accessible
      aria-label={`${label}: ${amount}`}
      wrap
      justify="space-between"
      style={[styles.row, { backgroundColor: colors[background] }]}
    >
      <Column>
        <Text variant="bodyStrong">{label}</Text>
        {share && <Text variant="caption">{share}</Text>}
      </Column>
      <Text variant="heading" color={foreground}>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -8,
    paddingHorizontal: 8,
    paddingVertical: 10,
    borderRadius: radii.field,
  },
});
