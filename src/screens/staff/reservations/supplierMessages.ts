import { compact, sumBy } from 'es-toolkit';
import { BEDS_PER_ROOM } from '../../../../server/src/shared/selection';
import type {
  Arrival,
  TripParty,
  TripReservations,
} from '../../../services/api/generatedApi';
import {
  addCalendarDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatTimeOfDay,
  type CalendarDate,
} from '../../../utils/dates';
import { formatPhone } from '../../../utils/phoneNumbers';
import { formatCount, joinDetails } from '../../../utils/text';

// The inputs have no amount, so no message can show one. A hotel gets no phone number either.

const FULL_DATE_PATTERN = 'EEE d MMM yyyy';

const MEAL_LABELS = {
  breakfast: 'Breakfast',
  breakfast_and_dinner: 'Breakfast and dinner',
  all_meals: 'All meals',
};

interface Period {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface RoomRequest extends Period {
  operatorName: string;
  hotelName: string;
  roomCount: number;
  meals: TripReservations['meals'];
  parties: Pick<
    TripParty,
    'leadName' | 'travellers' | 'children' | 'roomCount'
  >[];
}

export interface Duty extends Period {
  operatorName: string;
  vehicle: string | null;
  /** The day of the parties' `arrival` and `pickup`, and day 1 of `itinerary`. */
  tripStartDate: CalendarDate;
  parties: Pick<
    TripParty,
    'leadName' | 'leadPhone' | 'travellers' | 'arrival' | 'pickup'
  >[];
  stays: {
    name: string;
    location: string;
    startDate: CalendarDate | null;
    endDate: CalendarDate | null;
  }[];
  itinerary: { day: number; title: string }[];
}

function joinParagraphs(paragraphs: (string | false | null)[][]): string {
  return paragraphs
    .map((lines) => compact(lines).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

export function describeArrival({ flight, time }: Arrival): string {
  return joinDetails(formatTimeOfDay(time), flight);
}

function describeGuests(parties: { leadName: string }[]): string {
  const [first, ...others] = parties;
  if (!first) return 'Our group';
  return others.length === 0 ? first.leadName : `${first.leadName}'s group`;
}

function listOccupancyLines({ parties, roomCount }: RoomRequest): string[] {
  if (parties.length === 0) return [];
  const children = parties.flatMap((party) => party.children);
  const adultCount =
    sumBy(parties, (party) => party.travellers) - children.length;
  const extraBedCount = sumBy(parties, (party) => {
    const withoutBed = party.children.filter(({ hasBed }) => !hasBed);
    const bedCount = party.travellers - withoutBed.length;
    return Math.max(0, bedCount - party.roomCount * BEDS_PER_ROOM);
  });
  const childLines = children.map(
    ({ age, hasBed }) => `Child of ${age}, ${hasBed ? 'with a bed' : 'no bed'}`,
  );
  // With other rooms than were sold, the beds cannot be derived.
  const hasSoldRooms = roomCount === sumBy(parties, (party) => party.roomCount);
  return compact([
    formatCount(adultCount, 'adult'),
    ...childLines,
    hasSoldRooms &&
      extraBedCount > 0 &&
      formatCount(extraBedCount, 'extra bed'),
  ]);
}

export function buildRoomRequestText(request: RoomRequest): string {
  const { startDate, endDate, roomCount, meals } = request;
  const nightCount = countDaysBetween(startDate, endDate);
  return joinParagraphs([
    [`Room request for ${request.hotelName}`],
    [
      `Guest: ${describeGuests(request.parties)}`,
      `Check-in: ${formatDate(startDate, FULL_DATE_PATTERN)}`,
      `Check-out: ${formatDate(endDate, FULL_DATE_PATTERN)}`,
      `${formatCount(roomCount, 'room')} for ${formatCount(nightCount, 'night')}`,
      ...listOccupancyLines(request),
      meals && `Meals: ${MEAL_LABELS[meals]}`,
    ],
    ['Please confirm.', request.operatorName],
  ]);
}

function listPartyLines(
  { leadName, leadPhone, travellers, arrival, pickup }: Duty['parties'][number],
  includesFirstDay: boolean,
): (string | false | null)[] {
  return [
    joinDetails(leadName, formatCount(travellers, 'traveller')),
    formatPhone(leadPhone),
    includesFirstDay && arrival && `Arrives: ${describeArrival(arrival)}`,
    includesFirstDay &&
      pickup &&
      `Pickup: ${joinDetails(formatTimeOfDay(pickup.time), pickup.location)}`,
  ];
}

function listStayLines({ stays, startDate, endDate }: Duty): string[] {
  const lines = stays.flatMap((stay) => {
    const hotel = `${stay.name}, ${stay.location}`;
    if (!stay.startDate || !stay.endDate) return hotel;
    if (stay.endDate < startDate || stay.startDate > endDate) return [];
    return `${formatDateRange(stay.startDate, stay.endDate)}: ${hotel}`;
  });
  return lines.length > 0 ? ['Hotels', ...lines] : [];
}

function listPlanLines(duty: Duty): string[] {
  const lines = duty.itinerary.flatMap(({ day, title }) => {
    const date = addCalendarDays(duty.tripStartDate, day - 1);
    const isOnDuty = date >= duty.startDate && date <= duty.endDate;
    return title && isOnDuty ? `${formatDate(date)}: ${title}` : [];
  });
  return lines.length > 0 ? ['Plan', ...lines] : [];
}

export function buildDutyText(duty: Duty): string {
  const { startDate, endDate, vehicle } = duty;
  const includesFirstDay = startDate <= duty.tripStartDate;
  return joinParagraphs([
    [
      `Duty: ${formatDateRange(startDate, endDate, { withYear: true })}`,
      vehicle && `Vehicle: ${vehicle}`,
    ],
    ...duty.parties.map((party) => listPartyLines(party, includesFirstDay)),
    listStayLines(duty),
    listPlanLines(duty),
    [duty.operatorName],
  ]);
}

export function buildCancellationText(
  cancellation: Period & {
    operatorName: string;
    subject: string;
    parties: { leadName: string }[];
  },
): string {
  const { subject, parties, startDate, endDate } = cancellation;
  const dates = formatDateRange(startDate, endDate, { withYear: true });
  return joinParagraphs([
    [`Please cancel ${subject}: ${describeGuests(parties)}, ${dates}.`],
    [cancellation.operatorName],
  ]);
}
