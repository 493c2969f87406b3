import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useIsNarrow } from '../../hooks/device/useIsNarrow';
import { skipToken, useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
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
    booking && t('chat.whatsAppGreeting', { code: booking.code });
  const buttonProps = {
    icon: 'logo-whatsapp',
    label: t('common.whatsApp'),
    variant: 'header',
    onPress: () => openWhatsApp(phone, greeting),
  } as const;
  return isNarrow ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button compact {...buttonProps} />
  );
}
