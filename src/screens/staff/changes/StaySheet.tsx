import type { ReactNode } from 'react';
import { getTier } from '../../../../server/src/shared/selection';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { Sheet } from '../../../components/layout/Sheet';
import { AddOnPicker } from '../../../components/party/AddOnPicker';
import { TierPicker } from '../../../components/party/TierPicker';
import { joinDetails } from '../../../utils/text';
import { setSelection, type DraftSheetProps } from './changeDraft';

export function StaySheet({
  draft,
  onChange,
  onClose,
}: DraftSheetProps): ReactNode {
  const { base, selection } = draft;
  const hotelNames = getTier(base, selection.tierId).stays.map(
    ({ name }) => name,
  );
  return (
    <Sheet worksOffline title="Stay and extras" onClose={onClose}>
      <Text color="textSecondary">
        These are the prices that the booking was sold at.
      </Text>
      <TierPicker
        tiers={base.tiers}
        tierId={selection.tierId}
        discountPercent={base.discountPercent}
        onChange={(tierId) =>
          onChange(setSelection(draft, { ...selection, tierId }))
        }
      />
      {hotelNames.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {joinDetails(...hotelNames)}
        </Text>
      )}
      <AddOnPicker
        terms={base}
        party={selection}
        onChange={(party) => onChange(setSelection(draft, party))}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
