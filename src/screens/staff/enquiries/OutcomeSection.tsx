import { useState, type ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToast } from '../../../hooks/device/useToast';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  useEditEnquiryMutation,
  type Enquiry,
} from '../../../services/api/generatedApi';
import { isOpenEnquiry } from './describeEnquiry';
import { LostSheet } from './LostSheet';

export function OutcomeSection({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const isOnline = useIsOnline();
  const { showSuccess, showFailure } = useToast();
  const [isAskingReason, setIsAskingReason] = useState(false);
  const [editEnquiry] = useEditEnquiryMutation();
  const { submit, isSubmitting } = useSubmit(async (status: 'won' | 'new') => {
    await editEnquiry({
      id: enquiry.id,
      enquiryChanges: { status, expected: { status: enquiry.status } },
    }).unwrap();
    showSuccess(status === 'won' ? 'Marked as won' : 'Enquiry reopened');
  }, showFailure);
  const isDisabled = !isOnline || isSubmitting;

  return (
    <Section title="Outcome">
      {isOpenEnquiry(enquiry) ? (
        <RowGroup>
          <ListRow
            icon="trophy-outline"
            title="Mark as won"
            subtitle="If they booked without a quotation"
            disabled={isDisabled}
            onPress={() => submit('won')}
          />
          <ListRow
            icon="close-circle-outline"
            title="Mark as lost"
            disabled={isDisabled}
            onPress={() => setIsAskingReason(true)}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="refresh-outline"
            title="Reopen"
            disabled={isDisabled}
            onPress={() => submit('new')}
          />
        </RowGroup>
      )}
      {isAskingReason && (
        <LostSheet enquiry={enquiry} onClose={() => setIsAskingReason(false)} />
      )}
    </Section>
  );
}
