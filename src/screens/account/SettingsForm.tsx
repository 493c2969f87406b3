import type { ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Button } from '../../components/controls/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';

interface SettingsFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<unknown>;
  onBack: () => void;
  children: ReactNode;
}

/** A screen of fields that saves and closes, and guards its unsaved changes. */
export function SettingsForm<Values extends FieldValues>({
  title,
  form,
  onSave,
  onBack,
  children,
}: SettingsFormProps<Values>): ReactNode {
  const { showSuccess } = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const { discardSheet, leaveScreen } = useLeaveGuard({
    hasUnsavedChanges: isDirty,
  });
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await onSave(values);
      showSuccess(t('account.formSaved', { title }));
      leaveScreen();
    },
  );

  return (
    <Screen
      header={<Header title={title} onBack={onBack} />}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button
            label={t('common.save')}
            needsNetwork
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
      {discardSheet}
    </Screen>
  );
}
