import { memo, type ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { useLocale } from '../../i18n/localeContext';
import { isUnsent, type DisplayedMessage } from '../../store/chat/messages';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { formatInstant } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { Badge } from '../content/Badge';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Flex';
import { FailedMessageActions } from './FailedMessageActions';

const BUBBLE_COLORS = {
  own: { text: 'onPrimary', detail: 'onPrimary' },
  received: { text: 'textPrimary', detail: 'textSecondary' },
  failed: { text: 'textPrimary', detail: 'error' },
} as const;

const UNSENT_KEYS = {
  sending: 'chat.sending',
  unconfirmed: 'chat.unconfirmed',
  timed_out: 'chat.notSent',
  refused: 'chat.notSent',
} as const;

interface MessageRowProps {
  message: DisplayedMessage;
  isOwn: boolean;
  isRead: boolean;
  /** Set on the first message of a day. */
  dayLabel: string | undefined;
  onOpenBooking: (bookingId: string) => void;
}

function describeDelivery(message: DisplayedMessage, isRead: boolean): string {
  if (!isUnsent(message)) return isRead ? t('chat.read') : t('chat.sent');
  return t(UNSENT_KEYS[message.status]);
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  isRead,
  dayLabel,
  onOpenBooking,
}: MessageRowProps): ReactNode {
  useLocale();
  const styles = useStyles();
  const { booking, text } = message;
  const hasFailed = isUnsent(message) && message.status !== 'sending';
  const ownVariant = hasFailed ? 'failed' : 'own';
  const bubbleColors = BUBBLE_COLORS[isOwn ? ownVariant : 'received'];
  const otherName =
    message.senderRole === 'staff' ? t('chat.support') : t('chat.traveller');
  const detail = joinDetails(
    formatInstant(message.sentAt, 'h:mm aaa'),
    isOwn && describeDelivery(message, isRead),
  );

  return (
    <Column gap={10} style={styles.row}>
      {dayLabel !== undefined && (
        <Row justify="center" style={styles.day}>
          <Badge tone="neutral" label={dayLabel} />
        </Row>
      )}
      <Column
        gap={6}
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.received,
          hasFailed && styles.failed,
        ]}
      >
        {booking && (
          <Touchable
            aria-label={t('chat.openBooking', {
              code: booking.code,
              title: booking.packageTitle,
            })}
            hitSlop={8}
            onPress={() => onOpenBooking(booking.id)}
            style={styles.booking}
          >
            <Text variant="captionStrong" color="primary">
              {booking.packageTitle}
            </Text>
            <Text variant="caption" color="primary">
              {booking.code}
            </Text>
          </Touchable>
        )}
        <Column
          accessible
          aria-label={`${isOwn ? t('common.you') : otherName}: ${text} (${detail})`}
          gap={2}
        >
          <Text selectable color={bubbleColors.text} style={styles.text}>
            {text}
          </Text>
          <Text
            variant="caption"
            color={bubbleColors.detail}
            align={isOwn ? 'right' : 'left'}
          >
            {detail}
          </Text>
        </Column>
      </Column>
      {hasFailed && <FailedMessageActions message={message} />}
    </Column>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: 5 },
  day: { paddingTop: 6 },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  failed: { backgroundColor: colors.errorContainer },
  // Urdu and Kashmiri lines start at the right.
  text: { textAlign: 'auto' },
  booking: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radii.badge,
    backgroundColor: colors.primaryContainer,
  },
}));
