import { isEqual, partition } from 'es-toolkit';
import { resolveSelection } from '../../../../server/src/shared/selection';
import { fillTravellerNames } from '../../../../server/src/shared/travellerNames';
import { changeTravellers, type Party } from '../../../components/party/party';
import type {
  Adjustment,
  BookingChange,
  BookingTraveller,
  ChangeOptions,
  ChangePreview,
  PreviewChangeApiArg,
} from '../../../services/api/generatedApi';
import { countDaysBetween, type CalendarDate } from '../../../utils/dates';

export type DraftDay = ChangeOptions['itinerary'][number];

export interface DraftTraveller extends Omit<BookingTraveller, 'id'> {
  /** Null for a traveller whom the change adds. */
  id: string | null;
}

export interface ChangeDraft {
  /** The booking that `travellers`, `selection`, `endDate` and `itinerary` started from. */
  base: ChangeOptions;
  /** Adults first, as the API orders them. */
  travellers: DraftTraveller[];
  selection: ChangeOptions['selection'];
  endDate: CalendarDate;
  itinerary: DraftDay[];
  adjustments: Adjustment[];
  waiveFee: boolean;
}

export interface DraftSheetProps {
  draft: ChangeDraft;
  onChange: (draft: ChangeDraft) => void;
  onClose: () => void;
}

export function buildDraft(
  base: ChangeOptions,
  adjustments: Adjustment[] = [],
): ChangeDraft {
  const { party: travellers, selection, endDate, itinerary } = base;
  return {
    base,
    travellers,
    selection,
    endDate,
    itinerary,
    adjustments,
    waiveFee: false,
  };
}

/** Applies the defaults, so that the request states the rooms that the screen shows. */
export function setSelection(draft: ChangeDraft, party: Party): ChangeDraft {
  const selection = {
    travellers: party.travellers,
    ...resolveSelection(draft.base, party),
  };
  return { ...draft, selection };
}

export function setTravellers(
  draft: ChangeDraft,
  travellers: DraftTraveller[],
): ChangeDraft {
  // A child whose age was erased is priced as an adult.
  const [children, adults] = partition(
    travellers,
    ({ isChild, age }) => isChild && age !== null,
  );
  const party = changeTravellers(
    draft.base,
    draft.selection,
    adults.length,
    children.map(({ age, hasBed }) => ({ age: age ?? 0, hasBed })),
  );
  return setSelection(
    { ...draft, travellers: [...adults, ...children] },
    party,
  );
}

export function countDays({ base, endDate }: ChangeDraft): number {
  return countDaysBetween(base.startDate, endDate) + 1;
}

export function listEditedDays(draft: ChangeDraft): DraftDay[] {
  return draft.itinerary.filter(
    (item) =>
      item.day <= countDays(draft) &&
      !draft.base.itinerary.some((stored) => isEqual(stored, item)),
  );
}

function hasNewTravellers({ base, travellers }: ChangeDraft): boolean {
  return !isEqual(travellers, base.party);
}

function hasNewSelection({ base, selection }: ChangeDraft): boolean {
  return !isEqual(selection, base.selection);
}

/** Whether the draft replaces a part of `base`. A charge or credit only appends. */
export function hasTripEdits(draft: ChangeDraft): boolean {
  return (
    hasNewTravellers(draft) ||
    hasNewSelection(draft) ||
    draft.endDate !== draft.base.endDate ||
    listEditedDays(draft).length > 0
  );
}

export function hasEdits(draft: ChangeDraft): boolean {
  return hasTripEdits(draft) || draft.adjustments.length > 0;
}

/** The fields that set the price, which the preview and the write both send. */
export function toPriceRequest(
  draft: ChangeDraft,
): Omit<PreviewChangeApiArg, 'id'> {
  const { base, selection, adjustments, waiveFee } = draft;
  const hasFewerTravellers = selection.travellers < base.selection.travellers;
  return {
    ...(hasNewSelection(draft) && selection),
    ...(adjustments.length > 0 && { adjustments }),
    ...(waiveFee && hasFewerTravellers && { waiveFee }),
  };
}

export function toChangeRequest(
  draft: ChangeDraft,
  reason: string,
  preview: ChangePreview,
): BookingChange {
  const { base, travellers, endDate } = draft;
  const { travellers: _travellerCount, ...priceFields } = toPriceRequest(draft);
  const days = listEditedDays(draft);
  return {
    ...priceFields,
    ...(hasNewTravellers(draft) && {
      travellerIds: travellers.map(({ id }) => id),
      travellerNames: fillTravellerNames(
        travellers.map(({ name }) => name),
        travellers.length,
      ),
      travellerAges: travellers.map(({ age }) => age),
      children: draft.selection.children,
    }),
    ...(endDate !== base.endDate && { endDate }),
    ...(days.length > 0 && { days }),
    ...(hasTripEdits(draft) && { expectedVersion: base.version }),
    reason,
    expectedTotalPaise: preview.totalPaise,
    expectedPaidPaise: preview.paidPaise,
  };
}
