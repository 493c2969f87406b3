import type { ReactNode } from 'react';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FailureNotice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useQuery } from '../../../hooks/queries/useQuery';
import { api } from '../../../services/api/generatedApi';
import { useEnquiryEdit, type EnquirySheetProps } from './useEnquiryEdit';

export function AssigneeSheet({
  enquiry,
  onClose,
}: EnquirySheetProps): ReactNode {
  const members = useQuery(api.endpoints.listStaffMembers, undefined);
  const saveEdit = useEnquiryEdit(enquiry, { assigneeId: enquiry.assigneeId });
  const { submit, isSubmitting, failure } = useSubmit(
    async (assigneeId: string | null) => {
      await saveEdit({ assigneeId });
      onClose();
    },
  );
  return (
    <Sheet title="Assign to" onClose={onClose}>
      <FailureNotice failure={failure} />
      <QueryView inline query={members} skeletonHeights={[168]}>
        {({ items }) => (
          <RowGroup>
            {[...items, { id: null, name: 'Nobody' }].map(({ id, name }) => (
              <OptionRow
                key={String(id)}
                title={name}
                selected={id === enquiry.assigneeId}
                disabled={isSubmitting}
                onPress={() => submit(id)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
}
