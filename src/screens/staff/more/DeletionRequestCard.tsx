import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InitialCircle } from '../../../components/content/InitialCircle';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useToast } from '../../../hooks/device/useToast';
import type { WebDeletionRequest } from '../../../services/api/generatedApi';
import { formatInstant } from '../../../utils/dates';
import { formatPhone } from '../../../utils/phoneNumbers';

interface DeletionRequestCardProps {
  request: WebDeletionRequest;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DeletionRequestCard({
  request: { name, email, phone, createdAt },
  onConfirm,
  onDismiss,
}: DeletionRequestCardProps): ReactNode {
  const { callPhone } = useExternalLinks();
  const { showFailure } = useToast();

  function composeEmail(): void {
    openURL(`mailto:${encodeURIComponent(email).replace('%40', '@')}`).catch(
      () => showFailure({ message: "We couldn't open your mail app." }),
    );
  }

  return (
    <RowGroup>
      <ListRow
        leading={<InitialCircle name={name} />}
        title={name}
        subtitle={`Requested ${formatInstant(createdAt)}`}
      />
      <ListRow
        icon="mail-outline"
        title="Email"
        subtitle={email}
        onPress={composeEmail}
      />
      {phone ? (
        <ListRow
          icon="call-outline"
          title="Call"
          subtitle={formatPhone(phone)}
          onPress={() => callPhone(phone)}
        />
      ) : null}
      <Row wrap style={styles.actions}>
        <Button
          compact
          grow
          needsNetwork
          label="Dismiss"
          variant="tonal"
          onPress={onDismiss}
        />
        <Button
          compact
          grow
          needsNetwork
          label="Confirm deletion"
          variant="danger"
          onPress={onConfirm}
        />
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ actions: { padding: 12 } });
