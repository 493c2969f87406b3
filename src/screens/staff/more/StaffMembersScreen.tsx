import { useState, type ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useQuery } from '../../../hooks/queries/useQuery';
import {
  useCurrentUser,
  useIsManager,
} from '../../../hooks/session/useSession';
import { useToast } from '../../../hooks/device/useToast';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useRevokeStaffMutation,
  type StaffMember,
} from '../../../services/api/generatedApi';
import { GrantStaffSheet } from './GrantStaffSheet';
import { ManagerNotice } from '../../../components/operations/ManagerNotice';
import { StaffMemberSheet } from './StaffMemberSheet';
import { StaffMemberRow } from './StaffMemberRow';

export function StaffMembersScreen({
  navigation,
}: ScreenProps<'StaffMembers'>): ReactNode {
  const query = useQuery(api.endpoints.listStaffMembers, undefined);
  const userId = useCurrentUser()?.id;
  const isManager = useIsManager();
  const { showSuccess } = useToast();
  const [revokeStaff] = useRevokeStaffMutation();
  const [isGranting, setIsGranting] = useState(false);
  const [memberToRevoke, setMemberToRevoke] = useState<StaffMember>();
  const [memberToEdit, setMemberToEdit] = useState<StaffMember>();
  const hasOtherManager = query.data?.items.some(
    (member) => member.isManager && member.id !== userId,
  );

  async function revokeMember({ id, name }: StaffMember): Promise<void> {
    await revokeStaff({ id }).unwrap();
    showSuccess(`${name} is no longer staff`);
    if (id === userId) navigation.popToTop();
  }

  return (
    <Screen
      header={<Header title="Staff members" onBack={navigation.goBack} />}
      footer={
        isManager && (
          <Button
            label="Add a staff member"
            icon="person-add-outline"
            needsNetwork
            onPress={() => setIsGranting(true)}
          />
        )
      }
    >
      <QueryView query={query} skeletonHeights={[64, 64, 64]}>
        {({ items }) => (
          <ScrollBody onRefresh={query.refetch}>
            <RowGroup>
              {items.map((member) => (
                <StaffMemberRow
                  key={member.id}
                  member={member}
                  isSelf={member.id === userId}
                  onPress={
                    isManager ? () => setMemberToEdit(member) : undefined
                  }
                />
              ))}
            </RowGroup>
            {isManager ? (
              <Text variant="caption" color="textSecondary">
                Members run the bookings and the catalogue. Only managers
                approve refunds, correct payments, export, and change settings
                and staff.
              </Text>
            ) : (
              <ManagerNotice task="add, change or remove staff" />
            )}
          </ScrollBody>
        )}
      </QueryView>
      {isManager && isGranting && (
        <GrantStaffSheet onClose={() => setIsGranting(false)} />
      )}
      {isManager && memberToEdit && (
        <StaffMemberSheet
          member={memberToEdit}
          isLastManager={memberToEdit.id === userId && !hasOtherManager}
          onRemove={() => {
            setMemberToEdit(undefined);
            setMemberToRevoke(memberToEdit);
          }}
          onClose={() => setMemberToEdit(undefined)}
        />
      )}
      {isManager && memberToRevoke && (
        <ConfirmSheet
          destructive
          title={`Remove ${memberToRevoke.name}?`}
          message={
            memberToRevoke.id === userId
              ? 'You lose the staff view at once, and only a manager can add you again.'
              : 'They lose the staff view at once, and keep their traveller account.'
          }
          confirmLabel="Yes, remove"
          onConfirm={() => revokeMember(memberToRevoke)}
          onClose={() => setMemberToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}
