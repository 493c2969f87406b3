/** date-fns has only formal Hindi words for am and pm, and its `B` token calls 11 pm evening. */
function getHindiDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}

/** Replaces the am or pm of a date-fns `pattern` with the day period of `hour`, before the time. */
export function toHindiTimePattern(pattern: string, hour: number): string {
  return pattern.replace('h:mm aaa', `${getHindiDayPeriod(hour)} h:mm`);
}
