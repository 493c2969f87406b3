import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { api } from '../../services/api/generatedApi';

/** Renders nothing until the operator has set a WhatsApp number. */
export function WhatsAppButton({
  bookingId,
}: {
  bookingId: string | undefined;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const { openWhatsApp } = useExternalLinks();
  const phone = useQuery(api.endpoints.getOperator, undefined).data
    ?.whatsappPhone;
  const { data: booking } = useQuery(
    api.endpoints.getBooking,
    bookingId ? { id: bookingId } : skipToken,
  );
  if (!phone) return null;

  const greeting =
    booking && `Hello, I have a question about booking ${booking.code}.`;
  const buttonProps = {
    icon: 'logo-whatsapp',
    label: 'WhatsApp',
    variant: 'header',
    onPress: () => openWhatsApp(phone, greeting),
  } as const;
  return isNarrow ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button compact {...buttonProps} />
  );
}
