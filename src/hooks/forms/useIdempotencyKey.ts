import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

export interface IdempotencyKeys {
  /** The same key for the same request, so a retry cannot repeat its effect. */
  getKey: (request: unknown) => string;
  /** Call after a success, when an identical request would be a new one. */
  resetKey: () => void;
}

export function useIdempotencyKey(): IdempotencyKeys {
  const last = useRef<{ requestJson: string; key: string }>(undefined);
  return {
    getKey(request) {
      const requestJson = JSON.stringify(request);
      if (last.current?.requestJson !== requestJson) {
        last.current = { requestJson, key: randomUUID() };
      }
      return last.current.key;
    },
    resetKey() {
      last.current = undefined;
    },
  };
}
