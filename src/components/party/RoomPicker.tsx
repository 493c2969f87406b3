import type { ReactNode } from 'react';
import {
  BEDS_PER_ROOM,
  countGuests,
  getRoomLimits,
} from '../../../server/src/shared/selection';
import { t } from '../../i18n/i18n';
import { RowGroup } from '../layout/Card';
import { offersRoomPrices, type PartyPickerProps } from './party';
import { StepperRow } from './StepperRow';

function describeSharing(guestCount: number, roomCount: number): string {
  const spareBedCount = BEDS_PER_ROOM * roomCount - guestCount;
  if (spareBedCount > 0)
    return t('party.singleRooms', { count: spareBedCount });
  if (spareBedCount < 0) return t('party.extraBeds', { count: -spareBedCount });
  return t('party.twoSharing');
}

/** Renders nothing unless the number of rooms can change the price. */
export function RoomPicker({
  terms,
  party,
  onChange,
}: PartyPickerProps): ReactNode {
  if (!offersRoomPrices(terms)) return null;
  const guestCount = countGuests(terms, party);
  const { minRoomCount, maxRoomCount, defaultRoomCount } =
    getRoomLimits(guestCount);
  const { roomCount = defaultRoomCount } = party;
  return (
    <RowGroup>
      <StepperRow
        label={t('party.rooms')}
        hint={describeSharing(guestCount, roomCount)}
        value={roomCount}
        min={minRoomCount}
        max={maxRoomCount}
        onChange={(count) => onChange({ ...party, roomCount: count })}
      />
    </RowGroup>
  );
}
