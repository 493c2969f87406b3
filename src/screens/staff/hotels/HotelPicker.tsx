import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import type { Hotel } from '../../../services/api/generatedApi';
import { SupplierPicker } from '../suppliers/SupplierPicker';
import { HotelFields } from './HotelFields';
import { HotelThumbnail } from './HotelThumbnail';
import { useHotelForm } from './useHotelForm';
import { useHotelSearch } from './useHotelSearch';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';

interface HotelPickerProps {
  hotels: Hotel[];
  selectedId: string | undefined;
  prompt: string;
  onSelect: (hotel: Hotel) => void;
  onCancel: () => void;
}

/** For a sheet: chooses a saved hotel, or saves a new one and chooses it. */
export function HotelPicker({
  hotels,
  selectedId,
  prompt,
  onSelect,
  onCancel,
}: HotelPickerProps): ReactNode {
  const { searchField, matchingHotels } = useHotelSearch(hotels);
  return (
    <SupplierPicker
      hasSavedSuppliers={hotels.length > 0}
      prompt={prompt}
      createLabel="New hotel"
      renderCreateForm={(closeForm) => (
        <NewHotelForm onSaved={onSelect} onCancel={closeForm} />
      )}
      onCancel={onCancel}
    >
      {searchField}
      {matchingHotels.length === 0 ? (
        <Notice message="No hotels match. Try another word, or add a new hotel." />
      ) : (
        <RowGroup>
          {matchingHotels.map((hotel) => (
            <OptionRow
              key={hotel.id}
              title={hotel.name}
              subtitle={hotel.location}
              leading={<HotelThumbnail image={hotel.image} />}
              selected={hotel.id === selectedId}
              onPress={() => onSelect(hotel)}
            />
          ))}
        </RowGroup>
      )}
    </SupplierPicker>
  );
}

function NewHotelForm({
  onSaved,
  onCancel,
}: {
  onSaved: (hotel: Hotel) => void;
  onCancel: () => void;
}): ReactNode {
  const { form, upload, saveHotel } = useHotelForm(undefined);
  const submission = useFormSubmit(form, async (values) =>
    onSaved(await saveHotel(values)),
  );
  return (
    <Column gap={16}>
      <Text color="textSecondary">
        Save a hotel once, and use it in any package.
      </Text>
      <HotelFields form={form} upload={upload} />
      <FailureNotice failure={submission.failure} />
      <Button
        needsNetwork
        label="Save hotel"
        disabled={upload.isBusy}
        loading={submission.isSubmitting}
        onPress={submission.submit}
      />
      <Button compact variant="tonal" label="Cancel" onPress={onCancel} />
    </Column>
  );
}
