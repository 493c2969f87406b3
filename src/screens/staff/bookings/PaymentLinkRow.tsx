import type { ReactNode } from 'react';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import { getLeadName } from '../../../components/operations/bookingLabels';
import { useExternalLinks } from '../../../hooks/device/useExternalLinks';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useCreatePaymentLinkMutation,
  type Booking,
  type CreatePaymentLinkApiResponse,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { formatPhone } from '../../../utils/phoneNumbers';

export function PaymentLinkRow({ booking }: { booking: Booking }): ReactNode {
  const isOnline = useIsOnline();
  const { showFailure } = useToast();
  const [createLink, { data: link, reset: clearLink }] =
    useCreatePaymentLinkMutation();
  const { submit, isSubmitting } = useSubmit(
    () => createLink({ id: booking.id, paymentLinkRequest: {} }).unwrap(),
    showFailure,
  );
  return (
    <>
      <ListRow
        icon="link-outline"
        title="Send a payment link"
        subtitle={
          isSubmitting ? 'Preparing…' : 'They pay online, without the app'
        }
        disabled={!isOnline}
        onPress={submit}
      />
      {link && (
        <PaymentLinkSheet booking={booking} link={link} onClose={clearLink} />
      )}
    </>
  );
}

interface PaymentLinkSheetProps {
  booking: Booking;
  link: CreatePaymentLinkApiResponse;
  onClose: () => void;
}

function PaymentLinkSheet({
  booking,
  link,
  onClose,
}: PaymentLinkSheetProps): ReactNode {
  const { openWhatsApp, shareMessage } = useExternalLinks();
  const message = `Hello ${getLeadName(booking)}, you can pay ${formatRupees(link.amountPaise)} for ${booking.packageTitle} (${booking.code}) here: ${link.url}`;
  return (
    <Sheet title="Send a payment link" onClose={onClose}>
      <Card>
        <Text
          variant="caption"
          color="textSecondary"
        >{`To ${formatPhone(booking.leadPhone)}`}</Text>
        <Text selectable>{message}</Text>
      </Card>
      <Column gap={8}>
        <Button
          label="Send on WhatsApp"
          icon="logo-whatsapp"
          onPress={() => openWhatsApp(booking.leadPhone, message)}
        />
        <Button
          label="Share another way"
          icon="share-outline"
          variant="tonal"
          onPress={() => shareMessage(message)}
        />
      </Column>
    </Sheet>
  );
}
