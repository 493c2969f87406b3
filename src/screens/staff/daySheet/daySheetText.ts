import { describeParty } from '../../../components/operations/bookingLabels';
import type {
  DaySheet,
  DaySheetDriver,
  DaySheetParty,
  DaySheetStay,
} from '../../../services/api/generatedApi';
import { formatDate, formatTimeOfDay } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatPhone } from '../../../utils/phoneNumbers';
import { formatCount, joinDetails } from '../../../utils/text';

export type Phase = DaySheetParty['phase'];

export const PHASES: Phase[] = ['arriving', 'on_trip', 'leaving'];

export const PHASE_LABELS: Record<Phase, string> = {
  arriving: 'Arriving',
  on_trip: 'On trip',
  leaving: 'Leaving',
};

/** `11:05 am · 6E 2134 · Srinagar airport` for an arrival, otherwise the itinerary's day. */
export function describePartyDay(party: DaySheetParty): string {
  const { phase, arrivalTime, flightNumber, pickupLocation } = party;
  const dayTitle = party.dayTitle ?? party.packageTitle;
  if (phase !== 'arriving') return dayTitle;
  return joinDetails(
    arrivalTime ? formatTimeOfDay(arrivalTime) : 'No time yet',
    flightNumber,
    pickupLocation ?? dayTitle,
  );
}

export function describeStay({ name, roomCount }: DaySheetStay): string {
  return joinDetails(
    name,
    roomCount !== null && formatCount(roomCount, 'room'),
  );
}

export function describeDriver({ name, vehicle }: DaySheetDriver): string {
  return joinDetails(name, vehicle);
}

function appendPhone(text: string, phone: string | null): string {
  return joinDetails(text, phone && formatPhone(phone));
}

function buildPartyText(party: DaySheetParty): string {
  return [
    appendPhone(describeParty(party), party.leadPhone),
    describePartyDay(party),
    ...party.stays.map(
      (stay) => `Stay: ${appendPhone(describeStay(stay), stay.phone)}`,
    ),
    ...party.drivers.map(
      (driver) =>
        `Driver: ${appendPhone(describeDriver(driver), driver.phone)}`,
    ),
    party.flags.includes('no_driver') && 'No driver yet',
    party.duePaise > 0 && `Collect ${formatRupees(party.duePaise)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** For the office only: unlike a driver's duty, it has every party's phone and balance. */
export function buildDaySheetText({ date, parties }: DaySheet): string {
  const sections = PHASES.flatMap((phase) => {
    const phaseParties = parties.filter((party) => party.phase === phase);
    if (phaseParties.length === 0) return [];
    return [
      `${PHASE_LABELS[phase]} (${phaseParties.length})`,
      ...phaseParties.map(buildPartyText),
    ];
  });
  return [`Day sheet, ${formatDate(date, 'EEEE d MMMM')}`, ...sections].join(
    '\n\n',
  );
}

/** One day of a driver's duty, with each party that shares the reservation and no amount. */
export function buildDayDutyText(
  { date, parties }: DaySheet,
  driver: DaySheetDriver,
): string {
  const paragraphs = parties
    .filter(({ drivers }) => drivers.some(({ id }) => id === driver.id))
    .map((party) =>
      [
        appendPhone(describeParty(party), party.leadPhone),
        describePartyDay(party),
        ...party.stays.map(
          ({ name, phone }) => `Stay: ${appendPhone(name, phone)}`,
        ),
      ].join('\n'),
    );
  return [
    `Duty for ${driver.name}, ${formatDate(date, 'EEEE d MMMM')}`,
    ...paragraphs,
  ].join('\n\n');
}
