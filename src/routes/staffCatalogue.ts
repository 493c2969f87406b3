export type PackageSection =
  | 'basics'
  | 'images'
  | 'itinerary'
  | 'inclusions'
  | 'requirements'
  | 'facts'
  | 'availability';

export type StaffCatalogueParams = {
  PackageOverview: { packageId: string };
  /** Edits one `section` of a package, or without `packageId` creates one step by step. */
  PackageEditor: { packageId?: string; section?: PackageSection };
  PackagePreview: { packageId: string };
  PackageDepartures: { packageId: string };
  DepartureEditor: { packageId: string; departureId?: string };
  /** `packageId` and `discountPct` are the initial values of a new deal. */
  DealEditor: { dealId?: string; packageId?: string; discountPct?: number };
  ReelEditor: { reelId?: string };
  DestinationEditor: { destinationId?: string };
  RateCardEditor: { packageId: string };
  AddOnEditor: { packageId: string };
  PackageSeasons: { packageId: string };
  /** `packageId` is the initial package of a new season. */
  SeasonEditor: { seasonId?: string; packageId?: string };
  HotelEditor: { hotelId?: string };
};
