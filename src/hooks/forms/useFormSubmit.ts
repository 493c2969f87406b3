import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { useSubmit, type Submission } from './useSubmit';

/**
 * Validates `form`, then runs `action`. The server's field errors go to their fields,
 * and `failure` is set only for an error that belongs to no field.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<unknown>,
  formPaths?: Record<string, FieldPath<Values>>,
): Submission<[]> {
  const [isShownAtField, setIsShownAtField] = useState(false);
  const { submit, isSubmitting, failure } = useSubmit(
    () => form.handleSubmit(action)(),
    (newFailure) =>
      setIsShownAtField(
        showFieldErrors(form, newFailure, formPaths).length > 0,
      ),
  );
  return {
    submit,
    isSubmitting,
    failure: isShownAtField ? undefined : failure,
  };
}
