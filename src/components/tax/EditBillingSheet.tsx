import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { useToast } from '../../hooks/device/useToast';
import { useEdit } from '../../hooks/forms/useEdit';
import { BillingSheet } from './BillingSheet';
import {
  useReplaceBillingMutation,
  type Booking,
  type TaxOverview,
} from '../../services/api/generatedApi';

interface EditBillingSheetProps {
  booking: Booking;
  overview: TaxOverview;
  saveLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Saves the billing details of an existing booking. */
export function EditBillingSheet({
  booking,
  overview: { billing, invoiceId },
  ...sheetProps
}: EditBillingSheetProps): ReactNode {
  const [replaceBilling] = useReplaceBillingMutation();
  const { showSuccess } = useToast();
  // Edits `billing` as one field, so that two concurrent edits cannot merge into an invalid
  // buyer.
  const saveEdit = useEdit({ billing }, { billing }, async (edit) => {
    if (!edit.billing) return;
    await replaceBilling({
      id: booking.id,
      billingChange: {
        ...edit.billing,
        expected: edit.expected,
        expectedInvoiceId: invoiceId,
      },
    }).unwrap();
    showSuccess(t('tax.billingSaved'));
  });
  return (
    <BillingSheet
      {...sheetProps}
      billing={billing}
      leadName={booking.travellerNames[0] ?? ''}
      totalPaise={booking.statement.chargedPaise}
      onSave={(newBilling) => saveEdit({ billing: newBilling })}
    />
  );
}
