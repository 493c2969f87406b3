import { useState, type ReactNode } from 'react';
import { RowGroup } from '../layout/Card';
import { BillingRow } from './BillingRow';
import { BillingSheet } from './BillingSheet';
import { useIsTaxRegistered } from '../../hooks/queries/useIsTaxRegistered';
import type { Billing } from '../../services/api/generatedApi';

interface DraftBillingSectionProps {
  billing: Billing | null;
  leadName: string;
  totalPaise: number;
  onChange: (billing: Billing | null) => void;
}

/** The optional buyer details of a booking that is not sent yet. Renders nothing unless the operator has a GSTIN. */
export function DraftBillingSection({
  onChange,
  ...billingProps
}: DraftBillingSectionProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!useIsTaxRegistered()) return null;

  function removeBilling(): void {
    onChange(null);
    setIsSheetOpen(false);
  }

  return (
    <>
      <RowGroup>
        <BillingRow {...billingProps} onPress={() => setIsSheetOpen(true)} />
      </RowGroup>
      {isSheetOpen && (
        <BillingSheet
          {...billingProps}
          worksOffline
          onSave={onChange}
          onRemove={billingProps.billing ? removeBilling : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
