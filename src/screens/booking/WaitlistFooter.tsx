import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { useQuery } from '../../hooks/queries/useQuery';
import {
  useJoinWaitlist,
  useLeaveWaitlist,
} from '../../hooks/catalogue/useWaitlist';
import { api, type Departure } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/text';
import { buildDepartureDate } from '../../components/booking/tripDate';

interface WaitlistFooterProps {
  departure: Departure;
  travellers: number;
}

/** For a departure that has fewer free seats than `travellers`. */
export function WaitlistFooter({
  departure,
  travellers,
}: WaitlistFooterProps): ReactNode {
  const { data } = useQuery(api.endpoints.listWaitlistEntries, undefined);
  const joinSubmission = useJoinWaitlist(
    buildDepartureDate(departure),
    travellers,
  );
  const leaveSubmission = useLeaveWaitlist(buildDepartureDate(departure));
  // An entry is notified once, so a notified user has to join again.
  const isWaiting = data?.items.some(
    (entry) =>
      entry.departureId === departure.id &&
      entry.travellers === travellers &&
      entry.notifiedAt === null,
  );
  const title = `Only ${departure.seatsLeft} seats left`;

  if (isWaiting) {
    return (
      <>
        <Notice
          tone="success"
          icon="notifications-outline"
          title={title}
          message={`You're on the waitlist for ${formatCount(travellers, 'seat')}.`}
        />
        <Button
          label="Leave the waitlist"
          variant="tonal"
          needsNetwork
          loading={leaveSubmission.isSubmitting}
          onPress={leaveSubmission.submit}
        />
      </>
    );
  }
  return (
    <>
      <Notice
        tone="error"
        icon="people-outline"
        title={title}
        message={
          departure.seatsLeft === 0
            ? 'Choose another date, or wait for this one.'
            : 'Choose another date or a smaller party.'
        }
      />
      <Button
        label="Tell me when seats open"
        icon="notifications-outline"
        needsNetwork
        loading={joinSubmission.isSubmitting}
        onPress={joinSubmission.submit}
      />
    </>
  );
}
