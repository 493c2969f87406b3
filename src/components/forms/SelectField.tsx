import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface SelectFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker or a sheet. */
export function SelectField({
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const text = valueLabel ?? placeholder;
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={styles.control}
      >
        <Text
          grow
          variant="bodyLarge"
          color={valueLabel ? 'textPrimary' : 'textSecondary'}
        >
          {text}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 12,
  },
});
