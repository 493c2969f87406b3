import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import { skipToken, useQuery, type Query } from '../../hooks/queries/useQuery';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useIsTaxRegistered } from '../../hooks/queries/useIsTaxRegistered';
import { isClosed } from '../booking/bookingStatus';
import { QueryView } from '../feedback/QueryView';
import { RowGroup } from '../layout/Card';
import { Section } from '../layout/Section';
import { TaxDocumentRow } from './TaxDocumentRow';
import {
  api,
  type Booking,
  type TaxOverview,
} from '../../services/api/generatedApi';

/** Sends no request for an operator without a GSTIN and an address. */
export function useTaxQuery(bookingId: string): Query<TaxOverview> {
  return useQuery(
    api.endpoints.listTaxDocuments,
    useIsTaxRegistered() ? { id: bookingId } : skipToken,
  );
}

/** True while the booking's invoice is still to come. */
export function isInvoicePending(
  booking: Booking,
  { invoiceId }: TaxOverview,
): boolean {
  return (
    invoiceId === null && booking.status !== 'completed' && !isClosed(booking)
  );
}

interface TaxSectionProps {
  booking: Booking;
  query: Query<TaxOverview>;
  /** Renders what follows the documents. */
  children: (overview: TaxOverview) => ReactNode;
}

export function TaxSection({
  booking,
  query,
  children,
}: TaxSectionProps): ReactNode {
  const isRegistered = useIsTaxRegistered();
  const isOnline = useIsOnline();
  // Offline, no document can be opened, so their absence needs no notice.
  const hasContent = query.data
    ? query.data.items.length > 0 || isInvoicePending(booking, query.data)
    : isRegistered && isOnline;
  if (!hasContent) return null;

  return (
    <Section title={t('tax.sectionTitle')}>
      <QueryView inline query={query} skeletonHeights={[60, 60]}>
        {(overview) => (
          <>
            {overview.items.length > 0 && (
              <RowGroup>
                {overview.items.map((document) => (
                  <TaxDocumentRow key={document.id} document={document} />
                ))}
              </RowGroup>
            )}
            {children(overview)}
          </>
        )}
      </QueryView>
    </Section>
  );
}
