import { useState, type ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { t } from '../../i18n/i18n';
import { RowGroup } from '../../components/layout/Card';
import { BillingRow } from '../../components/tax/BillingRow';
import { EditBillingSheet } from '../../components/tax/EditBillingSheet';
import { TaxSection, isInvoicePending } from '../../components/tax/TaxSection';
import { Query } from '../../hooks/queries/useQuery';
import type { Booking, TaxOverview } from '../../services/api/generatedApi';

interface TrackerTaxSectionProps {
  booking: Booking;
  query: Query<TaxOverview>;
}

export function TrackerTaxSection({
  booking,
  query,
}: TrackerTaxSectionProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <TaxSection booking={booking} query={query}>
      {(overview) => (
        <>
          {isInvoicePending(booking, overview) && (
            <>
              <RowGroup>
                <BillingRow
                  billing={overview.billing}
                  totalPaise={booking.totalPaise}
                  onPress={() => setIsEditing(true)}
                />
              </RowGroup>
              <Text variant="caption" color="textSecondary">
                {t('tax.invoiceLater')}
              </Text>
            </>
          )}
          {overview.invoiceId && (
            <Text variant="caption" color="textSecondary">
              {t('tax.invoiceFinal')}
            </Text>
          )}
          {isEditing && (
            <EditBillingSheet
              booking={booking}
              overview={overview}
              onClose={() => setIsEditing(false)}
            />
          )}
        </>
      )}
    </TaxSection>
  );
}
