import { useState } from 'react';
import {
  getFailure,
  buildUnknownResultFailure,
} from '../../services/api/requestFailure';

type Matcher<Item> = (item: Item) => boolean;

export interface LostResponse<Item> {
  /** The item that an unanswered request created, once `items` holds it. */
  createdItem: Item | undefined;
  /** `request` must carry an `Idempotency-Key`. `isMatch` recognises the item that it creates. */
  trackRequest: (
    request: Promise<unknown>,
    isMatch: Matcher<Item>,
  ) => Promise<void>;
}

/** Learns from the live list `items` that a request succeeded although its response was lost. */
export function useLostResponse<Item extends { id: string }>(
  items: Item[],
): LostResponse<Item> {
  const [matchers, setMatchers] = useState<Matcher<Item>[]>([]);

  return {
    createdItem: items.find((item) =>
      matchers.some((matches) => matches(item)),
    ),
    async trackRequest(request, isMatch) {
      const earlierIds = new Set(items.map(({ id }) => id));
      try {
        await request;
      } catch (error) {
        if (getFailure(error).code !== 'unreachable') throw error;
        setMatchers((current) => [
          ...current,
          (item) => !earlierIds.has(item.id) && isMatch(item),
        ]);
        throw buildUnknownResultFailure();
      }
    },
  };
}
