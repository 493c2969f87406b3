import { useState, type ReactNode } from 'react';
import { TextButton } from '../../components/controls/TextButton';
import { useIsOnline } from '../../hooks/device/useIsOnline';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';
import {
  useMarkReviewHelpfulMutation,
  useUnmarkReviewHelpfulMutation,
  type Review,
} from '../../services/api/generatedApi';
import { joinDetails } from '../../utils/text';

/** Shows the vote at once, and reverts it when the request fails. */
export function HelpfulButton({ review }: { review: Review }): ReactNode {
  const isOnline = useIsOnline();
  const runSignedIn = useSignInGate();
  const { showFailure } = useToast();
  const [markHelpful] = useMarkReviewHelpfulMutation();
  const [unmarkHelpful] = useUnmarkReviewHelpfulMutation();
  const [optimisticVote, setOptimisticVote] = useState<boolean>();
  if (optimisticVote === review.isMarkedHelpful) setOptimisticVote(undefined);

  const { submit: submitVote } = useSubmit(
    (isHelpful: boolean) => {
      setOptimisticVote(isHelpful);
      const sendVote = isHelpful ? markHelpful : unmarkHelpful;
      return sendVote({ id: review.id }).unwrap();
    },
    (failure) => {
      setOptimisticVote(undefined);
      showFailure(failure);
    },
  );

  const isMarked = optimisticVote ?? review.isMarkedHelpful;
  const otherVoteCount = review.helpfulCount - Number(review.isMarkedHelpful);
  const voteCount = otherVoteCount + Number(isMarked);
  const label = joinDetails(
    t('reviews.helpful'),
    voteCount > 0 && String(voteCount),
  );
  return (
    <TextButton
      label={label}
      accessibilityLabel={
        isMarked ? t('reviews.markedHelpful', { label }) : label
      }
      icon={isMarked ? 'thumbs-up' : 'thumbs-up-outline'}
      color={isMarked ? 'primary' : 'textSecondary'}
      disabled={!isOnline}
      onPress={() => runSignedIn(() => submitVote(!isMarked))}
    />
  );
}
