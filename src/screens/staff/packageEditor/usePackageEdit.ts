import { useEdit } from '../../../hooks/forms/useEdit';
import {
  useEditPackageMutation,
  type EditablePackage,
  type PackageChanges,
} from '../../../services/api/generatedApi';

/** `useEdit` for some fields of a package. */
export function usePackageEdit(
  stored: EditablePackage,
  initialInput: PackageChanges,
): (input: PackageChanges) => Promise<unknown> {
  const [editPackage] = useEditPackageMutation();
  return useEdit(stored, initialInput, (packageChanges) =>
    editPackage({ id: stored.id, packageChanges }).unwrap(),
  );
}
