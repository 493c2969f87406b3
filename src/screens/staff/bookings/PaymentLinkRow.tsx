import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import {
  MAX_UPI_PAISE,
  MIN_PART_PAISE,
} from '../../../../server/src/shared/paymentTerms';
import { PartAmountField } from '../../../components/booking/PartAmountField';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { TextButton } from '../../../components/controls/TextButton';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/layout/Sheet';
import { getLeadName } from '../../../components/operations/bookingLabels';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToast } from '../../../hooks/device/useToast';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  useCreatePaymentLinkMutation,
  type Booking,
  type CreatePaymentLinkApiResponse as PaymentLink,
} from '../../../services/api/generatedApi';
import { formatRupees, parseRupees } from '../../../utils/money';
import { MessageActions } from './MessageActions';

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
        <PaymentLinkSheet
          booking={booking}
          initialLink={link}
          onClose={clearLink}
        />
      )}
    </>
  );
}

interface PaymentLinkSheetProps {
  booking: Booking;
  initialLink: PaymentLink;
  onClose: () => void;
}

function PaymentLinkSheet({
  booking,
  initialLink,
  onClose,
}: PaymentLinkSheetProps): ReactNode {
  // Undefined while staff enter another amount.
  const [link, setLink] = useState<PaymentLink | undefined>(initialLink);
  return (
    <Sheet title="Send a payment link" onClose={onClose}>
      {link ? (
        <>
          {link.amountPaise > MAX_UPI_PAISE && (
            <Notice
              tone="warning"
              message={`UPI takes up to ${formatRupees(MAX_UPI_PAISE)} at a time. If they pay by UPI, send a link for each part.`}
            />
          )}
          <MessageActions
            phone={booking.leadPhone}
            message={`Hello ${getLeadName(booking)}, you can pay ${formatRupees(link.amountPaise)} for ${booking.packageTitle} (${booking.code}) here: ${link.url}`}
          />
          {booking.duePaise > MIN_PART_PAISE && (
            <TextButton
              label="Ask for another amount"
              onPress={() => setLink(undefined)}
            />
          )}
        </>
      ) : (
        <PartLinkForm booking={booking} onCreated={setLink} />
      )}
    </Sheet>
  );
}

interface PartLinkFormProps {
  booking: Booking;
  onCreated: (link: PaymentLink) => void;
}

function PartLinkForm({ booking, onCreated }: PartLinkFormProps): ReactNode {
  const [createLink] = useCreatePaymentLinkMutation();
  const form = useForm({ defaultValues: { amount: '' } });
  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async ({ amount }) => {
      const paymentLinkRequest = { amountPaise: parseRupees(amount) };
      onCreated(
        await createLink({ id: booking.id, paymentLinkRequest }).unwrap(),
      );
    },
    { amountPaise: 'amount' },
  );
  return (
    <>
      <Text color="textSecondary">
        {`${formatRupees(booking.duePaise)} is due. A link for an amount can be paid once, so make one for each person or part.`}
      </Text>
      <PartAmountField
        form={form}
        label="Amount to ask for"
        duePaise={booking.duePaise}
      />
      <FailureNotice failure={failure} />
      <Button
        label="Make the link"
        needsNetwork
        loading={isSubmitting}
        onPress={submit}
      />
    </>
  );
}
