import {
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
} from '../../services/api/generatedApi';
import { useRequestPushPermission } from '../sync/usePushRegistration';
import { useCurrentUser } from '../session/useSession';
import { useSubmit, type Submission } from '../forms/useSubmit';
import { useToast } from '../device/useToast';

/** Joins the waitlist, then asks for the push permission that its notification needs. */
export function useJoinWaitlist(
  departureId: string,
  travellers: number,
): Submission<[]> {
  const [joinWaitlist] = useJoinWaitlistMutation();
  const requestPushPermission = useRequestPushPermission();
  const user = useCurrentUser();
  const { showSuccess, showFailure } = useToast();
  return useSubmit(async () => {
    await joinWaitlist({
      departureId,
      waitlistRequest: { travellers },
    }).unwrap();
    const permission = await requestPushPermission();
    showSuccess(
      permission === 'granted' && user?.notificationsEnabled
        ? "We'll tell you when seats open"
        : 'Saved. Notifications are off, so check Trips for open seats.',
    );
  }, showFailure);
}

export function useLeaveWaitlist(departureId: string): Submission<[]> {
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const { showSuccess, showFailure } = useToast();
  return useSubmit(async () => {
    await leaveWaitlist({ departureId }).unwrap();
    showSuccess("You've left the waitlist");
  }, showFailure);
}
