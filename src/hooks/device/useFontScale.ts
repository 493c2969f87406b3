import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** An entry point provides it on a platform that has no text size setting. */
export const FontScaleContext = createContext<number | undefined>(undefined);

/** The user's text size, where 1 is the default. */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return use(FontScaleContext) ?? fontScale;
}
