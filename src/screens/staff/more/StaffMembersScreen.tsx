import { useState, type ReactNode } from 'react';
import { InitialCircle } from '../../../components/content/InitialCircle';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useQuery } from '../../../hooks/queries/useQuery';
import { useCurrentUser } from '../../../hooks/session/useSession';
import { useToast } from '../../../hooks/device/useToast';
import type { ScreenProps } from '../../../routes/screenProps';
import {
  api,
  useRevokeStaffMutation,
  type Contact,
} from '../../../services/api/generatedApi';
import { GrantStaffSheet } from './GrantStaffSheet';

export function StaffMembersScreen({
  navigation,
}: ScreenProps<'StaffMembers'>): ReactNode {
  const query = useQuery(api.endpoints.listStaffMembers, undefined);
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const { showSuccess } = useToast();
  const [revokeStaff] = useRevokeStaffMutation();
  const [isGranting, setIsGranting] = useState(false);
  const [memberToRevoke, setMemberToRevoke] = useState<Contact>();

  async function revokeMember({ id, name }: Contact): Promise<void> {
    await revokeStaff({ id }).unwrap();
    showSuccess(`${name} is no longer staff`);
    if (id === userId) navigation.popToTop();
  }

  return (
    <Screen
      header={<Header title="Staff members" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Add a staff member"
          icon="person-add-outline"
          needsNetwork
          onPress={() => setIsGranting(true)}
        />
      }
    >
      <QueryView query={query} skeletonHeights={[64, 64, 64]}>
        {({ items }) => (
          <ScrollBody onRefresh={query.refetch}>
            <RowGroup>
              {items.map((member) => (
                <ListRow
                  key={member.id}
                  leading={<InitialCircle name={member.name} />}
                  title={
                    member.id === userId ? `${member.name} (you)` : member.name
                  }
                  subtitle={member.email}
                  trailing={
                    items.length > 1 && (
                      <IconButton
                        icon="person-remove-outline"
                        label={`Remove ${member.name}`}
                        variant="muted"
                        iconColor="error"
                        disabled={!isOnline}
                        onPress={() => setMemberToRevoke(member)}
                      />
                    )
                  }
                />
              ))}
            </RowGroup>
            <Text variant="caption" color="textSecondary">
              {
                "Every staff member can see all bookings, approve refunds and edit the catalogue. The last one can't be removed."
              }
            </Text>
          </ScrollBody>
        )}
      </QueryView>
      {isGranting && <GrantStaffSheet onClose={() => setIsGranting(false)} />}
      {memberToRevoke && (
        <ConfirmSheet
          destructive
          title={`Remove ${memberToRevoke.name}?`}
          message={
            memberToRevoke.id === userId
              ? 'You lose the staff view at once, and only another staff member can add you again.'
              : 'They lose the staff view at once, and keep their traveller account.'
          }
          confirmLabel="Remove from staff"
          onConfirm={() => revokeMember(memberToRevoke)}
          onClose={() => setMemberToRevoke(undefined)}
        />
      )}
    </Screen>
  );
}
