import { createContext, use } from 'react';
import type { LiveUpdates } from '../../store/liveUpdates';

export const SendEventContext = createContext<LiveUpdates['sendEvent']>(
  () => false,
);

export function useSendEvent(): LiveUpdates['sendEvent'] {
  return use(SendEventContext);
}
