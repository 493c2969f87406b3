import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import type { AuditLogEntry } from '../../../services/api/generatedApi';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { describeAuthorship } from './AuditEntryCard';
import { FieldChangeRow } from './FieldChangeRow';
import { Person } from './PersonSheet';
import { RecordLink } from './recordLinks';

interface AuditEntrySheetProps {
  entry: AuditLogEntry;
  link: RecordLink | undefined;
  onSelectPerson: (person: Person) => void;
  onClose: () => void;
}

export function AuditEntrySheet({
  entry,
  link,
  onSelectPerson,
  onClose,
}: AuditEntrySheetProps): ReactNode {
  const { actorId, actorName, subject, changes } = entry;
  return (
    <Sheet title={entry.description} onClose={onClose} worksOffline>
      <Column gap={2}>
        {subject !== null && <Text variant="bodyStrong">{subject}</Text>}
        <Text color="textSecondary">{describeAuthorship(entry)}</Text>
      </Column>
      {changes.length > 0 && (
        <Card>
          {changes.map((change, index) => (
            <FieldChangeRow key={index} change={change} />
          ))}
        </Card>
      )}
      {entry.isRecordDeleted && (
        <Notice icon="trash-outline" message="This record has been deleted." />
      )}
      <Column gap={8}>
        {link && (
          <Button
            label={link.label}
            onPress={() => {
              onClose();
              link.onPress();
            }}
          />
        )}
        {actorId && actorName && (
          <Button
            label={`All changes by ${actorName}`}
            variant="tonal"
            onPress={() => {
              onClose();
              onSelectPerson({ id: actorId, name: actorName });
            }}
          />
        )}
      </Column>
    </Sheet>
  );
}
