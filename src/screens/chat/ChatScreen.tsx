import { useCallback, type ReactNode } from 'react';
import { Conversation } from '../../components/chat/Conversation';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Header } from '../../components/layout/Header';
import { useCurrentUser } from '../../hooks/session/useSession';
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
          title="Support"
          onBack={navigation.goBack}
          actions={<WhatsAppButton bookingId={attachedBookingId} />}
        />
      }
      empty={
        <EmptyState
          icon="chatbubbles"
          title="How can we help?"
          message="Ask about a trip, a payment or the roads. We're here day and night."
        />
      }
    />
  );
}
