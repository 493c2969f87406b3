import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FailureNotice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useToast } from '../../hooks/device/useToast';
import { useSubmit } from '../../hooks/forms/useSubmit';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useSignInGate } from '../../hooks/session/useSignInGate';
import { t } from '../../i18n/i18n';
import type { ScreenProps } from '../../routes/screenProps';
import { useClaimBookingMutation } from '../../services/api/generatedApi';

/** A retry with the same link and account gets the same answer. */
const FINAL_FAILURE_CODES = ['not_found', 'already_claimed'];

export function ClaimScreen({
  navigation,
  route,
}: ScreenProps<'Claim'>): ReactNode {
  const user = useCurrentUser();
  const runSignedIn = useSignInGate();
  const { showSuccess } = useToast();
  const [claimBooking] = useClaimBookingMutation();
  const { submit, isSubmitting, failure } = useSubmit(async () => {
    const { id } = await claimBooking({
      bookingClaim: { token: route.params.token },
    }).unwrap();
    showSuccess(t('claim.added'));
    navigation.replace('Tracker', { bookingId: id });
  });
  const header = (
    <Header title={t('claim.header')} onBack={navigation.goBack} />
  );

  if (failure && FINAL_FAILURE_CODES.includes(failure.code)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="link"
          tone="warning"
          title={t('claim.rejectedTitle')}
          message={failure.message}
          action={{
            label: t('common.chatWithUs'),
            onPress: () => navigation.replace('Chat'),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button
            needsNetwork
            label={user ? t('claim.add') : t('claim.signInToAdd')}
            loading={isSubmitting}
            onPress={() => runSignedIn(submit)}
          />
        </>
      }
    >
      <EmptyState
        icon="briefcase"
        title={t('claim.title')}
        message={
          user
            ? t('claim.message', { email: user.email })
            : t('claim.messageGuest')
        }
      >
        <RowGroup>
          <ListRow icon="ticket-outline" title={t('claim.passBenefit')} />
          <ListRow
            icon="notifications-outline"
            title={t('claim.updatesBenefit')}
          />
          <ListRow icon="chatbubbles-outline" title={t('claim.chatBenefit')} />
        </RowGroup>
      </EmptyState>
    </Screen>
  );
}
