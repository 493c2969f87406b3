import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { MAX_FONT_SCALE, typography } from '../../theme/typography';
import { IsInSheetContext } from '../layout/Sheet';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input without a border, on a screen or in a sheet. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const Input = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<BareInputProps>;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 12,
    fontFamily: typography.bodyLarge.fontFamily,
    fontSize: typography.bodyLarge.fontSize,
    color: colors.textPrimary,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
