import type { ReactNode } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { FailureNotice } from '../../components/feedback/Notice';
import { Spinner } from '../../components/feedback/Spinner';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/layout/Sheet';
import { useSubmit } from '../../hooks/forms/useSubmit';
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
    <Sheet title={`Review by ${review.authorName}`} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="flag-outline"
          title="Report this review"
          subtitle={
            review.isReportedByMe
              ? 'You have already reported it'
              : 'Our team will take a look'
          }
          disabled={review.isReportedByMe}
          onPress={onReport}
        />
        <ListRow
          icon="eye-off-outline"
          title={`Hide reviews by ${review.authorName}`}
          subtitle="Only for you. You can undo this."
          trailing={isSubmitting && <Spinner label="Hiding" />}
          onPress={submit}
        />
      </RowGroup>
      <FailureNotice failure={failure} />
    </Sheet>
  );
}
