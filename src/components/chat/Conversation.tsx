import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { t } from '../../i18n/i18n';
import { useAppSelector } from '../../store/store';
import { FailureNotice } from '../feedback/Notice';
import { QueryView } from '../feedback/QueryView';
import { Screen } from '../layout/Screen';
import { Composer, type ComposerProps } from './Composer';
import { MessageList } from './MessageList';
import { useChatHistory } from './useChatHistory';
import { useReadReceipts } from './useReadReceipts';

interface ConversationProps extends ComposerProps {
  header: ReactNode;
  empty: ReactNode;
  /** Above the composer. */
  toolbar?: ReactNode;
  /** Must be referentially stable, or every row re-renders. */
  onOpenBooking: (bookingId: string) => void;
}

/** The whole screen of one thread, for either side. Key it by `participant.userId`. */
export function Conversation({
  header,
  empty,
  toolbar,
  onOpenBooking,
  ...composerProps
}: ConversationProps): ReactNode {
  const { participant } = composerProps;
  const isOnline = useIsOnline();
  const history = useChatHistory(participant);
  useReadReceipts(participant, history.data);

  const outbox = useAppSelector((state) => state.chat.outbox);
  const unsentMessages = outbox.filter(
    ({ userId, senderRole }) =>
      userId === participant.userId && senderRole === participant.role,
  );
  const messages = [...(history.data ?? []), ...unsentMessages].reverse();
  const hasMessages = messages.length > 0;

  return (
    <Screen
      header={header}
      footer={
        <>
          {hasMessages && isOnline && history.failure && (
            <FailureNotice
              failure={{ message: t('chat.refreshFailed') }}
              onRetry={() => void history.refetch()}
            />
          )}
          {toolbar}
          <Composer {...composerProps} />
        </>
      }
    >
      {hasMessages ? (
        <MessageList
          messages={messages}
          history={history}
          ownRole={participant.role}
          onOpenBooking={onOpenBooking}
        />
      ) : (
        <QueryView query={history} skeletonHeights={[64, 88, 64]}>
          {() => empty}
        </QueryView>
      )}
    </Screen>
  );
}
