import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useRequestPushPermission } from '../../hooks/sync/usePushRegistration';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { useSendEvent } from '../../hooks/sync/useSendEvent';
import { t } from '../../i18n/i18n';
import { api } from '../../services/api/generatedApi';
import type { Participant } from '../../store/chat/messages';
import { sendChatMessage } from '../../store/chat/outbox';
import { draftChanged, MAX_OUTBOX_COUNT } from '../../store/chatSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';
import { radii, sizes } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { isBlank } from '../../utils/text';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { FieldError } from '../forms/FieldFrame';
import { Column, Row } from '../layout/Flex';
import { MessageInput } from './MessageInput';

export interface ComposerProps {
  participant: Participant;
  /** Attached to the next message. */
  bookingId: string | undefined;
  onDetachBooking: () => void;
}

export function Composer({
  participant: { userId, role },
  bookingId,
  onDetachBooking,
}: ComposerProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  const isOnline = useIsOnline();
  const requestPushPermission = useRequestPushPermission();
  const draft = useAppSelector((state) => state.chat.drafts[userId] ?? '');
  const isOutboxFull = useAppSelector(
    (state) => state.chat.outbox.length >= MAX_OUTBOX_COUNT,
  );
  const clockOffsetMs = useAppSelector((state) => state.serverClock.offsetMs);
  const { data: booking } = useQuery(
    api.endpoints.getBooking,
    bookingId ? { id: bookingId } : skipToken,
  );

  function sendDraft(): void {
    sendChatMessage(dispatch, sendEvent, {
      requestId: randomUUID(),
      userId,
      senderRole: role,
      text: draft.trim(),
      bookingId,
      booking: booking
        ? {
            id: booking.id,
            code: booking.code,
            packageTitle: booking.packageTitle,
          }
        : null,
      sentAt: new Date(Date.now() + clockOffsetMs).toISOString(),
      status: 'sending',
    });
    dispatch(draftChanged({ userId, text: '' }));
    if (bookingId) onDetachBooking();
    // The reply arrives by push when the sender has left the app.
    void requestPushPermission();
  }

  return (
    <>
      {!isOnline && (
        <Column aria-live="polite">
          {role === 'traveller' && (
            <Text variant="bodyStrong">{t('chat.offlineTitle')}</Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t('chat.draftKept')}
          </Text>
        </Column>
      )}
      {isOutboxFull && <FieldError message={t('chat.outboxFull')} />}
      {bookingId !== undefined && (
        <Row style={styles.attachment}>
          <Icon name="briefcase-outline" size={18} color="primary" />
          <Column grow>
            <Text variant="captionStrong" color="primary" numberOfLines={1}>
              {booking?.packageTitle ?? t('chat.bookingAttached')}
            </Text>
            {booking && (
              <Text variant="caption" color="primary">
                {booking.code}
              </Text>
            )}
          </Column>
          <IconButton
            icon="close"
            label={t('chat.detachBooking')}
            onPress={onDetachBooking}
          />
        </Row>
      )}
      <Row align="flex-end">
        <MessageInput
          value={draft}
          onChangeText={(text) => dispatch(draftChanged({ userId, text }))}
        />
        <Column justify="center" style={styles.sendButton}>
          <IconButton
            icon="send"
            label={t('chat.send')}
            variant="primary"
            disabled={!isOnline || isOutboxFull || isBlank(draft)}
            onPress={sendDraft}
          />
        </Column>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  attachment: {
    paddingLeft: 12,
    borderRadius: radii.field,
    backgroundColor: colors.primaryContainer,
  },
  sendButton: { height: sizes.field },
}));
