import pg from 'pg';
import { z } from 'zod';
import { parseDatabaseUrl } from '../config.ts';
import { assertDatabaseMigrated } from '../database/migrations.ts';
import { RequestError } from '../http/errors.ts';
import { emailSchema } from '../http/inputSchemas.ts';
import { grantStaff } from '../modules/users/staffRoles.ts';
import { runEntryPoint, StartupError } from '../startup.ts';

await runEntryPoint(async () => {
  const commandArguments = z
    .tuple([emailSchema])
    .safeParse(process.argv.slice(2));
  if (!commandArguments.success) {
    throw new StartupError('Usage: npm run grant-staff -- <email>');
  }
  const [email] = commandArguments.data;
  const databaseUrl = parseDatabaseUrl(process.env);
  await assertDatabaseMigrated(databaseUrl);

  const pool = new pg.Pool({ connectionString: databaseUrl });
  try {
    await grantStaff(
      pool,
      { userId: null, now: new Date() },
      { email, isManager: true },
    );
  } catch (error) {
    if (error instanceof RequestError) throw new StartupError(error.message);
    throw error;
  } finally {
    await pool.end();
  }
  console.log(`${email} is now a manager.`);
});
