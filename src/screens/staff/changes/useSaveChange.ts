import { useState } from 'react';
import { useIdempotencyKey } from '../../../hooks/forms/useIdempotencyKey';
import {
  useChangeBookingMutation,
  type BookingChange,
  type ChangePreview,
} from '../../../services/api/generatedApi';
import {
  getFailure,
  isResultUnknown,
} from '../../../services/api/requestFailure';

export interface ChangeAttempt {
  change: BookingChange;
  preview: ChangePreview;
  state: 'sending' | 'unknown' | 'saved';
}

interface ChangeSaver {
  /** Undefined before the first request, and after a rejection. */
  attempt: ChangeAttempt | undefined;
  saveChange: (change: BookingChange, preview: ChangePreview) => Promise<void>;
}

/**
 * Keeps the request and its preview from the moment that it is sent. A live preview would
 * add the charges again to the booking that already has them, so a retry repeats `attempt`.
 */
export function useSaveChange(bookingId: string): ChangeSaver {
  const [changeBooking] = useChangeBookingMutation();
  const { getKey } = useIdempotencyKey();
  const [attempt, setAttempt] = useState<ChangeAttempt>();

  async function saveChange(
    change: BookingChange,
    preview: ChangePreview,
  ): Promise<void> {
    setAttempt((current) => current ?? { change, preview, state: 'sending' });
    try {
      await changeBooking({
        id: bookingId,
        'Idempotency-Key': getKey(change),
        bookingChange: change,
      }).unwrap();
      setAttempt({ change, preview, state: 'saved' });
    } catch (error) {
      setAttempt(
        isResultUnknown(getFailure(error))
          ? { change, preview, state: 'unknown' }
          : undefined,
      );
      throw error;
    }
  }

  return { attempt, saveChange };
}
