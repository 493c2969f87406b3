import { isTaxRegistered } from '../../../server/src/shared/taxDocuments';
import { api } from '../../services/api/generatedApi';
import { useQuery } from './useQuery';

/** False until the operator's details have loaded. */
export function useIsTaxRegistered(): boolean {
  const { data } = useQuery(api.endpoints.getOperator, undefined);
  return data !== undefined && isTaxRegistered(data);
}
