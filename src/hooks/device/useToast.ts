import { useMemo } from 'react';
import { useAppDispatch } from '../../store/store';
import { toastShown } from '../../store/toastSlice';

export interface Toasts {
  showSuccess: (text: string) => void;
  showFailure: (failure: { message: string }) => void;
}

export function useToast(): Toasts {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      showSuccess: (text) => dispatch(toastShown({ text, tone: 'success' })),
      showFailure: ({ message }) =>
        dispatch(toastShown({ text: message, tone: 'error' })),
    }),
    [dispatch],
  );
}
