import { sql, type Sql } from '../../database/query.ts';

/** True when `foldedColumn`, a result of `fold_name`, matches every LIKE pattern. */
export function buildNameCondition(foldedColumn: Sql, patterns: string[]): Sql {
  return sql`${foldedColumn} LIKE ALL (ARRAY(
    SELECT fold_name(pattern) FROM unnest(${patterns}::text[]) AS pattern
  ))`;
}
