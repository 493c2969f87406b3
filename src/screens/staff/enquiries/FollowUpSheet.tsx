import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/layout/Sheet';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { FollowUpField } from './FollowUpField';
import { useEnquiryEdit, type EnquirySheetProps } from './useEnquiryEdit';

export function FollowUpSheet({
  enquiry,
  onClose,
}: EnquirySheetProps): ReactNode {
  const [followUpDate, setFollowUpDate] = useState(enquiry.followUpDate);
  const saveEdit = useEnquiryEdit(enquiry, { followUpDate });
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    await saveEdit({ followUpDate });
    onClose();
  });
  return (
    <Sheet title="When to follow up" onClose={onClose}>
      <FollowUpField value={followUpDate} onChange={setFollowUpDate} />
      <FailureNotice failure={failure} />
      <Button
        label="Save date"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
