import { z } from 'zod';
import { databaseUrlSchema, parseEnvironment } from '../config.ts';
import { migrateDatabase } from '../database/migrations.ts';
import { runEntryPoint } from '../startup.ts';

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseEnvironment(
    z.object({ DATABASE_URL: databaseUrlSchema }),
    process.env,
  );
  const appliedNames = await migrateDatabase(DATABASE_URL);
  for (const name of appliedNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
