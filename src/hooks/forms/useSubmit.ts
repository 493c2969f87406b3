import { useRef, useState } from 'react';
import {
  getFailure,
  type RequestFailure,
} from '../../services/api/requestFailure';

export interface Submission<Args extends unknown[]> {
  submit: (...args: Args) => void;
  isSubmitting: boolean;
  failure: RequestFailure | undefined;
}

/** Runs `action` one at a time, so a second tap does nothing, and keeps its failure. */
export function useSubmit<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onFailure?: (failure: RequestFailure) => void,
): Submission<Args> {
  // State alone would let through two taps that arrive before the next render.
  const isRunning = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<RequestFailure>();

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsSubmitting(true);
    setFailure(undefined);
    try {
      await action(...args);
    } catch (error) {
      setFailure(getFailure(error));
      onFailure?.(getFailure(error));
    } finally {
      isRunning.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    submit: (...args) => void runAction(...args),
    isSubmitting,
    failure,
  };
}
