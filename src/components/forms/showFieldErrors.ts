import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { RequestFailure } from '../../services/api/requestFailure';

/**
 * Puts the server's messages at the form's fields of the same path, or of the path
 * in `formPaths`. Returns the paths of the fields that received a message.
 */
export function showFieldErrors<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  failure: RequestFailure,
  formPaths: Record<string, FieldPath<Values>> = {},
): FieldPath<Values>[] {
  // A conflict's `message` lists its fields. An error set on a group of fields, such as
  // `driver`, would never be cleared, and would block the next save.
  if (failure.code === 'edit_conflict') return [];

  const shownPaths: FieldPath<Values>[] = [];
  for (const [serverPath, message] of Object.entries(
    failure.fieldErrors ?? {},
  )) {
    const path = formPaths[serverPath] ?? (serverPath as FieldPath<Values>);
    if (form.getValues(path) === undefined) continue;
    form.setError(path, { message }, { shouldFocus: shownPaths.length === 0 });
    shownPaths.push(path);
  }
  return shownPaths;
}
