import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { t } from '../../i18n/i18n';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface FilterChipProps {
  label: string;
  onRemove: () => void;
}

/** An applied filter, which a press removes. */
export function FilterChip({ label, onRemove }: FilterChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('explore.removeFilter', { label })}
      onPress={onRemove}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Text variant="bodyStrong" color="primary" style={styles.label}>
          {label}
        </Text>
        <Icon name="close" size={16} color="primary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    // The touch target reaches into the gap between rows of chips.
    paddingVertical: 4,
    marginVertical: -4,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  label: { flexShrink: 1 },
}));
