import { useState, type ReactNode } from 'react';
import { MAX_GROUP_TRAVELLERS } from '../../../../server/src/shared/bookingRules';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';
import { RoomPicker } from '../../../components/party/RoomPicker';
import { joinDetails } from '../../../utils/text';
import {
  setSelection,
  setTravellers,
  type DraftSheetProps,
  type DraftTraveller,
} from './changeDraft';
import { TravellerSheet } from './TravellerSheet';

const NEW_TRAVELLER: DraftTraveller = {
  id: null,
  name: '',
  age: null,
  hasBed: true,
  isChild: false,
};

function describeTraveller({
  id,
  age,
  hasBed,
  isChild,
}: DraftTraveller): string {
  return joinDetails(
    isChild ? 'Child' : 'Adult',
    age !== null && `Age ${age}`,
    !hasBed && 'No bed',
    id === null && 'Joining',
  );
}

export function TravellersSheet({
  draft,
  onChange,
  onClose,
}: DraftSheetProps): ReactNode {
  const { base, travellers, selection } = draft;
  // `travellers.length` while a traveller is being added.
  const [editedIndex, setEditedIndex] = useState<number>();

  function isOnlyAdult(index: number): boolean {
    return travellers.every(
      ({ isChild }, otherIndex) => isChild || otherIndex === index,
    );
  }

  function replaceTraveller(
    index: number,
    replacements: DraftTraveller[],
  ): void {
    onChange(
      setTravellers(draft, [
        ...travellers.slice(0, index),
        ...replacements,
        ...travellers.slice(index + 1),
      ]),
    );
    setEditedIndex(undefined);
  }

  return (
    <Sheet worksOffline title="Travellers" onClose={onClose}>
      <RowGroup>
        {travellers.map((traveller, index) => (
          <ListRow
            key={traveller.id ?? index}
            icon={traveller.isChild ? 'happy-outline' : 'person-outline'}
            title={traveller.name || `Traveller ${index + 1}`}
            subtitle={describeTraveller(traveller)}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </RowGroup>
      <Button
        compact
        label="Add a traveller"
        icon="add"
        variant="tonal"
        disabled={travellers.length >= MAX_GROUP_TRAVELLERS}
        onPress={() => setEditedIndex(travellers.length)}
      />
      <RoomPicker
        terms={base}
        party={selection}
        onChange={(party) => onChange(setSelection(draft, party))}
      />
      <Button label="Done" onPress={onClose} />
      {editedIndex !== undefined && (
        <TravellerSheet
          terms={base}
          traveller={travellers[editedIndex] ?? NEW_TRAVELLER}
          isNew={editedIndex === travellers.length}
          isLead={editedIndex === 0}
          isOnlyAdult={isOnlyAdult(editedIndex)}
          onSave={(traveller) => replaceTraveller(editedIndex, [traveller])}
          onRemove={() => replaceTraveller(editedIndex, [])}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </Sheet>
  );
}
