import { useState } from 'react';

/** Returns `data`, or while it is undefined its last defined value. */
export function useLatestData<Data>(data: Data | undefined): Data | undefined {
  const [latestData, setLatestData] = useState(data);
  if (data !== undefined && data !== latestData) setLatestData(data);
  return data ?? latestData;
}
