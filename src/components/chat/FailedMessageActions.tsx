import type { ReactNode } from 'react';
import { useSendEvent } from '../../hooks/sync/useSendEvent';
import { t } from '../../i18n/i18n';
import type { UnsentMessage } from '../../store/chat/messages';
import { sendChatMessage } from '../../store/chat/outbox';
import { unsentMessageDeleted } from '../../store/chatSlice';
import { useAppDispatch } from '../../store/store';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { FieldError } from '../forms/FieldFrame';
import { Column, Row } from '../layout/Flex';

export function FailedMessageActions({
  message,
}: {
  message: UnsentMessage;
}): ReactNode {
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  return (
    <Column align="flex-end" gap={6}>
      <FieldError message={message.rejectionMessage} />
      <Row>
        <IconButton
          icon="trash-outline"
          label={t('chat.deleteUnsent')}
          variant="muted"
          onPress={() => dispatch(unsentMessageDeleted(message.requestId))}
        />
        <Button
          compact
          needsNetwork
          label={t('chat.sendAgain')}
          icon="refresh"
          variant="tonal"
          onPress={() => sendChatMessage(dispatch, sendEvent, message)}
        />
      </Row>
    </Column>
  );
}
