import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';

/** Opens a socket for the current test and records its events. A guest has no token. */
export async function openTestSocket(
  server: { url: string },
  client: { token?: string },
  options?: ClientOptions,
) {
  const query = client.token === undefined ? '' : `?token=${client.token}`;
  const socket = new WebSocket(`${server.url}/ws${query}`, options);
  const events = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  let closeCode: number | undefined;
  socket.on('close', (code) => (closeCode = code));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  return {
    socket,
    getCloseCode: () => closeCode,
    listEvents: (type: string) => events.filter((event) => event.type === type),
    sendEvent: (event: object) => socket.send(JSON.stringify(event)),
  };
}
