import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 270;

function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a small phone, and on any phone whose large text leaves as little room. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** True when large text leaves room for only one label in a row. */
export function useIsExtraNarrow(): boolean {
  return useScaledWidth() < MIN_NARROW_WIDTH;
}
