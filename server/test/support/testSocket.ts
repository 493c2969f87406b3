import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Opens a socket for the current test and records the events that it receives. */
export async function openTestSocket(
  server: { url: string },
  client: { token: string },
) {
  const socket = new WebSocket(`${server.url}/ws?token=${client.token}`);
  const events = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  return {
    socket,
    listEvents: (type: string) => events.filter((event) => event.type === type),
    sendEvent: (event: object) => socket.send(JSON.stringify(event)),
  };
}
