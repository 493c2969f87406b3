import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, BareInputProps {
  icon?: IconName;
  /** A unit before the text, such as ₹. */
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  prefix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  // Large text would cut off a label that is only a placeholder.
  const isLabelHidden = !useIsExtraNarrow() && hideLabel;
  return (
    <FieldFrame
      label={label}
      hideLabel={isLabelHidden}
      hint={hint}
      error={error}
      isActive={isFocused}
    >
      {icon && (
        <View style={styles.leading}>
          <Icon name={icon} size={20} />
        </View>
      )}
      {prefix ? (
        <Text
          aria-hidden
          variant="bodyLarge"
          color="textSecondary"
          style={styles.leading}
        >
          {prefix}
        </Text>
      ) : null}
      <BareInput
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  leading: { marginLeft: 14, marginRight: -4, flexShrink: 0 },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
