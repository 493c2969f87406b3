import type { ReactNode } from 'react';
import { t } from '../../i18n/i18n';
import type { Tone } from '../../theme/colors';
import { Badge } from '../content/Badge';

const FEW_SEATS = 5;

interface SeatsDescription {
  label: string;
  tone: Tone;
}

export function describeSeats(seatsLeft: number): SeatsDescription {
  if (seatsLeft === 0)
    return { label: t('catalogue.soldOut'), tone: 'neutral' };
  return {
    label: t('catalogue.seatsLeft', { count: seatsLeft }),
    tone: seatsLeft <= FEW_SEATS ? 'warning' : 'neutral',
  };
}

export function SeatsBadge({ seatsLeft }: { seatsLeft: number }): ReactNode {
  return <Badge {...describeSeats(seatsLeft)} />;
}
