/** Shortens or drops the last of `stays`, so that they cover at most `maxNightCount` nights. */
export function limitStays<Item extends { nightCount: number }>(
  stays: Item[],
  maxNightCount: number,
): Item[] {
  const [first, ...rest] = stays;
  if (!first || maxNightCount <= 0) return [];
  const nightCount = Math.min(first.nightCount, maxNightCount);
  return [
    { ...first, nightCount },
    ...limitStays(rest, maxNightCount - nightCount),
  ];
}
