import { useQuery, type Query } from '../../hooks/useQuery';
import { api, type Operator } from '../../services/api/generatedApi';

/** Omits the copy saved on the phone: a form filled from it could undo a colleague's edit. */
export function useEditableOperator(): Query<Operator> {
  const query = useQuery(api.endpoints.getOperator, undefined);
  return query.fetchedAt === undefined ? { ...query, data: undefined } : query;
}
