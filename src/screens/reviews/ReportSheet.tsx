import { useState, type ReactNode } from 'react';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { OptionRow } from '../../components/controls/OptionRow';
import { FailureNotice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/layout/Sheet';
import {
  getReportReasonLabel,
  REPORT_REASONS,
} from '../../components/reviews/reportReasons';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';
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
      showSuccess(t('reviews.reportSent'));
      onClose();
    },
  );

  return (
    <Sheet title={t('reviews.reportTitle')} onClose={onClose}>
      <Text color="textSecondary">{t('reviews.reportMessage')}</Text>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            title={getReportReasonLabel(reason)}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
      <FailureNotice failure={failure} />
      <Button
        label={t('reviews.sendReport')}
        needsNetwork
        disabled={!selectedReason}
        loading={isSubmitting}
        onPress={() => selectedReason && submit(selectedReason)}
      />
    </Sheet>
  );
}
