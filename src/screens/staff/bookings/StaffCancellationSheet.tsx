import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CancelBookingSheet } from '../../../components/booking/CancelBookingSheet';
import { OptionRow } from '../../../components/controls/OptionRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { RowGroup } from '../../../components/layout/Card';
import { reasonField } from '../../../components/operations/reasonField';
import type { CancellingParty } from '../../../services/api/generatedApi';

interface StaffCancellationSheetProps {
  bookingId: string;
  onClose: () => void;
}

export function StaffCancellationSheet(
  props: StaffCancellationSheetProps,
): ReactNode {
  const [cancelledBy, setCancelledBy] = useState<CancellingParty>('traveller');
  const { control } = useForm({ defaultValues: { reason: '' } });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <CancelBookingSheet
      {...props}
      cancelledBy={cancelledBy}
      reason={reason.trim() || undefined}
    >
      <RowGroup>
        <OptionRow
          title="The traveller's decision"
          subtitle="The refund policy applies"
          selected={cancelledBy === 'traveller'}
          onPress={() => setCancelledBy('traveller')}
        />
        <OptionRow
          title="Our decision"
          subtitle="No cancellation fee"
          selected={cancelledBy === 'operator'}
          onPress={() => setCancelledBy('operator')}
        />
      </RowGroup>
      <FormTextField
        {...reasonField}
        control={control}
        label="Reason (optional)"
      />
    </CancelBookingSheet>
  );
}
