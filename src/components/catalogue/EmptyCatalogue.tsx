import type { ReactNode } from 'react';
import { EmptyState } from '../feedback/EmptyState';

export function EmptyCatalogue({
  onOpenMap,
}: {
  onOpenMap: () => void;
}): ReactNode {
  return (
    <EmptyState
      icon="compass"
      title="Trips are on their way"
      message="We're planning the season's packages. Meanwhile, get to know the valley."
      action={{ label: 'See the destinations', onPress: onOpenMap }}
    />
  );
}
