import { useSyncExternalStore } from 'react';
import { useAppSelector } from '../../store/store';
import { toIndiaDate, type CalendarDate } from '../../utils/dates';

function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, 1000);
  return () => clearInterval(interval);
}

/**
 * Derives a value from the server's time, so a wrong phone clock changes nothing.
 * The component renders again only when the value changes.
 */
export function useServerTime<Value extends string | number | boolean>(
  selectValue: (nowMs: number) => Value,
): Value {
  const offsetMs = useAppSelector((state) => state.serverClock.offsetMs);
  return useSyncExternalStore(subscribeToSeconds, () =>
    selectValue(Date.now() + offsetMs),
  );
}

export function useSecondsUntil(instant: string): number {
  return useServerTime((nowMs) =>
    Math.max(0, Math.ceil((Date.parse(instant) - nowMs) / 1000)),
  );
}

export function useHasPassed(instant: string | null | undefined): boolean {
  return useServerTime(
    (nowMs) => typeof instant === 'string' && nowMs >= Date.parse(instant),
  );
}

export function useToday(): CalendarDate {
  const minute = useServerTime((nowMs) => Math.floor(nowMs / 60_000));
  return toIndiaDate(minute * 60_000);
}
