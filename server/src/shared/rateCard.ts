/** A missing price is the adult price, and a missing supplement is zero. */
export interface Tier {
  id: string;
  name: string;
  /** For an adult, with two sharing a room. */
  pricePerPersonPaise: number;
  partyPrices?: { minGuestCount: number; pricePerPersonPaise: number }[];
  extraBedPaise?: number | null;
  childWithoutBedPaise?: number | null;
  singleSupplementPaise?: number | null;
}

export interface AddOn {
  id: string;
  name: string;
  unit: 'person' | 'party';
  pricePaise: number;
  /** One for each tier, in order. Replaces `pricePaise`. */
  tierPricesPaise?: number[] | null;
}

/** Both dates are included. */
export interface Season {
  name: string;
  startDate: string;
  endDate: string;
  surchargePercent: number;
}

/** Everything that prices a trip. A booking stores the one that it was sold on. */
export interface RateCard {
  days: number;
  tiers: Tier[];
  addOns: AddOn[];
  seasons: Season[];
  freeUnderAge: number | null;
  /** Null without a deal. */
  discountPercent: number | null;
}

export interface Child {
  age: number;
  hasBed: boolean;
}

export interface PriceRequest {
  startDate: string;
  /** Counts adults and children. */
  travellers: number;
  children?: Child[];
  roomCount?: number;
  /** By default, the first tier. */
  tierId?: string;
  addOns?: { addOnId: string; quantity: number }[];
}
