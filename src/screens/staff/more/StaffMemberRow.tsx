import type { ReactNode } from 'react';
import type { StaffMember } from '../../../services/api/generatedApi';
import { Badge } from '../../../components/content/Badge';
import { InitialCircle } from '../../../components/content/InitialCircle';
import { ListRow } from '../../../components/controls/ListRow';
import { useIsNarrow } from '../../../hooks/device/useIsNarrow';

interface StaffMemberRowProps {
  member: StaffMember;
  isSelf: boolean;
  onPress?: () => void;
}

export function StaffMemberRow({
  member: { name, email, isManager },
  isSelf,
  onPress,
}: StaffMemberRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const permissionLabel = isManager ? 'Manager' : 'Member';
  return (
    <ListRow
      leading={<InitialCircle name={name} />}
      title={isSelf ? `${name} (you)` : name}
      subtitle={isNarrow ? `${permissionLabel}\n${email}` : email}
      trailing={
        !isNarrow && (
          <Badge
            label={permissionLabel}
            tone={isManager ? 'success' : 'neutral'}
          />
        )
      }
      onPress={onPress}
    />
  );
}
