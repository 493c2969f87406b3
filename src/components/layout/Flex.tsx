import type { ReactNode } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  wrap,
  grow,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  const flexStyle: FlexStyle = {
    gap,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: grow ? 1 : undefined,
  };
  return <View {...viewProps} style={[flexStyle, style]} />;
}

export function Row({
  gap = 8,
  align = 'center',
  style,
  ...flexProps
}: FlexProps): ReactNode {
  return (
    <Column
      {...flexProps}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, style]}
    />
  );
}
