import { useState, type ReactNode } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Section } from '../../../components/layout/Section';
import type { Enquiry } from '../../../services/api/generatedApi';
import { formatDate } from '../../../utils/dates';
import { AssigneeSheet } from './AssigneeSheet';
import { isOpenEnquiry } from './describeEnquiry';
import { FollowUpSheet } from './FollowUpSheet';
import { NotesSheet } from './NotesSheet';

export function FollowUpSection({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'notes' | 'assignee' | 'date'>();
  const sheetProps = { enquiry, onClose: () => setOpenSheet(undefined) };
  const { notes, assigneeName, followUpDate } = enquiry;
  return (
    <Section title="Follow-up">
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          title="Private notes"
          subtitle={notes || 'None yet'}
          onPress={() => setOpenSheet('notes')}
        />
        <ListRow
          icon="person-outline"
          title="Assigned to"
          subtitle={assigneeName ?? 'Nobody'}
          onPress={() => setOpenSheet('assignee')}
        />
        {isOpenEnquiry(enquiry) && (
          <ListRow
            icon="alarm-outline"
            title="Follow up on"
            subtitle={followUpDate ? formatDate(followUpDate) : 'No date'}
            onPress={() => setOpenSheet('date')}
          />
        )}
      </RowGroup>
      {openSheet === 'notes' && <NotesSheet {...sheetProps} />}
      {openSheet === 'assignee' && <AssigneeSheet {...sheetProps} />}
      {openSheet === 'date' && <FollowUpSheet {...sheetProps} />}
    </Section>
  );
}
