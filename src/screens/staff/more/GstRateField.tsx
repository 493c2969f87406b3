import type { ReactNode } from 'react';
import { GST_RATE_PERCENTS } from '../../../../server/src/shared/taxDocuments';
import { Text } from '../../../components/content/Text';
import type { Operator } from '../../../services/api/generatedApi';
import { Notice } from '../../../components/feedback/Notice';
import { Column } from '../../../components/layout/Flex';
import { ChipOptions } from '../../../components/operations/ChipOptions';

interface GstRateFieldProps {
  ratePercent: Operator['gstRatePercent'];
  hasAddress: boolean;
  onChange: (ratePercent: Operator['gstRatePercent']) => void;
}

export function GstRateField({
  ratePercent,
  hasAddress,
  onChange,
}: GstRateFieldProps): ReactNode {
  return (
    <>
      <Column gap={8}>
        <Text color="textSecondary">GST rate</Text>
        <ChipOptions
          options={GST_RATE_PERCENTS.map((value) => ({
            value,
            label: `${value}%`,
          }))}
          selectedValue={ratePercent}
          onChange={onChange}
        />
        <Text variant="caption" color="textSecondary">
          Your prices include it. A new rate applies to new invoices and
          advances. Ask your accountant which one is yours.
        </Text>
      </Column>
      {!hasAddress && (
        <Notice
          tone="warning"
          message="Add your office address too. GST documents start when you have both."
        />
      )}
    </>
  );
}
