import { useToast } from '../../../hooks/device/useToast';
import {
  useModerateReviewMutation,
  type ModerationRequest,
} from '../../../services/api/generatedApi';

export type ModerationAction = ModerationRequest['action'];

const CONFIRMATIONS: Record<ModerationAction, string> = {
  hide: 'Review hidden',
  restore: 'Review restored',
  dismiss_reports: 'Reports dismissed',
};

/** The returned function confirms a success with a toast, and rejects on a failure. */
export function useModeration(): (
  reviewId: string,
  action: ModerationAction,
) => Promise<void> {
  const [moderateReview] = useModerateReviewMutation();
  const { showSuccess } = useToast();
  return async (id, action) => {
    await moderateReview({ id, moderationRequest: { action } }).unwrap();
    showSuccess(CONFIRMATIONS[action]);
  };
}
