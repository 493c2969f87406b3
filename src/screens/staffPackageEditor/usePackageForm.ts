import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useMediaUpload, type MediaUpload } from '../../hooks/useMediaUpload';
import type { EditablePackage } from '../../services/api/generatedApi';
import { buildPackageValues, type PackageValues } from './packageValues';

export interface PackageFieldsProps {
  control: Control<PackageValues>;
  /** Absent for a new package. */
  saved?: EditablePackage;
  photoUpload: MediaUpload;
}

interface PackageForm {
  form: UseFormReturn<PackageValues>;
  photoUpload: MediaUpload;
  hasUnsavedChanges: boolean;
}

/** The upload belongs to the form, so it continues when its step is left. */
export function usePackageForm(saved?: EditablePackage): PackageForm {
  const form = useForm({ defaultValues: buildPackageValues(saved) });
  const photoUpload = useMediaUpload('picture', (picture) =>
    form.setValue('pictures', [...form.getValues('pictures'), picture], {
      shouldDirty: true,
    }),
  );
  return {
    form,
    photoUpload,
    hasUnsavedChanges: form.formState.isDirty || photoUpload.isBusy,
  };
}
