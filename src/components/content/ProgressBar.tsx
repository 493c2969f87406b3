import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({
  label,
  value,
  max,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = max > 0 ? Math.round((value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
