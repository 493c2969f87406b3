import { useCallback, type ReactNode } from 'react';
import { Conversation } from '../../components/chat/Conversation';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { useCurrentUser } from '../../hooks/session/useSession';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { WhatsAppButton } from './WhatsAppButton';

export function ChatScreen({
  navigation,
  route,
}: ScreenProps<'Chat'>): ReactNode {
  const user = useCurrentUser();
  const attachedBookingId = route.params?.bookingId;
  const openBooking = useCallback(
    (bookingId: string) => navigation.navigate('Tracker', { bookingId }),
    [navigation],
  );
  if (!user) return null;

  return (
    <Conversation
      key={user.id}
      participant={{ userId: user.id, role: 'traveller' }}
      bookingId={attachedBookingId}
      onDetachBooking={() => navigation.setParams({ bookingId: undefined })}
      onOpenBooking={openBooking}
      header={
        <Header
          title={t('chat.support')}
          onBack={navigation.goBack}
          actions={<WhatsAppButton bookingId={attachedBookingId} />}
        />
      }
      empty={
        <EmptyState
          icon="chatbubbles"
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        />
      }
    />
  );
}
