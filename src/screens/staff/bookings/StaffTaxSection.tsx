import { useState, type ReactNode } from 'react';
import { formatRupees } from '../../../utils/money';
import { ListRow } from '../../../components/controls/ListRow';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { Notice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import {
  BillingRow,
  isAddressMissing,
} from '../../../components/tax/BillingRow';
import { EditBillingSheet } from '../../../components/tax/EditBillingSheet';
import {
  TaxSection,
  isInvoicePending,
} from '../../../components/tax/TaxSection';
import { useIsOnline } from '../../../hooks/device/useIsOnline';
import { useToast } from '../../../hooks/device/useToast';
import { Query } from '../../../hooks/queries/useQuery';
import {
  useIssueInvoiceMutation,
  type Booking,
  type TaxOverview,
} from '../../../services/api/generatedApi';

interface StaffTaxSectionProps {
  booking: Booking;
  query: Query<TaxOverview>;
}

export function StaffTaxSection({
  booking,
  query,
}: StaffTaxSectionProps): ReactNode {
  return (
    <TaxSection booking={booking} query={query}>
      {(overview) => <InvoiceActions booking={booking} overview={overview} />}
    </TaxSection>
  );
}

interface InvoiceProps {
  booking: Booking;
  overview: TaxOverview;
}

function InvoiceActions({ booking, overview }: InvoiceProps): ReactNode {
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'billing' | 'invoice'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const { chargedPaise } = booking.statement;
  const isPending = isInvoicePending(booking, overview);
  // A fully credited invoice needs no replacement.
  const invoice = overview.items.find(
    ({ id }) => id === overview.invoiceId && chargedPaise > 0,
  );

  return (
    <>
      {(isPending || invoice) && (
        <RowGroup>
          <BillingRow
            billing={overview.billing}
            totalPaise={chargedPaise}
            onPress={() => setOpenSheet('billing')}
          />
          {isPending && (
            <ListRow
              icon="document-text-outline"
              title="Issue the invoice now"
              subtitle="Otherwise it's issued when the trip is completed"
              disabled={!isOnline}
              onPress={() => setOpenSheet('invoice')}
            />
          )}
        </RowGroup>
      )}
      {openSheet === 'billing' && (
        <EditBillingSheet
          booking={booking}
          overview={overview}
          saveLabel={invoice && 'Replace the invoice'}
          onClose={closeSheet}
        >
          {invoice && (
            <Notice
              tone="warning"
              message={`A credit note will reverse ${invoice.number}, and a new invoice will name this buyer.`}
            />
          )}
        </EditBillingSheet>
      )}
      {openSheet === 'invoice' && (
        <IssueInvoiceSheet
          booking={booking}
          overview={overview}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

function IssueInvoiceSheet({
  booking: { id, totalPaise, travellerNames },
  overview: { billing },
  onClose,
}: InvoiceProps & { onClose: () => void }): ReactNode {
  const [issueInvoice] = useIssueInvoiceMutation();
  const { showSuccess } = useToast();
  return (
    <ConfirmSheet
      title="Issue the invoice now?"
      message={`It bills ${billing?.name ?? travellerNames[0]} for ${formatRupees(totalPaise)}, and its GST counts in this month. A later change gets a credit or debit note.`}
      confirmLabel="Issue the invoice"
      onConfirm={async () => {
        // A booking has one invoice, so a retry needs no Idempotency-Key.
        await issueInvoice({
          id,
          invoiceRequest: { expectedTotalPaise: totalPaise },
        }).unwrap();
        showSuccess('Invoice issued');
      }}
      onClose={onClose}
    >
      {isAddressMissing(billing, totalPaise) && (
        <Notice
          tone="warning"
          message="This invoice has to show the buyer's address. Add it first if you can."
        />
      )}
    </ConfirmSheet>
  );
}
