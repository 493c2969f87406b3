import type { Database } from '../../database/query.ts';
import { publishInvalidation } from '../../realtime/topics.ts';

/** Makes every open screen that shows a package, departure or deal refetch it. */
export function publishPackageChange(database: Database): Promise<void> {
  return publishInvalidation(database, { everyone: true }, ['Packages']);
}
