export type AccountParams = {
  Rewards: undefined;
  PersonalDetails: undefined;
  AccountDeletion: undefined;
  OperatorDetails: undefined;
  RefundPolicy: undefined;
  StaffMembers: undefined;
  AuditLog: undefined;
  DeletionRequests: undefined;
};
