import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OptionRow } from '../../../components/controls/OptionRow';
import { RowGroup } from '../../../components/layout/Card';

interface PermissionOptionsProps {
  isManager: boolean;
  onChange: (isManager: boolean) => void;
}

export function PermissionOptions({
  isManager,
  onChange,
}: PermissionOptionsProps): ReactNode {
  return (
    <View role="radiogroup">
      <RowGroup>
        <OptionRow
          title="Member"
          subtitle="Takes bookings and payments, answers chats and edits the catalogue"
          selected={!isManager}
          onPress={() => onChange(false)}
        />
        <OptionRow
          title="Manager"
          subtitle="Also approves refunds, corrects payments, exports, and changes settings and staff"
          selected={isManager}
          onPress={() => onChange(true)}
        />
      </RowGroup>
    </View>
  );
}
