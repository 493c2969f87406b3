const MAX_REPETITION_DAYS = 366;

/** `lastDayOffset` is the number of days from the first date to the latest allowed one. */
export function findRepetitionError(lastDayOffset: number): string | undefined {
  if (lastDayOffset < 0) return "The last date can't be before the first.";
  if (lastDayOffset > MAX_REPETITION_DAYS)
    return 'Add up to a year of departures at a time.';
  return undefined;
}
