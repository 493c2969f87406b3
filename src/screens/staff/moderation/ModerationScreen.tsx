import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '../../../components/feedback/ConfirmSheet';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { PagedList } from '../../../components/layout/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { usePagedQuery } from '../../../hooks/queries/usePagedQuery';
import type { ScreenProps } from '../../../routes/screenProps';
import { api, type StaffReview } from '../../../services/api/generatedApi';
import { formatCount } from '../../../utils/text';
import { ModerationItem } from './ModerationItem';
import { ReplySheet } from './ReplySheet';
import { useModeration } from './useModeration';

interface OpenSheet {
  name: 'hide' | 'reply';
  review: StaffReview;
}

function describeReportedCount(count: number): string {
  return count === 0
    ? 'No open reports'
    : `${formatCount(count, 'reported review')} to check`;
}

export function ModerationScreen({
  navigation,
}: ScreenProps<'Moderation'>): ReactNode {
  const query = usePagedQuery(api.endpoints.listStaffReviews, {});
  const moderateReview = useModeration();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [replyDrafts, setReplyDrafts] = useState<
    Record<string, string | undefined>
  >({});
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Screen
      header={
        <Header
          title="Moderation"
          subtitle={
            query.data && describeReportedCount(query.data.reportedCount)
          }
          onBack={navigation.goBack}
        />
      }
    >
      <PagedList
        query={query}
        itemHeight={240}
        renderItem={(review) => (
          <ModerationItem
            review={review}
            onHide={() => setSheet({ name: 'hide', review })}
            onReply={() => setSheet({ name: 'reply', review })}
            onOpenBooking={() =>
              navigation.navigate('StaffBooking', {
                bookingId: review.bookingId,
              })
            }
          />
        )}
        empty={
          <EmptyState
            icon="star"
            title="No reviews yet"
            message="Travellers can write one once you mark their trip as completed."
          />
        }
      />
      {sheet?.name === 'hide' && (
        <ConfirmSheet
          destructive
          title="Hide this review?"
          message="Travellers won't see it, and its rating leaves the average. You can restore it later."
          confirmLabel="Hide review"
          onConfirm={() => moderateReview(sheet.review.id, 'hide')}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'reply' && (
        <ReplySheet
          review={sheet.review}
          draft={replyDrafts[sheet.review.id]}
          onClose={(draft) => {
            setReplyDrafts({ ...replyDrafts, [sheet.review.id]: draft });
            closeSheet();
          }}
        />
      )}
    </Screen>
  );
}
