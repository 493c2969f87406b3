import { noop, once } from 'es-toolkit';
import pg from 'pg';
import type { Context } from '../context.ts';
import { createPool } from '../database/pool.ts';

/** One connection listens, and one fetches and completes jobs. */
const WORKER_POOL_SIZE = 2;

type ConnectCallback = Parameters<pg.Pool['connect']>[0];

/**
 * graphile-worker releases its listening client twice when the LISTEN fails while the
 * worker stops. pg would throw, as an unhandled rejection that terminates the process.
 */
class SingleReleasePool extends pg.Pool {
  override connect(): Promise<pg.PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<pg.PoolClient> | void {
    if (!callback) return super.connect();
    // A pool that has ended passes no `release`.
    super.connect((error, client, release = noop) =>
      callback(error, client, once(release)),
    );
  }
}

/** For graphile-worker's own queries. A job's queries use `context.pool`. */
export function createWorkerPool({ config, logger }: Context): pg.Pool {
  return createPool(
    { ...config, databasePoolSize: WORKER_POOL_SIZE },
    logger,
    SingleReleasePool,
  );
}
