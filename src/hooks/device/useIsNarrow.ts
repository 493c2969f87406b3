import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 270;

function useScaledWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True on a small phone, and on any phone whose large text leaves as little room. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** True when large text leaves room for only one label in a row. */
export function useIsExtraNarrow(): boolean {
  return useScaledWidth() < MIN_NARROW_WIDTH;
}
