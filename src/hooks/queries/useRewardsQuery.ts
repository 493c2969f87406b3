import { api, type Rewards } from '../../services/api/generatedApi';
import { skipToken, useQuery, type Query } from './useQuery';
import { useIsSignedIn } from '../session/useSession';

/** Has no data for a guest. */
export function useRewardsQuery(): Query<Rewards> {
  const isSignedIn = useIsSignedIn();
  return useQuery(api.endpoints.getRewards, isSignedIn ? undefined : skipToken);
}
