import type { ReactNode } from 'react';
import { useSecondsUntil } from '../../hooks/device/useServerTime';
import { formatCountdown } from '../../utils/dates';
import { Badge, type BadgeProps } from './Badge';

interface CountdownBadgeProps extends Omit<BadgeProps, 'label'> {
  endsAt: string;
  formatLabel: (timeLeft: string) => string;
}

/** Holds the ticking state, so that each second re-renders only this badge. */
export function CountdownBadge({
  endsAt,
  formatLabel,
  tone = 'warning',
  icon = 'time-outline',
}: CountdownBadgeProps): ReactNode {
  const secondsLeft = useSecondsUntil(endsAt);
  return (
    <Badge
      tone={tone}
      icon={icon}
      label={formatLabel(formatCountdown(secondsLeft))}
    />
  );
}
