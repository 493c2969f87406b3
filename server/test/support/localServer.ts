import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';

/** Serves `listener` on a loopback port for the current test, and returns its URL. */
export async function startLocalServer(listener: RequestListener) {
  const server = createServer({ keepAliveTimeout: 0 }, listener).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${server.address().port}`;
}
