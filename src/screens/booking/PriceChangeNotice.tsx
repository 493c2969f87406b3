import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { spacing } from '../../theme/metrics';
import { formatRupees } from '../../utils/money';

interface PriceChangeNoticeProps {
  /** Per person, as the traveller saw it when they chose to book. */
  shownPricePaise: number;
  currentPricePaise: number;
  onDismiss: () => void;
}

export function PriceChangeNotice({
  shownPricePaise,
  currentPricePaise,
  onDismiss,
}: PriceChangeNoticeProps): ReactNode {
  if (shownPricePaise === currentPricePaise) return null;
  return (
    <View style={styles.frame}>
      <Notice
        tone={currentPricePaise > shownPricePaise ? 'warning' : 'success'}
        icon="pricetag-outline"
        action={{ label: 'Got it', onPress: onDismiss }}
        message={`The price has changed from ${formatRupees(shownPricePaise)} to ${formatRupees(currentPricePaise)} per person.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.screen, paddingTop: 12 },
});
