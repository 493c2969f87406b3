import { useCallback, type ReactNode } from 'react';
import { Conversation } from '../../../components/chat/Conversation';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useQuery } from '../../../hooks/queries/useQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api } from '../../../services/api/generatedApi';
import { formatPhone } from '../../../utils/phoneNumbers';
import { TravellerBookings } from './TravellerBookings';
import { UnansweredBar } from './UnansweredBar';

export function StaffChatScreen({
  navigation,
  route,
}: ScreenProps<'StaffChat'>): ReactNode {
  const { userId } = route.params;
  const {
    data: thread,
    failure,
    isFetching,
    refetch,
  } = useQuery(api.endpoints.getStaffChat, { id: userId });
  const { callPhone } = useExternalLinks();
  const phone = thread?.traveller.phone ?? thread?.bookings[0]?.leadPhone;
  const openBooking = useCallback(
    (bookingId: string) => navigation.navigate('StaffBooking', { bookingId }),
    [navigation],
  );

  if (failure?.code === 'not_found') {
    return (
      <Screen header={<Header title="Chat" onBack={navigation.goBack} />}>
        <EmptyState
          icon="person-remove-outline"
          tone="neutral"
          title="This account was deleted"
          message="Its messages were erased with it."
        />
      </Screen>
    );
  }
  return (
    <Conversation
      key={userId}
      participant={{ userId, role: 'staff' }}
      bookingId={route.params.bookingId}
      onDetachBooking={() => navigation.setParams({ bookingId: undefined })}
      onOpenBooking={openBooking}
      header={
        <Header
          title={thread?.traveller.name ?? 'Chat'}
          subtitle={phone ? formatPhone(phone) : thread?.traveller.email}
          onBack={navigation.goBack}
          actions={
            phone !== undefined && (
              <IconButton
                icon="call-outline"
                label="Call the traveller"
                variant="header"
                onPress={() => callPhone(phone)}
              />
            )
          }
        >
          {thread && (
            <TravellerBookings
              bookings={thread.bookings}
              onOpenBooking={openBooking}
            />
          )}
          {!thread && failure && (
            <Button
              compact
              variant="header"
              icon="refresh"
              label="Load their bookings"
              loading={isFetching}
              onPress={() => void refetch()}
            />
          )}
        </Header>
      }
      toolbar={thread?.isUnanswered && <UnansweredBar thread={thread} />}
      empty={
        <EmptyState
          icon="chatbubbles"
          tone="success"
          title="No messages yet"
          message="Write the first one, and the traveller will be notified."
        />
      }
    />
  );
}
