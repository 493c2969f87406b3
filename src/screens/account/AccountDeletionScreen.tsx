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
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import {
  api,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  type DeletionPreview,
} from '../../services/api/generatedApi';
import { formatRupees } from '../../utils/money';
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
      header={<Header title={t('deletion.title')} onBack={navigation.goBack} />}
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
                title={t('deletion.requestedTitle')}
                message={t('deletion.requestedMessage', {
                  date: formatErasureDate(preview),
                })}
              />
            )}
            {preview.isLastStaff && (
              <Notice
                tone="warning"
                icon="people-outline"
                title={t('deletion.lastManagerTitle')}
                message={t('deletion.lastManagerMessage')}
                action={{
                  label: t('deletion.staffMembers'),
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
    t('deletion.summaryDate', { date: formatErasureDate(preview) }),
    forfeitPaise > 0 &&
      t('deletion.summaryWallet', { amount: formatRupees(forfeitPaise) }),
    paidTrips.length > 0 &&
      t('deletion.summaryPaidTrips', { count: paidTrips.length }),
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
    showSuccess(t('deletion.withdrawn'));
    onWithdrawn();
  }, showFailure);

  if (preview.requestedAt) {
    return (
      <Button
        label={t('deletion.keepAccount')}
        needsNetwork
        loading={withdrawal.isSubmitting}
        onPress={withdrawal.submit}
      />
    );
  }
  return (
    <>
      <Button
        label={t('deletion.confirmAction')}
        variant="danger"
        needsNetwork
        disabled={!preview.canDelete}
        onPress={() => setIsConfirmationOpen(true)}
      />
      {isConfirmationOpen && (
        <ConfirmSheet
          destructive
          title={t('deletion.confirmTitle')}
          message={summarizeDeletion(preview)}
          confirmLabel={t('deletion.confirm')}
          onConfirm={() => requestDeletion().unwrap()}
          onClose={() => setIsConfirmationOpen(false)}
        />
      )}
    </>
  );
}
