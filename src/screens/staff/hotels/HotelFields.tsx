import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { CoverImageField } from '../../../components/editor/CoverImageField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { isBlank } from '../../../utils/text';
import type { HotelForm } from './useHotelForm';

export function HotelFields({
  form: { control },
  upload,
}: Pick<HotelForm, 'form' | 'upload'>): ReactNode {
  const { field: imageField } = useController({ control, name: 'image' });
  return (
    <>
      <CoverImageField
        image={imageField.value}
        upload={upload}
        onRemove={() => imageField.onChange(null)}
      />
      <FormTextField
        control={control}
        name="name"
        label="Hotel name"
        autoCapitalize="words"
        maxLength={80}
        rules={{
          validate: (text) => !isBlank(text) || "Enter the hotel's name.",
        }}
      />
      <FormTextField
        control={control}
        name="location"
        label="Place"
        placeholder="Such as Pahalgam or Dal Lake"
        autoCapitalize="words"
        maxLength={60}
        rules={{
          validate: (text) => !isBlank(text) || 'Enter the town or lake.',
        }}
      />
      <FormTextField
        control={control}
        name="address"
        label="Address"
        hint="Optional. For the trip pass."
        maxLength={160}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone"
        hint="Optional. The package page never shows it."
        inputMode="tel"
      />
    </>
  );
}
