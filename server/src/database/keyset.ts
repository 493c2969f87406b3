import { buildLimit, join, sql, type Sql } from './query.ts';

export const PAGE_SIZE = 20;
/** A page query reads one extra row, which shows that another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

interface KeysetClauses {
  /** A condition, which is true for every row on the first page. */
  isAfterCursor: Sql;
  orderAndLimit: Sql;
}

/** `columns` gives the expression for each property of `cursor`, the most significant first. */
export function buildKeysetClauses<Key extends object>(
  direction: 'ascending' | 'descending',
  columns: Record<NoInfer<keyof Key>, Sql>,
  cursor: Key | undefined,
): KeysetClauses {
  const names = Object.keys(columns) as (keyof Key)[];
  const expressions = names.map((name) => columns[name]);
  const [operator, order] =
    direction === 'ascending' ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  return {
    isAfterCursor: cursor
      ? sql`(${join(expressions)}) ${operator} (${join(names.map((name) => cursor[name]))})`
      : sql`true`,
    orderAndLimit: sql`
      ORDER BY ${join(expressions.map((expression) => sql`${expression} ${order}`))}
      ${buildLimit(PAGE_QUERY_LIMIT)}`,
  };
}
