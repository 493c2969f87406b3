import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTapShield, type TapPoint } from './TapShield';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress: () => void;
  /** For a control that users tap several times on purpose: it raises no `TapShield`. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Undefined for a press by a keyboard or a screen reader. */
function getTapPoint(event?: GestureResponderEvent): TapPoint | undefined {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { pageX, pageY } : undefined;
}

/** The base of every control: a button role, feedback while pressed, and the `TapShield`. */
export function Touchable({
  onPress,
  role = 'button',
  isRepeatable = role === 'checkbox' || role === 'tab',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const acceptTap = useTapShield(
    pressableProps['aria-label'],
    pressableProps['aria-busy'],
  );

  function handlePress(event: GestureResponderEvent): void {
    const point = getTapPoint(event);
    if (isRepeatable || !point || acceptTap(point)) onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
