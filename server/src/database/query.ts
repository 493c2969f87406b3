import { hash } from 'node:crypto';
import { camelCase, memoize, zipObject } from 'es-toolkit';
import type { ClientBase, Pool, QueryArrayResult } from 'pg';
import { raw, type Sql } from 'sql-template-tag';

// The sql tag turns each interpolated value into a bound parameter.
export { default as sql, empty, join, type Sql } from 'sql-template-tag';

/** The pool, or a connection inside a transaction. */
export type Database = Pool | ClientBase;

const getStatementName = memoize((text: string) => hash('sha1', text));
const getPropertyName = memoize((column: string) => camelCase(column));

export interface QueryOptions {
  /** Plans each execution for its values, and keeps no prepared statement. */
  forceCustomPlan?: boolean;
}

/**
 * A literal LIMIT for a constant `rowCount`. PostgreSQL costs a bound one as a tenth
 * of all rows, so it rejects the cached plan and plans every execution again.
 */
export function buildLimit(rowCount: number): Sql {
  return raw(`LIMIT ${rowCount.toFixed(0)}`);
}

function runStatement(
  database: Database,
  { text, values }: Sql,
  { forceCustomPlan }: QueryOptions = {},
): Promise<QueryArrayResult<unknown[]>> {
  return database.query({
    name: forceCustomPlan ? undefined : getStatementName(text),
    text,
    values,
    rowMode: 'array',
  });
}

/** Returns the rows with their snake_case columns as camelCase properties. */
export async function queryRows<Row>(
  database: Database,
  statement: Sql,
  options?: QueryOptions,
): Promise<Row[]> {
  const { fields, rows } = await runStatement(database, statement, options);
  const names = fields.map((field) => getPropertyName(field.name));
  return rows.map((values) => zipObject(names, values) as Row);
}

export async function queryOptionalRow<Row>(
  database: Database,
  statement: Sql,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, statement);
  return row;
}

export async function queryOneRow<Row>(
  database: Database,
  statement: Sql,
): Promise<Row> {
  const rows = await queryRows<Row>(database, statement);
  assertOneRow(rows.length, statement);
  return rows[0] as Row;
}

export async function hasRows(
  database: Database,
  statement: Sql,
): Promise<boolean> {
  const { rows } = await runStatement(database, statement);
  return rows.length > 0;
}

/** Runs a write and returns the number of rows that it changed. */
export async function writeRows(
  database: Database,
  statement: Sql,
): Promise<number> {
  const { rowCount } = await runStatement(database, statement);
  return rowCount ?? 0;
}

export async function writeOneRow(
  database: Database,
  statement: Sql,
): Promise<void> {
  assertOneRow(await writeRows(database, statement), statement);
}

function assertOneRow(rowCount: number, statement: Sql): void {
  if (rowCount === 1) return;
  throw new Error(
    `expected rowCount 1, received ${rowCount} (statement=${statement.text.trim()})`,
  );
}
