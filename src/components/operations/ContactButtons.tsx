import type { ReactNode } from 'react';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import type { Booking } from '../../services/api/generatedApi';
import { IconButton } from '../controls/IconButton';
import { getLeadName } from './bookingLabels';

interface ContactButtonsProps {
  booking: Pick<Booking, 'travellerNames' | 'leadPhone' | 'userId'>;
  onChat: (userId: string) => void;
}

/** Call and chat. A customer without an account gets WhatsApp in place of chat. */
export function ContactButtons({
  booking,
  onChat,
}: ContactButtonsProps): ReactNode {
  const { callPhone, openWhatsApp } = useExternalLinks();
  const { leadPhone, userId } = booking;
  const leadName = getLeadName(booking);
  // Account deletion erases leadPhone.
  if (!leadPhone) return null;
  return (
    <>
      <IconButton
        icon="call-outline"
        label={`Call ${leadName}`}
        onPress={() => callPhone(leadPhone)}
      />
      {userId ? (
        <IconButton
          icon="chatbubble-ellipses-outline"
          label={`Chat with ${leadName}`}
          onPress={() => onChat(userId)}
        />
      ) : (
        <IconButton
          icon="logo-whatsapp"
          label={`WhatsApp ${leadName}`}
          onPress={() => openWhatsApp(leadPhone)}
        />
      )}
    </>
  );
}
