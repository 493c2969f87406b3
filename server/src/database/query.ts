import { hash } from 'node:crypto';
import { camelCase, memoize } from 'es-toolkit';
import type { ClientBase, Pool, QueryArrayResult } from 'pg';
import type { Sql } from 'sql-template-tag';

// The sql tag turns each interpolated value into a bound parameter.
export { default as sql, empty, join, type Sql } from 'sql-template-tag';

/** The pool, or a connection inside a transaction. */
export type Database = Pool | ClientBase;

const getStatementName = memoize((text: string) => hash('sha1', text));
const getPropertyName = memoize((column: string) => camelCase(column));

function runPreparedStatement(
  database: Database,
  { text, values }: Sql,
): Promise<QueryArrayResult<unknown[]>> {
  return database.query({
    name: getStatementName(text),
    text,
    values,
    rowMode: 'array',
  });
}

/** Returns the rows with their snake_case columns as camelCase properties. */
export async function queryRows<Row>(
  database: Database,
  statement: Sql,
): Promise<Row[]> {
  const { fields, rows } = await runPreparedStatement(database, statement);
  const names = fields.map((field) => getPropertyName(field.name));
  return rows.map(
    (values) =>
      Object.fromEntries(
        names.map((name, index) => [name, values[index]]),
      ) as Row,
  );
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

/** Runs a write and returns the number of rows that it changed. */
export async function writeRows(
  database: Database,
  statement: Sql,
): Promise<number> {
  const { rowCount } = await runPreparedStatement(database, statement);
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
