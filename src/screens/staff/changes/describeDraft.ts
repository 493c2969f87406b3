import { compact } from 'es-toolkit';
import { getTier } from '../../../../server/src/shared/selection';
import { describePartySize } from '../../../components/operations/bookingLabels';
import {
  countDaysBetween,
  formatDate,
  formatDateRange,
} from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { countDays, listEditedDays, type ChangeDraft } from './changeDraft';

export function describeTravellers({ selection }: ChangeDraft): string {
  return joinDetails(
    describePartySize(selection),
    formatCount(selection.roomCount, 'room'),
  );
}

export function describeStay({ base, selection }: ChangeDraft): string {
  const addOnCount = selection.addOns.length;
  return joinDetails(
    base.tiers.length > 1 && getTier(base, selection.tierId).name,
    addOnCount > 0 ? formatCount(addOnCount, 'extra') : 'No extras',
  );
}

export function describeDays(draft: ChangeDraft): string {
  return joinDetails(
    formatDateRange(draft.base.startDate, draft.endDate),
    formatCount(countDays(draft), 'day'),
  );
}

function describeNames(
  prefix: string,
  travellers: { name: string }[],
): string | undefined {
  if (travellers.length === 0) return undefined;
  return `${prefix}: ${travellers.map(({ name }) => name || 'name to come').join(', ')}`;
}

function describeEndDate({ base, endDate }: ChangeDraft): string | undefined {
  const addedCount = countDaysBetween(base.endDate, endDate);
  if (addedCount === 0) return undefined;
  const difference = formatCount(Math.abs(addedCount), 'day');
  return `Ends on ${formatDate(endDate)}, ${difference} ${addedCount < 0 ? 'early' : 'later'}`;
}

/** The edits that the price lines do not name. */
export function listEditSummaries(draft: ChangeDraft): string[] {
  const { base, travellers } = draft;
  return compact([
    describeNames(
      'Joining',
      travellers.filter(({ id }) => id === null),
    ),
    describeNames(
      'Leaving',
      base.party.filter(({ id }) =>
        travellers.every((traveller) => traveller.id !== id),
      ),
    ),
    describeEndDate(draft),
    ...listEditedDays(draft).map(
      ({ day, title }) => `Day ${day}: ${title || 'a new plan'}`,
    ),
  ]);
}
