import type { ReactNode } from 'react';
import { Timeline } from '../../components/content/Timeline';
import { Card } from '../../components/layout/Card';
import { useToday } from '../../hooks/useServerTime';
import type { Booking } from '../../services/api/generatedApi';
import { listTimelineSteps } from './timelineSteps';

export function StageTimeline({ booking }: { booking: Booking }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <Timeline steps={listTimelineSteps(booking, today)} />
    </Card>
  );
}
