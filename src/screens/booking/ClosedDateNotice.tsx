import type { ReactNode } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useQuery } from '../../hooks/queries/useQuery';
import { api, type Departure } from '../../services/api/generatedApi';
import { formatDate } from '../../utils/dates';

interface ClosedDateNoticeProps {
  departure: Departure;
  destinationIds: string[];
}

/** Says why the chosen departure went off sale while the form was open. */
export function ClosedDateNotice({
  departure: { startDate, endDate },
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
    ? `${closure.destinationName} is closed during this trip.`
    : "We've stopped taking bookings for this date.";

  return (
    <Notice
      tone="error"
      icon="ban-outline"
      title={`${formatDate(startDate)} is no longer available`}
      message={`${reason} What you typed is kept.`}
    />
  );
}
