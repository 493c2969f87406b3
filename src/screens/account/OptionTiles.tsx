import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Row } from '../../components/layout/Flex';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

interface OptionTilesProps<Value extends string> {
  label: string;
  options: {
    value: Value;
    label: string;
    accessibilityLabel?: string;
    icon?: IconName;
  }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function OptionTiles<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: OptionTilesProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.options}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text
              variant={option.icon ? 'captionStrong' : 'subheading'}
              color={color}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { padding: 12 },
  option: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: 4,
    padding: 10,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
