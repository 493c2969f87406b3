import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config.ts';
import { StartupError } from '../startup.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
const POOL_WAIT_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const STATEMENT_TIMEOUT_MS = 20_000;
const LOCK_NOT_AVAILABLE = '55P03';
const QUERY_CANCELED = '57014';

// By default, pg shifts a DATE to the process time zone and returns INT8 as text.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  config: Config,
  logger: Logger,
  PoolClass = pg.Pool,
): pg.Pool {
  const pool = new PoolClass({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: POOL_WAIT_TIMEOUT_MS,
    // Without these timeouts, requests that wait for one transaction's lock occupy the whole
    // pool.
    lock_timeout: config.databaseLockTimeoutMs,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // PostgreSQL costs a generate_series of days as 1,000 rows, and would spend seconds
    // compiling a package query that runs in a millisecond.
    options: '-c jit=off',
    // Detects a database host that stopped without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Releases the locks of a server process that froze inside a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // Without these listeners, a dropped connection terminates the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function isDatabaseTimeout(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    (error.code === LOCK_NOT_AVAILABLE || error.code === QUERY_CANCELED)
  );
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}

/** Runs a start-up or command-line step on a connection of its own. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}): start it, or set DATABASE_URL to a running server.`,
    );
  }
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
