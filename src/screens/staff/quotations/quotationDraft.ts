import { isEqual, pick } from 'es-toolkit';
import { MAX_OPTION_COUNT } from '../../../../server/src/shared/enquiryRules';
import { removeBlankItems } from '../../../components/editor/TextListField';
import {
  changeTravellers,
  type Party,
  removeWithdrawnChoices,
  toPartyRequest,
} from '../../../components/party/party';
import type {
  Enquiry,
  ItineraryDay,
  PreviewQuotationApiArg,
  Quotation,
  QuotationInput,
  QuotationOption,
  QuotationOptionInput,
  TravelPackage,
} from '../../../services/api/generatedApi';
import { addCalendarDays, type CalendarDate } from '../../../utils/dates';
import { isBlank, trimText } from '../../../utils/text';

const DEFAULT_TRAVELLER_COUNT = 2;

export type InclusionLists = Pick<TravelPackage, 'inclusions' | 'exclusions'>;

export interface QuotationDraft {
  packageId?: string;
  startDate?: CalendarDate;
  /** Null for a private trip. Undefined lets `findDepartureId` choose by `startDate`. */
  departureId?: string | null;
  party: Pick<Party, 'travellers' | 'children' | 'roomCount'>;
  /** Undefined offers the package's first tiers. */
  options?: QuotationOptionInput[];
  dayCount?: number;
  editedDays: ItineraryDay[];
  /** Undefined uses the package's. They can have blank items. */
  inclusionLists?: InclusionLists;
  advancePaise?: number;
  /** Days before `startDate`; 0 is on arrival. */
  dueDays?: number;
  validUntil?: CalendarDate;
  note: string;
}

type StayInput = NonNullable<QuotationOptionInput['stays']>[number];

export type DraftChangeHandler = (changes: Partial<QuotationDraft>) => void;

export interface DraftProps {
  draft: QuotationDraft;
  travelPackage: TravelPackage;
  onChange: DraftChangeHandler;
}

function keepIfNotPast(
  date: CalendarDate | null,
  today: CalendarDate,
): CalendarDate | undefined {
  return date && date >= today ? date : undefined;
}

export function buildEnquiryDraft(
  enquiry: Enquiry,
  today: CalendarDate,
): QuotationDraft {
  return {
    packageId: enquiry.packageId ?? undefined,
    startDate: keepIfNotPast(enquiry.startDate, today),
    party: {
      travellers: enquiry.travellers ?? DEFAULT_TRAVELLER_COUNT,
      children: enquiry.children,
    },
    editedDays: [],
    note: '',
  };
}

function toOptionInput(option: QuotationOption): QuotationOptionInput {
  return {
    ...pick(option, ['tierId', 'addOns', 'adjustments']),
    stays: option.hasOwnStays ? option.stays.map(toStayInput) : undefined,
  };
}

export function toStayInput({ hotelId, nightCount }: StayInput): StayInput {
  return { hotelId, nightCount };
}

export function buildRevisionDraft(
  quotation: Quotation,
  today: CalendarDate,
): QuotationDraft {
  const { travellers, children, roomCount, editedDays } = quotation;
  return {
    packageId: quotation.packageId,
    startDate: keepIfNotPast(quotation.startDate, today),
    departureId: quotation.departureId,
    party: { travellers, children, roomCount },
    options: quotation.options.map(toOptionInput),
    dayCount: quotation.dayCount,
    editedDays: quotation.itinerary.filter(({ day }) =>
      editedDays.includes(day),
    ),
    inclusionLists: quotation.hasOwnInclusions
      ? pick(quotation, ['inclusions', 'exclusions'])
      : undefined,
    advancePaise: quotation.agreedAdvancePaise ?? undefined,
    dueDays: quotation.agreedDueDays ?? undefined,
    validUntil: keepIfNotPast(quotation.validUntil, today),
    note: quotation.note,
  };
}

/** Takes the package, days, inclusions and options of `source`. The date, party and note stay those of `draft`. */
export function copyQuotation(
  draft: QuotationDraft,
  source: Quotation,
  today: CalendarDate,
): QuotationDraft {
  const copy = buildRevisionDraft(source, today);
  const { travellers } = draft.party;
  return {
    ...changePackage(draft, source.packageId),
    dayCount: copy.dayCount,
    editedDays: copy.editedDays,
    inclusionLists: copy.inclusionLists,
    dueDays: copy.dueDays,
    options: source.options.map((option) => ({
      ...toOptionInput(option),
      addOns: option.addOns.map(({ addOnId, quantity }) => ({
        addOnId,
        // A quantity of 1 can be a per-party add-on, which must stay 1.
        quantity:
          quantity > 1 && quantity === source.travellers
            ? travellers
            : Math.min(quantity, travellers),
      })),
    })),
  };
}

