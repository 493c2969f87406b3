import { useState, type ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { OptionRow } from '../../components/controls/OptionRow';
import { FailureNotice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/layout/Sheet';
import {
  REPORT_REASON_LABELS,
  REPORT_REASONS,
} from '../../components/reviews/reportReasons';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import {
  useReportReviewMutation,
  type ReportReason,
} from '../../services/api/generatedApi';

interface ReportSheetProps {
  reviewId: string;
  onClose: () => void;
}

export function ReportSheet({
  reviewId,
  onClose,
}: ReportSheetProps): ReactNode {
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const [reportReview] = useReportReviewMutation();
  const { showSuccess } = useToast();
  const { submit, isSubmitting, failure } = useSubmit(
    async (reason: ReportReason) => {
      await reportReview({ id: reviewId, reportRequest: { reason } }).unwrap();
      showSuccess('Thank you. Our team will take a look.');
      onClose();
    },
  );

  return (
    <Sheet title="What's wrong with it?" onClose={onClose}>
      <Text color="textSecondary">
        Choose a reason. The author is not told who reported it.
      </Text>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            title={REPORT_REASON_LABELS[reason]}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
      <FailureNotice failure={failure} />
      <Button
        label="Send report"
        needsNetwork
        disabled={!selectedReason}
        loading={isSubmitting}
        onPress={() => selectedReason && submit(selectedReason)}
      />
    </Sheet>
  );
}
