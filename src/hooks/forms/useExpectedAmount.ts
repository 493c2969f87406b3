import { useState } from 'react';
import { getFailure } from '../../services/api/requestFailure';

/**
 * Returns a function that sends a request with the amount that the sheet opened with,
 * because a live update must not hide a colleague's change. Once the server has
 * reported that change, the next request carries `livePaise`.
 */
export function useExpectedAmount(
  livePaise: number,
): <Result>(
  sendRequest: (expectedPaise: number) => Promise<Result>,
) => Promise<Result> {
  const [openedPaise, setOpenedPaise] = useState<number | undefined>(livePaise);
  return async (sendRequest) => {
    try {
      return await sendRequest(openedPaise ?? livePaise);
    } catch (error) {
      if (getFailure(error).code === 'amount_changed')
        setOpenedPaise(undefined);
      throw error;
    }
  };
}
