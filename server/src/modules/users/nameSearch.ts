import { join, sql, type Sql } from '../../database/query.ts';

/** True when `foldedColumn`, a result of `fold_name`, matches every LIKE pattern. */
export function buildNameCondition(foldedColumn: Sql, patterns: string[]): Sql {
  // Separate conditions, because the planner cannot estimate a subquery's patterns.
  const conditions = patterns.map(
    (pattern) => sql`${foldedColumn} LIKE fold_name(${pattern})`,
  );
  return sql`(${join([sql`true`, ...conditions], ' AND ')})`;
}

export function buildSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** The digits of a `search` that is a phone number or a part of one. */
export function parsePhoneDigits(search: string): string | undefined {
  return /^0*(\d+)$/.exec(search.replace(/[\s().+-]/g, ''))?.[1];
}
