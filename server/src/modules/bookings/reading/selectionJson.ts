import { sql } from '../../../database/query.ts';
import type { Selection, Stay } from '../../../shared/rateCard.ts';

export interface SoldSelection extends Selection {
  /** Null when the rate card has one tier. */
  tierName: string | null;
  stays: Stay[];
}

/** The SoldSelection of the row `bookings`. It omits a child whose age was erased. */
export const selectionJson = sql`(
  SELECT json_build_object(
    'tierId', tier_id, 'roomCount', room_count, 'addOns', add_ons, 'stays', stays,
    'tierName', (
      SELECT tier -> 'name' FROM jsonb_array_elements(rate_card -> 'tiers') AS tier
      WHERE tier ->> 'id' = tier_id::text AND jsonb_array_length(rate_card -> 'tiers') > 1
    ),
    'children', ARRAY(
      SELECT json_build_object('age', age, 'hasBed', has_bed) FROM booking_travellers
      WHERE booking_id = bookings.id AND is_child AND age IS NOT NULL ORDER BY position
    )
  )
  FROM booking_terms WHERE booking_id = bookings.id
)`;

/** The first `nightCount` nights of `stays`, for a trip that ends earlier than it was sold. */
export function limitStays(stays: Stay[], nightCount: number): Stay[] {
  let remainingCount = nightCount;
  return stays.flatMap((stay) => {
    const keptCount = Math.min(stay.nightCount, remainingCount);
    remainingCount -= keptCount;
    return keptCount > 0 ? { ...stay, nightCount: keptCount } : [];
  });
}
