import type { ReactNode } from 'react';
import { useQuery } from '../../hooks/queries/useQuery';
import { useToday } from '../../hooks/device/useServerTime';
import { api } from '../../services/api/generatedApi';
import { Column } from '../layout/Flex';
import { AdvisoryNotice } from './AdvisoryNotice';

/** Renders nothing when no current advisory covers `destinationIds`. */
export function DestinationAdvisories({
  destinationIds,
}: {
  destinationIds: string[];
}): ReactNode {
  const today = useToday();
  const { data } = useQuery(api.endpoints.listAdvisories, undefined);
  // A cached response can hold advisories that have ended since.
  const advisories = (data?.items ?? []).filter(
    ({ destinationId, endDate }) =>
      destinationIds.includes(destinationId) && endDate >= today,
  );
  if (advisories.length === 0) return null;
  return (
    <Column gap={8}>
      {advisories.map((advisory) => (
        <AdvisoryNotice key={advisory.id} advisory={advisory} />
      ))}
    </Column>
  );
}
