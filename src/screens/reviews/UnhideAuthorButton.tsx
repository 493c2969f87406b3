import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';
import {
  useUnhideReviewAuthorMutation,
  type HiddenAuthor,
} from '../../services/api/generatedApi';

interface UnhideAuthorButtonProps {
  author: HiddenAuthor;
  label: string;
  onUnhidden?: () => void;
}

export function UnhideAuthorButton({
  author,
  label,
  onUnhidden,
}: UnhideAuthorButtonProps): ReactNode {
  const [unhideAuthor] = useUnhideReviewAuthorMutation();
  const { showSuccess, showFailure } = useToast();
  const { submit, isSubmitting } = useSubmit(async () => {
    await unhideAuthor({ id: author.id }).unwrap();
    showSuccess(t('reviews.authorUnhidden', { name: author.authorName }));
    onUnhidden?.();
  }, showFailure);

  return (
    <Button
      compact
      needsNetwork
      variant="tonal"
      label={label}
      accessibilityLabel={`${label}: ${author.authorName}`}
      loading={isSubmitting}
      onPress={submit}
    />
  );
}
