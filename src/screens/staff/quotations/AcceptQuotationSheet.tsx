import { useState, type ReactNode } from 'react';
import { HOLD_MINUTES } from '../../../../server/src/shared/bookingRules';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FailureNotice } from '../../../components/feedback/Notice';
import { RowGroup } from '../../../components/layout/Card';
import { Sheet } from '../../../components/layout/Sheet';
import { useSubmit } from '../../../hooks/forms/useSubmit';
import {
  type Quotation,
  useAcceptQuotationMutation,
} from '../../../services/api/generatedApi';
import { formatRupees } from '../../../utils/money';
import { getFirstName } from '../../../utils/text';
import { getOptionName } from './quotationText';

interface AcceptQuotationSheetProps {
  quotation: Quotation;
  onHeld: (bookingId: string) => void;
  onClose: () => void;
}

export function AcceptQuotationSheet({
  quotation: { id, revision, options, customerName },
  onHeld,
  onClose,
}: AcceptQuotationSheetProps): ReactNode {
  const [acceptQuotation] = useAcceptQuotationMutation();
  const [optionIndex, setOptionIndex] = useState(
    options.length === 1 ? 0 : undefined,
  );
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    if (optionIndex === undefined) return;
    const { bookingId } = await acceptQuotation({
      id,
      staffAcceptance: { optionIndex, expectedRevision: revision },
    }).unwrap();
    onClose();
    if (bookingId) onHeld(bookingId);
  });

  return (
    <Sheet title={`Book for ${getFirstName(customerName)}`} onClose={onClose}>
      <Text color="textSecondary">
        {`For a customer who pays you directly. The seats are held for ${HOLD_MINUTES} minutes, while you record the whole advance.`}
      </Text>
      <RowGroup>
        {options.map(({ tierName, totalPaise, advancePaise }, index) => (
          <OptionRow
            key={index}
            title={`${getOptionName(tierName, index, options.length)} · ${formatRupees(totalPaise)}`}
            subtitle={`${formatRupees(advancePaise)} now`}
            selected={index === optionIndex}
            onPress={() => setOptionIndex(index)}
          />
        ))}
      </RowGroup>
      <FailureNotice failure={failure} />
      <Button
        needsNetwork
        label="Hold the seats"
        disabled={optionIndex === undefined}
        loading={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
