import type { ReactNode } from 'react';
import { formatLineLabel } from '../../../../server/src/shared/bookingLines';
import { AmountRow } from '../../../components/content/AmountRow';
import type { QuotationOption } from '../../../services/api/generatedApi';

export function OptionAmounts({
  option,
}: {
  option: QuotationOption;
}): ReactNode {
  return (
    <>
      {option.lines.map((line, index) => (
        <AmountRow
          key={index}
          label={formatLineLabel(line)}
          amountPaise={line.amountPaise}
        />
      ))}
      <AmountRow highlighted label="Total" amountPaise={option.totalPaise} />
      <AmountRow label="To reserve" amountPaise={option.advancePaise} />
    </>
  );
}
