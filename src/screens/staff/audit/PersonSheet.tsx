import type { ReactNode } from 'react';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api, type StaffMember } from '../../../services/api/generatedApi';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FailureNotice } from '../../../components/feedback/Notice';
import { Spinner } from '../../../components/feedback/Spinner';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';

export type Person = Pick<StaffMember, 'id' | 'name'>;

interface PersonSheetProps {
  selectedId: string | undefined;
  onSelect: (person: Person | undefined) => void;
  onClose: () => void;
}

export function PersonSheet({
  selectedId,
  onSelect,
  onClose,
}: PersonSheetProps): ReactNode {
  const query = useQuery(api.endpoints.listStaffMembers, undefined);

  function selectPerson(person: Person | undefined): void {
    onSelect(person);
    onClose();
  }

  return (
    <Sheet title="Show changes by" onClose={onClose}>
      <RowGroup>
        <OptionRow
          title="Everyone"
          selected={selectedId === undefined}
          onPress={() => selectPerson(undefined)}
        />
        {query.data?.items.map((member) => (
          <OptionRow
            key={member.id}
            title={member.name}
            subtitle={member.email}
            selected={member.id === selectedId}
            onPress={() => selectPerson(member)}
          />
        ))}
      </RowGroup>
      {!query.data && !query.failure && <Spinner label="Loading the staff" />}
      <FailureNotice failure={query.failure} onRetry={query.refetch} />
    </Sheet>
  );
}
