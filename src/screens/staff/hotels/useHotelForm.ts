import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  useMediaUpload,
  type MediaUpload,
} from '../../../hooks/forms/useMediaUpload';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';
import {
  useCreateHotelMutation,
  useEditHotelMutation,
  type Hotel,
  type HotelInput,
} from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';

type HotelValues = Pick<Hotel, 'name' | 'location' | 'image'> & {
  address: string;
  phone: string;
};

export interface HotelForm {
  form: UseFormReturn<HotelValues>;
  upload: MediaUpload;
  saveHotel: (values: HotelValues) => Promise<Hotel>;
}

function toHotelInput({ image, ...values }: HotelValues): HotelInput {
  return { ...values, imageId: image?.id ?? null };
}

/** Creates a hotel when `stored` is undefined. */
export function useHotelForm(stored: Hotel | undefined): HotelForm {
  const defaultValues: HotelValues = {
    name: stored?.name ?? '',
    location: stored?.location ?? '',
    address: stored?.address ?? '',
    phone: formatPhone(stored?.phone ?? ''),
    image: stored?.image ?? null,
  };
  const form = useForm({ defaultValues });
  const upload = useMediaUpload('image', (image) =>
    form.setValue('image', image, { shouldDirty: true }),
  );
  const [createHotel] = useCreateHotelMutation();
  const [editHotel] = useEditHotelMutation();
  const saveRecord = useSaveRecord({
    record: stored,
    initialInput: toHotelInput(defaultValues),
    sendCreate: (hotelInput, key) =>
      createHotel({ hotelInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (hotelChanges, id) => editHotel({ id, hotelChanges }).unwrap(),
  });
  return {
    form,
    upload,
    saveHotel: (values) => saveRecord(toHotelInput(values)),
  };
}
