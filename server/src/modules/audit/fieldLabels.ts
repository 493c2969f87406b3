import { capitalize, lowerCase } from 'es-toolkit';

/** The editors' labels, where they differ from the field's name. */
const LABELS: Record<string, string> = {
  aboutText: 'About your business',
  active: 'On sale',
  addOns: 'Extras',
  alternativeNames: 'Other spellings',
  assigneeName: 'Assigned to',
  availability: 'Any date',
  coverImageId: 'Cover',
  destinationIds: 'Destinations',
  endDate: 'Last day',
  endsAt: 'Ends',
  exclusions: 'Not in the price',
  fixedGroup: 'Fixed-date group tour',
  gstin: 'GSTIN',
  gstRatePercent: 'GST rate',
  hasCheckedDashboard: 'Checked the payment service',
  helplinePhone: 'Helpline',
  highestAltitudeMetres: 'Highest point, in metres',
  holdExpiresAt: 'Seats held until',
  imageId: 'Photo',
  images: 'Photos',
  inclusions: 'In the price',
  isClosure: 'Closure',
  isManager: 'Manager',
  lat: 'Latitude',
  lon: 'Longitude',
  leadPhone: 'Mobile number',
  maxAge: 'Oldest age',
  minAge: 'Youngest age',
  minimumFeePct: 'Lowest cancellation fee',
  openReportCount: 'Open reports',
  packageIds: 'Packages',
  packageTitle: 'Package',
  refundPolicy: 'Cancellation fees',
  replyText: 'Public reply',
  seatsTotal: 'Seats',
  startsAt: 'Starts',
  tiers: 'Prices',
  travellerNames: 'Travellers',
  untilDate: 'Until',
  validUntilDate: 'Valid until',
  whatsappPhone: 'WhatsApp number',
};

/** Fields that repeat another one, or that mean nothing to staff. */
export const HIDDEN_FIELD_NAMES = new Set([
  'agreedAdvancePaise',
  'agreedDueDays',
  'cover',
  'createdAt',
  'day',
  'departureId',
  'destinationName',
  'hasBookedSeats',
  'hasBookings',
  'hasOpenBalance',
  'id',
  'image',
  'isOperating',
  'leadName',
  'packageTitles',
  'picture',
  'pictures',
  'progress',
  'seatsBooked',
  'seatsLeft',
  'updatedAt',
  'withdrawnIds',
]);

/** By default `pricePerPersonPaise` gives "Price per person". */
export function getFieldLabel(name: string): string {
  return (
    LABELS[name] ??
    capitalize(lowerCase(name.replace(/(Paise|Pct|Percent|Ids?)$/, '')))
  );
}
