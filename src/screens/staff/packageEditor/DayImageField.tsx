import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { ImageChoiceField } from '../../../components/editor/ImageChoiceField';
import type { PackageValues } from './packageValues';

interface DayImageFieldProps {
  control: Control<PackageValues>;
  index: number;
}

export function DayImageField({
  control,
  index,
}: DayImageFieldProps): ReactNode {
  const packageImages = useWatch({ control, name: 'pictures' });
  const { field } = useController({
    control,
    name: `itinerary.${index}.picture`,
  });
  return (
    <ImageChoiceField
      subject={`day ${index + 1}`}
      image={field.value}
      options={packageImages}
      onChange={field.onChange}
    />
  );
}
