import { useAppSelector } from '../../store/store';

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.connection.isOnline);
}
