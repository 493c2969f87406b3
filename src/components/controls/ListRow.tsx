import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsExtraNarrow } from '../../hooks/device/useIsNarrow';
import type { ColorName } from '../../theme/colors';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Flex';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** In place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** For a `trailing` with text: large text moves it below the title. */
  canStack?: boolean;
  onPress?: () => void;
}

/** A row of a RowGroup. A pressable one with the default role ends in a chevron. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleColor = 'textSecondary',
  icon,
  leading,
  trailing,
  canStack,
  onPress,
  role = 'button',
  ...touchableProps
}: ListRowProps): ReactNode {
  const isStacked = useIsExtraNarrow() && canStack;
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor} /> : leading}
      <Column grow gap={2}>
        <Text
          variant="bodyStrong"
          color={touchableProps.disabled ? 'textSecondary' : titleColor}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {isStacked && <Row style={styles.stackedTrailing}>{trailing}</Row>}
      </Column>
      {!isStacked && trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...touchableProps}
      role={role}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {role === 'button' && <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  stackedTrailing: { marginTop: 4 },
});
