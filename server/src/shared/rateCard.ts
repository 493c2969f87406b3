/** Consecutive nights at one hotel. A tier's stays are in order, from the first night. */
export interface Stay {
  hotelId: string;
  name: string;
  location: string;
  imageId: string | null;
  nightCount: number;
}

/** A missing price is the adult price, and a missing supplement is zero. */
export interface TierPrices {
  id: string;
  name: string;
  /** For an adult, with two sharing a room. */
  pricePerPersonPaise: number;
  partyPrices?: { minGuestCount: number; pricePerPersonPaise: number }[];
  extraBedPaise?: number | null;
  childWithoutBedPaise?: number | null;
  singleSupplementPaise?: number | null;
}

export interface Tier extends TierPrices {
  stays?: Stay[];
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

/** The input of `calculateBookingLines`. A booking stores a copy from the time of its sale. */
export interface RateCard extends StayTerms {
  days: number;
  tiers: Tier[];
  addOns: AddOn[];
  seasons: Season[];
  /** Null without a deal. */
  discountPercent: number | null;
}

/** The part of a rate card that prices the stay. */
export interface StayTerms {
  tiers: TierPrices[];
  freeUnderAge: number | null;
}

export interface Child {
  age: number;
  hasBed: boolean;
}

export interface AddOnChoice {
  addOnId: string;
  quantity: number;
}

/** A `SelectionRequest` with its defaults applied. */
export interface Selection {
  tierId: string;
  roomCount: number;
  children: Child[];
  addOns: AddOnChoice[];
}

export interface SelectionRequest extends Partial<Selection> {
  /** Counts adults and children. */
  travellers: number;
}

export interface PriceRequest extends SelectionRequest {
  startDate: string;
}
