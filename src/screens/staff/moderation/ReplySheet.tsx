import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Text } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { FailureNotice } from '../../../components/feedback/Notice';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/layout/Sheet';
import {
  formatCharacterCount,
  validateReplyText,
} from '../../../components/reviews/reviewText';
import { useFormSubmit } from '../../../hooks/forms/useFormSubmit';
import { useToast } from '../../../hooks/device/useToast';
import {
  useDeleteReviewReplyMutation,
  useEditReviewReplyMutation,
  type StaffReview,
} from '../../../services/api/generatedApi';
import { useEdit } from '../../../hooks/forms/useEdit';

interface ReplySheetProps {
  review: StaffReview;
  /** The text that the last `onClose` returned. */
  draft: string | undefined;
  /** Receives the typed text, unless it is unchanged, was posted or the reply was removed. */
  onClose: (draft?: string) => void;
}

export function ReplySheet({
  review,
  draft,
  onClose,
}: ReplySheetProps): ReactNode {
  const [editReply] = useEditReviewReplyMutation();
  const [deleteReply] = useDeleteReviewReplyMutation();
  const { showSuccess } = useToast();
  const [isRemoving, setIsRemoving] = useState(false);
  const [openedText] = useState(review.replyText ?? '');
  const form = useForm({ defaultValues: { replyText: draft ?? openedText } });
  const text = useWatch({ control: form.control, name: 'replyText' });
  const saveEdit = useEdit(review, { replyText: openedText }, (replyChanges) =>
    editReply({ id: review.id, replyChanges }).unwrap(),
  );

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (values) => {
      await saveEdit(values);
      showSuccess('Reply posted');
      onClose();
    },
  );

  async function removeReply(): Promise<void> {
    await deleteReply({ id: review.id }).unwrap();
    showSuccess('Reply removed');
  }

  if (isRemoving) {
    return (
      <ConfirmSheet
        destructive
        title="Remove your reply?"
        message="The review stays, without a reply."
        confirmLabel="Yes, remove reply"
        onConfirm={removeReply}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={`Reply to ${review.authorName}`}
      onClose={() => onClose(text === openedText ? undefined : text)}
    >
      <Text color="textSecondary" numberOfLines={3}>{`“${review.text}”`}</Text>
      <FormTextField
        control={form.control}
        name="replyText"
        rules={{ validate: validateReplyText }}
        label="Public reply"
        hint={formatCharacterCount(text)}
        multiline
      />
      <FailureNotice failure={failure} />
      <Column gap={8}>
        <Button
          label="Post reply"
          needsNetwork
          loading={isSubmitting}
          onPress={submit}
        />
        {review.replyText !== null && (
          <Button
            label="Remove reply"
            variant="danger"
            needsNetwork
            onPress={() => setIsRemoving(true)}
          />
        )}
      </Column>
    </Sheet>
  );
}
