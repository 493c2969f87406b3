import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { getOperatorForUpdate, updateOperator } from './queries.ts';
import type { Operator } from './schemas.ts';
import type { OperatorChanges } from './staffSchemas.ts';

export function changeOperator(
  { pool }: Context,
  changes: OperatorChanges,
): Promise<Operator> {
  return runInTransaction(pool, async (transaction) => {
    const operator = await getOperatorForUpdate(transaction);
    const updatedOperator = { ...operator, ...changes };
    await updateOperator(transaction, updatedOperator);
    await publishInvalidation(transaction, { everyone: true }, [
      'Operator',
      'Packages',
    ]);
    return updatedOperator;
  });
}
