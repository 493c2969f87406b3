import {
  createContext,
  useContext,
  type ComponentType,
  type ReactNode,
} from 'react';
import type { Locale } from '../../server/src/shared/locales';

export const LocaleContext = createContext<Locale>('en');

export function useLocale(): Locale {
  return useContext(LocaleContext);
}

/** Renders `Screen` again when the language changes, and keeps its state. */
export function withLocale<Props extends object>(
  Screen: ComponentType<Props>,
): (props: Props) => ReactNode {
  return function LocalizedScreen(props: Props): ReactNode {
    useLocale();
    return <Screen {...props} />;
  };
}
