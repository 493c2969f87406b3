import { useEffect, useState, type ReactNode } from 'react';
import { FontScaleContext } from '../../src/hooks/device/useFontScale';

/** Hands the app the `detail` of the window's latest `fontscalechange` event. */
export function BrowserFontScale({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [fontScale, setFontScale] = useState(1);
  useEffect(() => {
    const handleChange = (event: Event): void =>
      setFontScale((event as CustomEvent<number>).detail);
    window.addEventListener('fontscalechange', handleChange);
    return () => window.removeEventListener('fontscalechange', handleChange);
  }, []);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