/** Drops everything that belongs to the previous package. */
export function changePackage(
  draft: QuotationDraft,
  packageId: string,
): QuotationDraft {
  if (packageId === draft.packageId) return draft;
  return {
    ...draft,
    packageId,
    departureId: undefined,
    options: undefined,
    dayCount: undefined,
    editedDays: [],
    inclusionLists: undefined,
  };
}

export function listOptions(
  { options, party }: QuotationDraft,
  travelPackage: TravelPackage,
): QuotationOptionInput[] {
  if (!options) {
    return travelPackage.tiers
      .slice(0, MAX_OPTION_COUNT)
      .map(({ id }) => ({ tierId: id }));
  }
  return options.map(({ adjustments, stays, ...choice }) => {
    const { tierId, addOns } = removeWithdrawnChoices(travelPackage, {
      ...party,
      ...choice,
    });
    return { tierId, addOns, stays, adjustments };
  });
}

/** Each option's per-person add-ons follow the new party. */
export function changeParty(
  draft: QuotationDraft,
  travelPackage: TravelPackage,
  { travellers, children = [], roomCount }: Party,
): Partial<QuotationDraft> {
  const options = listOptions(draft, travelPackage).map((option) => ({
    ...option,
    addOns: changeTravellers(
      travelPackage,
      { ...draft.party, addOns: option.addOns },
      travellers - children.length,
      children,
    ).addOns,
  }));
  return { party: { travellers, children, roomCount }, options };
}

/** A package without an `availability` runs on its departure of that date, if it has one. */
export function findDepartureId(
  { departureId, startDate }: QuotationDraft,
  { departures, availability }: TravelPackage,
): string | undefined {
  if (departureId !== undefined) return departureId ?? undefined;
  if (availability) return undefined;
  return departures.find((departure) => departure.startDate === startDate)?.id;
}

/** Whether two drafts have the same totals on one rate card. */
export function hasSameSelection(
  first: QuotationDraft,
  second: QuotationDraft,
): boolean {
  const names = ['packageId', 'startDate', 'party', 'options'] as const;
  return isEqual(pick(first, names), pick(second, names));
}

export function getDayCount(
  { dayCount }: QuotationDraft,
  { days }: TravelPackage,
): number {
  return dayCount ?? days;
}

/** An edited day without a description is left out, so the package's day applies. */
export function listEditedDays(
  draft: QuotationDraft,
  travelPackage: TravelPackage,
): ItineraryDay[] {
  const dayCount = getDayCount(draft, travelPackage);
  return draft.editedDays
    .filter(({ day, text }) => day <= dayCount && !isBlank(text))
    .sort((first, second) => first.day - second.day);
}

export function getInclusionLists(
  { inclusionLists }: QuotationDraft,
  travelPackage: TravelPackage,
): InclusionLists {
  const { inclusions, exclusions } = inclusionLists ?? travelPackage;
  return {
    inclusions: removeBlankItems(inclusions),
    exclusions: removeBlankItems(exclusions),
  };
}

/** The fields that decide the prices and terms. */
export function buildPreviewRequest(
  draft: QuotationDraft,
  travelPackage: TravelPackage,
  startDate: CalendarDate,
): PreviewQuotationApiArg & Pick<QuotationInput, 'options'> {
  const { party, dueDays, advancePaise, validUntil } = draft;
  const departureId = findDepartureId(draft, travelPackage);
  return {
    ...(departureId
      ? { departureId }
      : { packageId: travelPackage.id, startDate }),
    ...party,
    children: toPartyRequest(party).children,
    options: listOptions(draft, travelPackage),
    dayCount: draft.dayCount,
    advancePaise,
    balanceDueDate:
      dueDays === undefined ? undefined : addCalendarDays(startDate, -dueDays),
    validUntil,
  };
}

export function buildQuotationInput(
  draft: QuotationDraft,
  travelPackage: TravelPackage,
  startDate: CalendarDate,
): QuotationInput {
  return {
    ...buildPreviewRequest(draft, travelPackage, startDate),
    days: listEditedDays(draft, travelPackage).map(({ picture, ...day }) => ({
      ...day,
      imageId: picture?.id ?? null,
    })),
    ...(draft.inclusionLists && getInclusionLists(draft, travelPackage)),
    note: trimText(draft.note),
  };
}
