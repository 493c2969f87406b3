import type { ReactNode } from 'react';
import { isBuyerAddressNeeded } from '../../../server/src/shared/taxDocuments';
import { t } from '../../i18n/i18n';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../controls/ListRow';
import type { Billing } from '../../services/api/generatedApi';
import { getStateNames } from './stateNames';

interface BillingRowProps {
  billing: Billing | null;
  totalPaise: number;
  onPress: () => void;
}

export function isAddressMissing(
  billing: Billing | null,
  totalPaise: number,
): boolean {
  return !billing?.address && isBuyerAddressNeeded(totalPaise, billing?.gstin);
}

function describeBilling(billing: Billing | null): string {
  if (!billing) return t('tax.addBillingHint');
  return joinDetails(billing.gstin, getStateNames()[billing.stateCode]);
}

/** A row of a RowGroup, which names the buyer or offers to add one. */
export function BillingRow({
  billing,
  totalPaise,
  onPress,
}: BillingRowProps): ReactNode {
  const needsAddress = isAddressMissing(billing, totalPaise);
  return (
    <ListRow
      icon={billing && !billing.gstin ? 'person-outline' : 'business-outline'}
      title={billing?.name ?? t('tax.addBilling')}
      subtitle={
        needsAddress ? t('tax.addressMissing') : describeBilling(billing)
      }
      subtitleColor={needsAddress ? 'warning' : undefined}
      onPress={onPress}
    />
  );
}
