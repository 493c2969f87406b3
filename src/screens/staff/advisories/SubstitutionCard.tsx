import type { ReactNode } from 'react';
import { IconCircle } from '../../../components/content/IconCircle';
import { ListRow } from '../../../components/controls/ListRow';
import { RowGroup } from '../../../components/layout/Card';
import type { StaffAdvisory } from '../../../services/api/generatedApi';

interface SubstitutionCardProps {
  advisory: StaffAdvisory;
  onPress: () => void;
}

/** Renders nothing unless a current closure of one day still affects a booking. */
export function SubstitutionCard({
  advisory,
  onPress,
}: SubstitutionCardProps): ReactNode {
  const { status, startDate, endDate, pendingCount, departedCount } = advisory;
  if (
    status !== 'current' ||
    startDate !== endDate ||
    pendingCount + departedCount === 0
  )
    return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="swap-horizontal" />}
        title="Replace the day"
        subtitle="Give every party another plan, and their trips go ahead"
        onPress={onPress}
      />
    </RowGroup>
  );
}
