import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { MediaCard } from '../../components/content/MediaCard';
import { Button } from '../../components/controls/Button';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { FormTextField } from '../../components/forms/FormTextField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import {
  formatCharacterCount,
  validateReviewText,
} from '../../components/reviews/reviewText';
import { useBookingQuery } from '../../hooks/queries/useBookingQuery';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useToast } from '../../hooks/device/useToast';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import {
  api,
  useCreateReviewMutation,
  type ReviewRequest,
} from '../../services/api/generatedApi';
import { formatDateRange } from '../../utils/dates';
import { RatingPicker } from './RatingPicker';
import { useIdempotencyKey } from '../../hooks/forms/useIdempotencyKey';
import { useQuery } from '../../hooks/queries/useQuery';
import { PostedReview } from './PostedReview';

export function ReviewEditorScreen({
  navigation,
  route,
}: ScreenProps<'ReviewEditor'>): ReactNode {
  const { bookingId } = route.params;
  const bookingQuery = useBookingQuery(bookingId);
  const [createReview] = useCreateReviewMutation();
  const { getKey } = useIdempotencyKey();
  // A failed `createReview` refetches this, and so finds a review whose response was lost.
  const postedReview = useQuery(api.endpoints.getBookingReview, {
    id: bookingId,
  }).data?.review;
  const { showSuccess } = useToast();
  const form = useForm<ReviewRequest>({
    defaultValues: { rating: 0, text: '' },
  });
  const text = useWatch({ control: form.control, name: 'text' });
  const { discardSheet, leaveScreen } = useLeaveGuard({
    hasUnsavedChanges: form.formState.isDirty && !postedReview,
  });

  const { submit, isSubmitting, failure } = useFormSubmit(
    form,
    async (reviewRequest) => {
      await createReview({
        id: bookingId,
        reviewRequest,
        'Idempotency-Key': getKey(reviewRequest),
      }).unwrap();
      showSuccess(t('reviews.thanks'));
      leaveScreen();
    },
  );

  if (postedReview && !isSubmitting)
    return <PostedReview review={postedReview} onBack={navigation.goBack} />;

  return (
    <Screen
      header={
        <Header title={t('reviews.editorTitle')} onBack={navigation.goBack} />
      }
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button
            label={t('reviews.post')}
            needsNetwork
            loading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <ScrollBody>
        <QueryView inline query={bookingQuery} skeletonHeights={[106]}>
          {({ cover, packageTitle, startDate, endDate }) => (
            <MediaCard
              picture={cover}
              title={packageTitle}
              subtitle={formatDateRange(startDate, endDate, { withYear: true })}
            />
          )}
        </QueryView>
        <Controller
          control={form.control}
          name="rating"
          rules={{
            validate: (rating) => rating > 0 || t('reviews.ratingMissing'),
          }}
          render={({ field, fieldState }) => (
            <RatingPicker
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="text"
          rules={{ validate: validateReviewText }}
          label={t('reviews.yourReview')}
          placeholder={t('reviews.placeholder')}
          hint={formatCharacterCount(text)}
          multiline
          numberOfLines={6}
        />
        <Notice
          icon="shield-checkmark-outline"
          message={t('reviews.privacyNote')}
        />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
