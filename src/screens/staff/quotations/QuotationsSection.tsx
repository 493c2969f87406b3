import type { ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { FailureNotice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { Section } from '../../../components/layout/Section';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import { api } from '../../../services/api/generatedApi';
import { StaffQuotationCard } from './StaffQuotationCard';

interface QuotationsSectionProps {
  enquiryId: string;
  /** Without `quotationId`, for a new quotation. */
  onEdit: (quotationId?: string) => void;
  onOpenBooking: (bookingId: string) => void;
}

/** The quotations of an enquiry that has at least one. */
export function QuotationsSection({
  enquiryId,
  onEdit,
  onOpenBooking,
}: QuotationsSectionProps): ReactNode {
  const query = usePagedQuery(api.endpoints.listQuotations, { enquiryId });
  return (
    <Section title="Quotes" action={{ label: 'New', onPress: () => onEdit() }}>
      <QueryView inline query={query} skeletonHeights={[220]}>
        {({ items }) =>
          items.map((quotation) => (
            <StaffQuotationCard
              key={quotation.id}
              quotation={quotation}
              onRevise={() => onEdit(quotation.id)}
              onOpenBooking={onOpenBooking}
            />
          ))
        }
      </QueryView>
      <FailureNotice failure={query.nextPageFailure} />
      {query.hasMore && (
        <Button
          compact
          variant="tonal"
          label="Show more"
          onPress={query.loadNextPage}
        />
      )}
    </Section>
  );
}
