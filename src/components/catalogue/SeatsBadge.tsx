import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { formatCount } from '../../utils/text';
import { Badge } from '../content/Badge';

const FEW_SEATS = 5;

interface SeatsDescription {
  label: string;
  tone: Tone;
}

export function describeSeats(seatsLeft: number): SeatsDescription {
  if (seatsLeft === 0) return { label: 'Sold out', tone: 'neutral' };
  return {
    label: `${formatCount(seatsLeft, 'seat')} left`,
    tone: seatsLeft <= FEW_SEATS ? 'warning' : 'neutral',
  };
}

export function SeatsBadge({ seatsLeft }: { seatsLeft: number }): ReactNode {
  return <Badge {...describeSeats(seatsLeft)} />;
}
