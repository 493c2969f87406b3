import { execFile } from 'node:child_process';
import { cp, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = join(import.meta.dirname, '..');
const LINKED_PATHS = [
  'migrations',
  'node_modules',
  'package.json',
  'public',
  'templates',
];

/**
 * Compiles `src`, `dev` and `bench` into `outputDirectory`, beside the files that they
 * read. Without tsx, a server process starts twice as fast and takes 100 MB less.
 */
export async function compileServer(outputDirectory: string): Promise<void> {
  for (const path of LINKED_PATHS)
    await symlink(join(SERVER_DIRECTORY, path), join(outputDirectory, path));
  await cp(import.meta.dirname, join(outputDirectory, 'dev'), {
    recursive: true,
  });
  await promisify(execFile)(
    'npx',
    ['tsc', '--noCheck', '--noEmit', 'false', '--outDir', outputDirectory],
    { cwd: SERVER_DIRECTORY },
  );
}
