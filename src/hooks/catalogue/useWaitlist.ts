import { t } from '../../i18n/i18n';
import {
  useJoinDayWaitlistMutation,
  useJoinWaitlistMutation,
  useLeaveDayWaitlistMutation,
  useLeaveWaitlistMutation,
  WaitlistEntry,
} from '../../services/api/generatedApi';
import { useRequestPushPermission } from '../sync/usePushRegistration';
import { useCurrentUser } from '../session/useSession';
import { useSubmit, type Submission } from '../forms/useSubmit';
import { useToast } from '../device/useToast';

/** Without `departureId`, a day of an any-date package. */
type WaitlistTarget = Pick<
  WaitlistEntry,
  'departureId' | 'packageId' | 'startDate'
>;

/** Joins the waitlist, then asks for the push permission that its notification needs. */
export function useJoinWaitlist(
  { departureId, packageId, startDate }: WaitlistTarget,
  travellers: number,
): Submission<[]> {
  const [joinWaitlist] = useJoinWaitlistMutation();
  const [joinDayWaitlist] = useJoinDayWaitlistMutation();
  const requestPushPermission = useRequestPushPermission();
  const user = useCurrentUser();
  const { showSuccess, showFailure } = useToast();
  return useSubmit(async () => {
    const waitlistRequest = { travellers };
    if (departureId)
      await joinWaitlist({ departureId, waitlistRequest }).unwrap();
    else
      await joinDayWaitlist({ packageId, startDate, waitlistRequest }).unwrap();
    const permission = await requestPushPermission();
    showSuccess(
      permission === 'granted' && user?.notificationsEnabled
        ? t('catalogue.waitlistJoined')
        : t('catalogue.waitlistJoinedWithoutPush'),
    );
  }, showFailure);
}

export function useLeaveWaitlist({
  departureId,
  packageId,
  startDate,
}: WaitlistTarget): Submission<[]> {
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const [leaveDayWaitlist] = useLeaveDayWaitlistMutation();
  const { showSuccess, showFailure } = useToast();
  return useSubmit(async () => {
    if (departureId) await leaveWaitlist({ departureId }).unwrap();
    else await leaveDayWaitlist({ packageId, startDate }).unwrap();
    showSuccess(t('catalogue.waitlistLeft'));
  }, showFailure);
}
