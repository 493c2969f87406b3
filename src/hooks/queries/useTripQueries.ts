import {
  api,
  type Checklist,
  type Voucher,
} from '../../services/api/generatedApi';
import { useQuery, type Query } from './useQuery';

// Both read the lists that useVoucherSync saves, so they work offline on first use.

/** `data` is null only when a current response has no item for `bookingId`. */
function selectBookingItem<Item extends { bookingId: string }>(
  list: Query<{ items: Item[] }>,
  bookingId: string,
): Query<Item | null> {
  const item = list.data?.items.find(
    (candidate) => candidate.bookingId === bookingId,
  );
  const isCurrent = list.data && !list.isFetching && !list.failure;
  return { ...list, data: item ?? (isCurrent ? null : undefined) };
}

export function useVoucherQuery(bookingId: string): Query<Voucher | null> {
  const list = useQuery(api.endpoints.listVouchers, undefined);
  return selectBookingItem(list, bookingId);
}

export function useChecklistQuery(bookingId: string): Query<Checklist | null> {
  const list = useQuery(api.endpoints.listChecklists, undefined);
  return selectBookingItem(list, bookingId);
}
