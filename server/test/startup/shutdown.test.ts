import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { spawnEntryPoint } from '../support/entryProcess.ts';
import { createTemporaryDirectory } from '../support/testServer.ts';

const SIGNAL_PROBE = `
  process.on('SIGTERM', () => process.exit(7));
  setTimeout(() => {}, 30_000);
  console.log('Server started');`;

test('SIGTERM to npm start reaches node', async () => {
  const directory = await createTemporaryDirectory();
  await copyFile(
    new URL('../../package.json', import.meta.url),
    join(directory, 'package.json'),
  );
  await mkdir(join(directory, 'dist'));
  await writeFile(join(directory, 'dist/main.js'), SIGNAL_PROBE);
  const npm = spawn('npm', ['start', '--silent'], { cwd: directory });
  await once(npm.stdout, 'data');

  npm.kill('SIGTERM');

  expect(await once(npm, 'exit')).toEqual([7, null]);
});

test('a process whose work hangs exits at the shutdown timeout', async () => {
  const entry = spawnEntryPoint('test/startup/hungServer.ts', {});
  await entry.waitForOutput('Server started');

  entry.sendSignal('SIGTERM');

  expect(await entry.waitForExit()).toEqual({ exitCode: 0, stderr: '' });
});
