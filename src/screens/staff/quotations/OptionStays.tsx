import { useState, type ReactNode } from 'react';
import { limitStays } from '../../../../server/src/shared/limitStays';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import type {
  QuotationOptionInput,
  Stay,
  Tier,
} from '../../../services/api/generatedApi';
import { formatCount } from '../../../utils/text';
import { StaysSheet } from '../rateCard/StaysSheet';
import { toStayInput } from './quotationDraft';

interface OptionStaysProps {
  tier: Tier;
  /** Undefined while the option has the tier's hotels. */
  ownStays: QuotationOptionInput['stays'];
  /** From the latest preview, which names the hotels of `ownStays`. */
  pricedStays: Stay[] | undefined;
  nightCount: number;
  onChange: (stays: QuotationOptionInput['stays']) => void;
}

export function OptionStays({
  tier,
  ownStays,
  pricedStays = [],
  nightCount,
  onChange,
}: OptionStaysProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  if (nightCount === 0) return null;

  const tierStays = limitStays(tier.stays, nightCount);
  const summary = (ownStays ? pricedStays : tierStays)
    .map((stay) => `${stay.name}, ${formatCount(stay.nightCount, 'night')}`)
    .join('\n');
  return (
    <>
      <RowGroup>
        <ListRow
          icon="bed-outline"
          title="Hotels"
          subtitle={summary || 'None named'}
          onPress={() => setIsEditing(true)}
        />
        {ownStays && (
          <ListRow
            icon="arrow-undo-outline"
            title="Use the package's hotels"
            titleColor="primary"
            subtitle="Other hotels do not change the price. Add a charge or a discount below."
            onPress={() => onChange(undefined)}
          />
        )}
      </RowGroup>
      {isEditing && (
        <StaysSheet
          tierLabel={tier.name}
          tripNightCount={nightCount}
          stays={limitStays(ownStays ?? tierStays.map(toStayInput), nightCount)}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
