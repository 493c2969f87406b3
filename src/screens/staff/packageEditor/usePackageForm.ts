import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import {
  useMediaUpload,
  type MediaUpload,
} from '../../../hooks/forms/useMediaUpload';
import type { EditablePackage } from '../../../services/api/generatedApi';
import { buildPackageValues, type PackageValues } from './packageValues';

export interface PackageFieldsProps {
  control: Control<PackageValues>;
  /** Absent for a new package. */
  stored?: EditablePackage;
  imageUpload: MediaUpload;
}

interface PackageForm {
  form: UseFormReturn<PackageValues>;
  imageUpload: MediaUpload;
  hasUnsavedChanges: boolean;
}

/** The upload belongs to the form, so it continues when its step is left. */
export function usePackageForm(stored?: EditablePackage): PackageForm {
  const form = useForm({ defaultValues: buildPackageValues(stored) });
  const imageUpload = useMediaUpload('image', (picture) =>
    form.setValue('pictures', [...form.getValues('pictures'), picture], {
      shouldDirty: true,
    }),
  );
  return {
    form,
    imageUpload,
    hasUnsavedChanges: form.formState.isDirty || imageUpload.isBusy,
  };
}
