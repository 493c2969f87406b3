import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import { TextButton } from '../../../components/controls/TextButton';
import { Row } from '../../../components/layout/Flex';
import { useIsExtraNarrow } from '../../../hooks/device/useIsNarrow';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useMarkStaffChatAnsweredMutation,
  type ChatThread,
} from '../../../services/api/generatedApi';

export function UnansweredBar({ thread }: { thread: ChatThread }): ReactNode {
  const isExtraNarrow = useIsExtraNarrow();
  const isOnline = useIsOnline();
  const { showSuccess, showFailure } = useToast();
  const [markAnswered] = useMarkStaffChatAnsweredMutation();
  const { submit, isSubmitting } = useSubmit(async () => {
    await markAnswered({
      id: thread.traveller.id,
      readReceipt: { sequenceNumber: thread.lastSequenceNumber },
    }).unwrap();
    showSuccess('Marked as answered');
  }, showFailure);

  return (
    <Row wrap justify="space-between" style={styles.bar}>
      {!isExtraNarrow && <Badge tone="warning" label="Needs a reply" />}
      <TextButton
        label="Mark as answered"
        icon="checkmark-done"
        disabled={!isOnline || isSubmitting}
        onPress={submit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { paddingBottom: 4 } });
