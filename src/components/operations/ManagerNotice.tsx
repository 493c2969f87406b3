import type { ReactNode } from 'react';
import { useQuery } from '../../hooks/queries/useQuery';
import { api } from '../../services/api/generatedApi';
import { Notice } from '../feedback/Notice';

/** Names the managers, once they have loaded. */
export function useManagerAdvice(): string {
  const members =
    useQuery(api.endpoints.listStaffMembers, undefined).data?.items ?? [];
  const names = members
    .filter(({ isManager }) => isManager)
    .map(({ name }) => name);
  const lastName = names.pop();
  if (!lastName) return 'Ask one of your managers.';
  return names.length === 0
    ? `Ask ${lastName}.`
    : `Ask ${names.join(', ')} or ${lastName}.`;
}

/** Stands where a member would find a manager's control. `task` completes "Only a manager can…". */
export function ManagerNotice({ task }: { task: string }): ReactNode {
  const advice = useManagerAdvice();
  return (
    <Notice
      icon="lock-closed-outline"
      message={`Only a manager can ${task}. ${advice}`}
    />
  );
}
