import type { ReactNode } from 'react';
import type { TripDate } from '../../components/booking/tripDate';
import { Notice } from '../../components/feedback/Notice';
import { useQuery } from '../../hooks/queries/useQuery';
import { t } from '../../i18n/i18n';
import { api } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';
import { formatDestinationText } from '../../utils/destinations';

interface ClosedDateNoticeProps {
  tripDate: TripDate;
  destinationIds: string[];
}

/** Says why the chosen date went off sale while the form was open. */
export function ClosedDateNotice({
  tripDate: { startDate, endDate },
  destinationIds,
}: ClosedDateNoticeProps): ReactNode {
  const { data } = useQuery(api.endpoints.listAdvisories, undefined);
  const closure = data?.items.find(
    (advisory) =>
      advisory.isClosure &&
      destinationIds.includes(advisory.destinationId) &&
      advisory.startDate <= endDate &&
      advisory.endDate >= startDate,
  );
  const reason = closure
    ? t('bookingForm.destinationClosed', {
        name: formatDestinationText(closure.destinationName),
      })
    : t('bookingForm.salesStopped');

  return (
    <Notice
      tone="error"
      icon="ban-outline"
      title={t('bookingForm.dateUnavailable', { date: formatDate(startDate) })}
      message={reason}
    />
  );
}
