import type { ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { FailureNotice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/layout/Sheet';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { t } from '../../i18n/i18n';
import {
  useHideReviewAuthorMutation,
  type HiddenAuthor,
  type Review,
} from '../../services/api/generatedApi';

interface ReviewOptionsSheetProps {
  review: Review;
  onReport: () => void;
  onAuthorHidden: (author: HiddenAuthor) => void;
  onClose: () => void;
}

export function ReviewOptionsSheet({
  review,
  onReport,
  onAuthorHidden,
  onClose,
}: ReviewOptionsSheetProps): ReactNode {
  const [hideAuthor] = useHideReviewAuthorMutation();
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    const hideAuthorRequest = { reviewId: review.id };
    onAuthorHidden(await hideAuthor({ hideAuthorRequest }).unwrap());
    onClose();
  });

  return (
    <Sheet
      title={t('reviews.optionsTitle', { name: review.authorName })}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title={t('reviews.report')}
          subtitle={
            review.isReportedByMe
              ? t('reviews.alreadyReported')
              : t('reviews.reportHint')
          }
          disabled={review.isReportedByMe}
          onPress={onReport}
        />
        <ListRow
          icon="eye-off-outline"
          title={t('reviews.hideAuthor', { name: review.authorName })}
          subtitle={t('reviews.hideAuthorHint')}
          trailing={isSubmitting && <Spinner label={t('reviews.hiding')} />}
          onPress={submit}
        />
      </RowGroup>
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
