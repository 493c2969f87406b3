import { useState, type ReactNode } from 'react';
import type { Tier } from '../../../server/src/shared/rateCard';
import {
  getTier,
  resolveSelection,
} from '../../../server/src/shared/selection';
import { t } from '../../i18n/i18n';
import { joinDetails } from '../../utils/text';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { ListRow } from '../controls/ListRow';
import { RowGroup } from '../layout/Card';
import { Sheet } from '../layout/Sheet';
import {
  offersRoomPrices,
  type Party,
  type PartyPickerProps,
  type PartyTerms,
} from './party';
import { RoomPicker } from './RoomPicker';
import { TierPicker } from './TierPicker';

interface StayTerms extends PartyTerms {
  tiers: (Omit<Tier, 'stays'> & { stays: { name: string }[] })[];
}

interface StaySummaryProps extends PartyPickerProps<StayTerms> {
  discountPercent?: number;
}

/** `Deluxe · 2 rooms`, without the parts that `terms` does not price. Empty when it prices neither. */
export function describeStay(terms: PartyTerms, party: Party): string {
  const { tierId, roomCount } = resolveSelection(terms, party);
  return joinDetails(
    terms.tiers.length > 1 && getTier(terms, tierId).name,
    offersRoomPrices(terms) && t('party.roomCount', { count: roomCount }),
  );
}

/** The party's tier and rooms in one row, which opens a sheet to change them. */
export function StaySummary({
  terms,
  party,
  discountPercent,
  onChange,
}: StaySummaryProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = describeStay(terms, party);
  if (!title) return null;

  const hotelNames = [
    ...new Set(getTier(terms, party.tierId).stays.map(({ name }) => name)),
  ].join(', ');
  return (
    <>
      <RowGroup>
        <ListRow
          icon="bed-outline"
          title={title}
          subtitle={hotelNames}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet
          worksOffline
          title={t('party.stayTitle')}
          onClose={() => setIsSheetOpen(false)}
        >
          <TierPicker
            tiers={terms.tiers}
            tierId={party.tierId}
            discountPercent={discountPercent}
            onChange={(tierId) => onChange({ ...party, tierId })}
          />
          {hotelNames ? <Text color="textSecondary">{hotelNames}</Text> : null}
          <RoomPicker terms={terms} party={party} onChange={onChange} />
          <Button
            label={t('common.done')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}
