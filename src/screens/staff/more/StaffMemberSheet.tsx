import { useState, type ReactNode } from 'react';
import {
  useUpdateStaffMemberMutation,
  type StaffMember,
} from '../../../services/api/generatedApi';
import { Button } from '../../../components/controls/Button';
import { Notice, FailureNotice } from '../../../components/feedback/Notice';
import { Column } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { useToast } from '../../../hooks/device/useToast';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useCurrentUser } from '../../../hooks/session/useSession';
import { PermissionOptions } from './PermissionOptions';

interface StaffMemberSheetProps {
  member: StaffMember;
  isLastManager: boolean;
  onRemove: () => void;
  onClose: () => void;
}

export function StaffMemberSheet({
  member,
  isLastManager,
  onRemove,
  onClose,
}: StaffMemberSheetProps): ReactNode {
  const isSelf = useCurrentUser()?.id === member.id;
  const { showSuccess } = useToast();
  const [updateMember] = useUpdateStaffMemberMutation();
  const [isManager, setIsManager] = useState(member.isManager);
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    await updateMember({
      id: member.id,
      staffMemberChanges: { isManager },
    }).unwrap();
    showSuccess(
      isManager
        ? `${member.name} is now a manager`
        : `${member.name} is now a member`,
    );
    onClose();
  });

  if (isLastManager) {
    return (
      <Sheet title={member.name} onClose={onClose} worksOffline>
        <Notice
          icon="shield-checkmark-outline"
          title="You're the only manager"
          message="To step down or leave, make someone else a manager first."
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={member.name} onClose={onClose}>
      <PermissionOptions isManager={isManager} onChange={setIsManager} />
      {isSelf && !isManager && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message="This applies at once, and only another manager can undo it."
        />
      )}
      <FailureNotice failure={failure} />
      <Column gap={8}>
        <Button
          label="Save"
          needsNetwork
          disabled={isManager === member.isManager}
          loading={isSubmitting}
          onPress={submit}
        />
        <Button
          label="Remove from staff"
          variant="danger"
          needsNetwork
          onPress={onRemove}
        />
      </Column>
    </Sheet>
  );
}
