import { useForm, type UseFormReturn } from 'react-hook-form';
import { useSaveRecord } from '../../../hooks/forms/useSaveRecord';
import {
  useCreateDriverMutation,
  useEditDriverMutation,
  type Driver,
} from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';

export type DriverValues = Record<'name' | 'phone' | 'vehicle', string>;

interface DriverForm {
  form: UseFormReturn<DriverValues>;
  saveDriver: (values: DriverValues) => Promise<Driver>;
}

/** Creates a driver when `stored` is undefined. */
export function useDriverForm(stored: Driver | undefined): DriverForm {
  const defaultValues: DriverValues = {
    name: stored?.name ?? '',
    phone: formatPhone(stored?.phone ?? ''),
    vehicle: stored?.vehicle ?? '',
  };
  const form = useForm({ defaultValues });
  const [createDriver] = useCreateDriverMutation();
  const [editDriver] = useEditDriverMutation();
  const saveDriver = useSaveRecord({
    record: stored,
    initialInput: defaultValues,
    sendCreate: (driverInput, key) =>
      createDriver({ driverInput, 'Idempotency-Key': key }).unwrap(),
    sendEdit: (driverChanges, id) => editDriver({ id, driverChanges }).unwrap(),
  });
  return { form, saveDriver };
}
