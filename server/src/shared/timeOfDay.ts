import { normalizeTypedText } from './typedText.ts';

const TWELVE_HOUR_PATTERN =
  /^(0?[1-9]|1[0-2])(?: ?[:.] ?([0-5]\d)(?::00)?)? ?([ap])\.? ?m\.?$/;
const TWENTY_FOUR_HOUR_PATTERN =
  /^([01]?\d|2[0-3]) ?[:.] ?([0-5]\d)(?::00)?(?: ?(?:hrs?\.?|hours))?$/;

function formatTime(hour: number, minutes: string): string {
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Reads `14:30`, `2.30 PM` or `2 p.m.` as `HH:mm`; undefined for any other text. */
export function parseTimeOfDay(text: string): string | undefined {
  const timeText = normalizeTypedText(text).toLowerCase();
  const [, hour, minutes = '00', period] =
    TWELVE_HOUR_PATTERN.exec(timeText) ??
    TWENTY_FOUR_HOUR_PATTERN.exec(timeText) ??
    [];
  if (!hour) return undefined;
  if (!period) return formatTime(Number(hour), minutes);
  return formatTime((Number(hour) % 12) + (period === 'p' ? 12 : 0), minutes);
}
