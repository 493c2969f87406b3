import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ConfirmSheet } from '../../components/feedback/ConfirmSheet';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useQuery } from '../../hooks/queries/useQuery';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useToast } from '../../hooks/device/useToast';
import type { ScreenProps } from '../../routes/screenProps';
import {
  api,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  type DeletionPreview,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
import { formatCount } from '../../utils/text';
import {
  BlockingBookings,
  PaidTrips,
  PendingRefunds,
} from './DeletionBookings';
import { DeletionEffects, formatErasureDate } from './DeletionEffects';

export function AccountDeletionScreen({
  navigation,
}: ScreenProps<'AccountDeletion'>): ReactNode {
  const query = useQuery(api.endpoints.getDeletionPreview, undefined);
  const openBooking = (bookingId: string): void =>
    navigation.navigate('Tracker', { bookingId });

  return (
    <Screen
      header={<Header title="Delete account" onBack={navigation.goBack} />}
      footer={
        query.data && (
          <DeletionAction
            preview={query.data}
            onWithdrawn={navigation.goBack}
          />
        )
      }
    >
      <QueryView query={query} skeletonHeights={[72, 280]}>
        {(preview) => (
          <ScrollBody onRefresh={query.refetch}>
            {preview.requestedAt !== null && (
              <Notice
                tone="warning"
                icon="time-outline"
                title="Deletion requested"
                message={`Your account will be erased on ${formatErasureDate(preview)}.`}
              />
            )}
            {preview.isLastStaff && (
              <Notice
                tone="warning"
                icon="people-outline"
                title="You're the last manager"
                message="Make someone else a manager before you delete your account."
                action={{
                  label: 'Staff members',
                  onPress: () => navigation.navigate('StaffMembers'),
                }}
              />
            )}
            <BlockingBookings
              bookings={preview.blockingBookings}
              isRequested={preview.requestedAt !== null}
              onOpen={openBooking}
            />
            <PendingRefunds
              refunds={preview.pendingRefunds}
              onOpen={openBooking}
            />
            <PaidTrips bookings={preview.paidTrips} onOpen={openBooking} />
            <DeletionEffects preview={preview} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function summarizeDeletion(preview: DeletionPreview): string {
  const { forfeitPaise, paidTrips } = preview;
  return [
    `We'll erase it for good on ${formatErasureDate(preview)}.`,
    forfeitPaise > 0 &&
      `You'll lose the ${formatRupees(forfeitPaise)} in your wallet.`,
    paidTrips.length > 0 &&
      `You're leaving ${formatCount(paidTrips.length, 'paid trip')} booked without an account.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function DeletionAction({
  preview,
  onWithdrawn,
}: {
  preview: DeletionPreview;
  onWithdrawn: () => void;
}): ReactNode {
  const { showSuccess, showFailure } = useToast();
  const [requestDeletion] = useRequestDeletionMutation();
  const [withdrawDeletion] = useWithdrawDeletionMutation();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const withdrawal = useSubmit(async () => {
    await withdrawDeletion().unwrap();
    showSuccess("Your account stays. We're glad you're here.");
    onWithdrawn();
  }, showFailure);

  if (preview.requestedAt) {
    return (
      <Button
        label="Keep my account"
        needsNetwork
        loading={withdrawal.isSubmitting}
        onPress={withdrawal.submit}
      />
    );
  }
  return (
    <>
      <Button
        label="Delete my account"
        variant="danger"
        needsNetwork
        disabled={!preview.canDelete}
        onPress={() => setIsConfirmationOpen(true)}
      />
      {isConfirmationOpen && (
        <ConfirmSheet
          destructive
          title="Delete your account?"
          message={summarizeDeletion(preview)}
          confirmLabel="Yes, delete my account"
          onConfirm={() => requestDeletion().unwrap()}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}
