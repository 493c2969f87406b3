import type { ReactNode } from 'react';
import {
  isSameTripDate,
  type TripDate,
} from '../../components/booking/tripDate';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { useQuery } from '../../hooks/queries/useQuery';
import {
  useJoinWaitlist,
  useLeaveWaitlist,
} from '../../hooks/catalogue/useWaitlist';
import { t } from '../../i18n/i18n';
import { api } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';

interface WaitlistFooterProps {
  tripDate: TripDate;
  seatsLeft: number;
  travellers: number;
}

/** For a departure that has fewer free seats than `travellers`, or a private date that is full. */
export function WaitlistFooter({
  tripDate,
  seatsLeft,
  travellers,
}: WaitlistFooterProps): ReactNode {
  const { data } = useQuery(api.endpoints.listWaitlistEntries, undefined);
  const joinSubmission = useJoinWaitlist(tripDate, travellers);
  const leaveSubmission = useLeaveWaitlist(tripDate);
  // An entry is notified once, so a notified user has to join again.
  const isWaiting = data?.items.some(
    (entry) =>
      isSameTripDate(entry, tripDate) &&
      entry.travellers === travellers &&
      entry.notifiedAt === null,
  );
  const title = tripDate.departureId
    ? t('bookingForm.onlySeatsLeft', { seatsLeft })
    : t('bookingForm.dayFull', { date: formatDate(tripDate.startDate) });

  if (isWaiting) {
    return (
      <>
        <Notice
          tone="success"
          icon="notifications-outline"
          title={title}
          message={t('bookingForm.onWaitlist', { count: travellers })}
        />
        <Button
          label={t('bookingForm.leaveWaitlist')}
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
          seatsLeft === 0
            ? t('bookingForm.chooseOrWait')
            : t('bookingForm.chooseOrShrink')
        }
      />
      <Button
        label={t('bookingForm.joinWaitlist')}
        icon="notifications-outline"
        needsNetwork
        loading={joinSubmission.isSubmitting}
        onPress={joinSubmission.submit}
      />
    </>
  );
}
