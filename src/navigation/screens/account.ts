import { AccountDeletionScreen } from '../../screens/account/AccountDeletionScreen';
import { PersonalDetailsScreen } from '../../screens/account/PersonalDetailsScreen';
import { RewardsScreen } from '../../screens/rewards/RewardsScreen';
import { DeletionRequestsScreen } from '../../screens/staff/more/DeletionRequestsScreen';
import { OperatorDetailsScreen } from '../../screens/staff/more/OperatorDetailsScreen';
import { RefundPolicyScreen } from '../../screens/staff/more/RefundPolicyScreen';
import { StaffMembersScreen } from '../../screens/staff/more/StaffMembersScreen';
import type { AccountParams } from '../../routes/account';
import type { ScreenDefinitions } from '../../routes/screenProps';
import { AuditLogScreen } from '../../screens/staff/audit/AuditLogScreen';

export const accountScreens: ScreenDefinitions<AccountParams> = {
  Rewards: { component: RewardsScreen, access: 'user', path: 'rewards' },
  PersonalDetails: { component: PersonalDetailsScreen, access: 'user' },
  AccountDeletion: {
    component: AccountDeletionScreen,
    access: 'user',
    path: 'account/deletion',
  },
  OperatorDetails: { component: OperatorDetailsScreen, access: 'manager' },
  RefundPolicy: { component: RefundPolicyScreen, access: 'manager' },
  StaffMembers: { component: StaffMembersScreen, access: 'staff' },
  AuditLog: { component: AuditLogScreen, access: 'manager' },
  DeletionRequests: {
    component: DeletionRequestsScreen,
    access: 'manager',
    path: 'staff/deletion-requests',
  },
};
