import { parseDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../database/migrations.ts';
import { runEntryPoint } from '../startup.ts';

await runEntryPoint(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  const appliedNames = await migrateDatabase(databaseUrl);
  for (const name of appliedNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
