import type { ReactNode } from 'react';
import { Timeline } from '../../components/content/Timeline';
import { Card } from '../../components/layout/Card';
import { useToday } from '../../hooks/device/useServerTime';
import type { Booking } from '../../services/api/generatedApi';
import { listTimelineSteps } from './timelineSteps';

export function StatusTimeline({ booking }: { booking: Booking }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <Timeline steps={listTimelineSteps(booking, today)} />
    </Card>
  );
}
