import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import type { AuditLogEntry } from '../../../services/api/generatedApi';
import { FirstLineIcon } from '../../../components/content/FirstLineIcon';
import { IconCircle } from '../../../components/content/IconCircle';
import { Card } from '../../../components/layout/Card';
import { Row, Column } from '../../../components/layout/Flex';
import { createThemedStyles } from '../../../theme/theme';
import { formatInstant } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { AUDIT_KINDS } from './auditKinds';
import { FieldChangeRow } from './FieldChangeRow';

const MAX_SHOWN_CHANGE_COUNT = 2;

export function describeAuthorship({
  actorName,
  createdAt,
}: AuditLogEntry): string {
  return joinDetails(
    actorName ?? 'Set up on the server',
    formatInstant(createdAt),
  );
}

interface AuditEntryCardProps {
  entry: AuditLogEntry;
  onPress: () => void;
}

export function AuditEntryCard({
  entry,
  onPress,
}: AuditEntryCardProps): ReactNode {
  const styles = useStyles();
  const shownChanges = entry.changes.slice(0, MAX_SHOWN_CHANGE_COUNT);
  const hiddenCount = entry.changes.length - shownChanges.length;
  return (
    <Card onPress={onPress}>
      <Row gap={12} align="flex-start">
        <IconCircle size={36} icon={AUDIT_KINDS[entry.kind].icon} />
        <Column grow gap={2}>
          <Text variant="bodyStrong">{entry.description}</Text>
          {entry.subject !== null && <Text>{entry.subject}</Text>}
          <Text variant="caption" color="textSecondary">
            {describeAuthorship(entry)}
          </Text>
        </Column>
        <FirstLineIcon name="chevron-forward" size={18} />
      </Row>
      {shownChanges.length > 0 && (
        <Column gap={8} style={styles.changes}>
          {shownChanges.map((change, index) => (
            <FieldChangeRow key={index} change={change} numberOfLines={2} />
          ))}
          {hiddenCount > 0 && (
            <Text
              variant="captionStrong"
              color="primary"
            >{`${hiddenCount} more`}</Text>
          )}
        </Column>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  changes: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
}));
