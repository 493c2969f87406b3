import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import {
  MAX_FONT_SCALE,
  useTypography,
  type TextVariant,
} from '../../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Sets `flex: 1`. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  grow,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const typography = useTypography();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        grow ? styles.grow : styles.shrink,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
});
