import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Sheet } from '../../../components/layout/Sheet';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useToast } from '../../../hooks/device/useToast';
import { useGrantStaffMutation } from '../../../services/api/generatedApi';
import { PermissionOptions } from './PermissionOptions';

export function GrantStaffSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { showSuccess } = useToast();
  const [grantStaff] = useGrantStaffMutation();
  const [isManager, setIsManager] = useState(false);
  const form = useForm({ defaultValues: { email: '' } });
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ email }) => {
      // `false` would demote a manager whose address was typed again.
      await grantStaff({
        staffGrant: { email, isManager: isManager || undefined },
      }).unwrap();
      showSuccess(isManager ? 'Manager added' : 'Staff member added');
      onClose();
    },
  );

  return (
    <Sheet title="Add a staff member" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="email"
        label="Their email"
        hint="They need to have signed in to Pamposh with it once."
        placeholder="name@gmail.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        rules={{ required: 'Enter their email address.' }}
        onSubmitEditing={() => submit()}
      />
      <PermissionOptions isManager={isManager} onChange={setIsManager} />
      <FailureNotice failure={failure} />
      <Button
        label="Give staff access"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
