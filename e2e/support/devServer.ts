import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

// `globalSetup.mts` sets both.
const SERVER_DIRECTORY = process.env.E2E_SERVER_DIRECTORY;
const TEMPLATE_URL = process.env.E2E_TEMPLATE_URL;

async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function runAdminStatement(text: string) {
  const client = new pg.Client(new URL('/postgres', TEMPLATE_URL).href);
  await client.connect();
  await client.query(text);
  await client.end();
}

/** Runs the server's dev entry as a process, on a database of its own. */
export async function startDevServer({ demoData }: { demoData: boolean }) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const templateName = new URL(TEMPLATE_URL).pathname.slice(1);
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(`/${databaseName}`, TEMPLATE_URL).href;
  await runAdminStatement(
    `CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`,
  );
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'pamposh-e2e-'));
  let serverProcess;
  let exited;

  function startProcess() {
    serverProcess = spawn(process.execPath, ['dev/main.js'], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(port),
        PUBLIC_BASE_URL: url,
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: mediaDirectory,
        SEED_DEMO_DATA: String(demoData),
      },
    });
    exited = once(serverProcess, 'exit');
    return new Promise<void>((resolveStart, rejectStart) => {
      serverProcess.stdout.on(
        'data',
        (output) => String(output).includes('listening at') && resolveStart(),
      );
      exited.then(([code]) =>
        rejectStart(new Error(`The dev server exited with code ${code}`)),
      );
    });
  }

  async function stopProcess() {
    serverProcess.kill('SIGKILL');
    await exited;
  }

  async function removeServer() {
    await stopProcess();
    await runAdminStatement(`DROP DATABASE ${databaseName} WITH (FORCE)`);
    await rm(mediaDirectory, { recursive: true });
  }

  await startProcess();
  return { url, databaseUrl, startProcess, stopProcess, removeServer };
}
