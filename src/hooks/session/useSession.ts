import type { User } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/store';

/** Null for a guest. */
export function useCurrentUser(): User | null {
  return useAppSelector((state) => state.session.user);
}

export function useIsSignedIn(): boolean {
  return useAppSelector((state) => state.session.token !== null);
}

/** Decides what to show. The server enforces the permission. */
export function useIsManager(): boolean {
  return useAppSelector((state) => state.session.user?.isManager ?? false);
}
