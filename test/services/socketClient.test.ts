import { once } from 'node:events';
import { waitFor } from '@testing-library/react-native';
import { WebSocket, WebSocketServer } from 'ws';
import { openSocketClient } from '../../src/services/realtime/socketClient';
import { installFakeSocket } from '../support/fakeSocket';

const WAIT_OPTIONS = { timeout: 30_000 };
const chatEvent = { type: 'chat:send', requestId: 'request-1', text: 'Hello' };

function createListeners() {
  return { onOpen: jest.fn(), onClose: jest.fn(), onEvent: jest.fn() };
}

describe('against an echo server', () => {
  let echoServer;
  let client;
  let listeners;

  beforeEach(async () => {
    jest.useRealTimers();
    globalThis.WebSocket = WebSocket;
    echoServer = new WebSocketServer({ host: '127.0.0.1', port: 0 });
    echoServer.on('connection', (socket) =>
      socket.on('message', (message) => socket.send(String(message))),
    );
    await once(echoServer, 'listening');

    listeners = createListeners();
    client = openSocketClient(
      `ws://127.0.0.1:${echoServer.address().port}`,
      listeners,
    );
    await waitFor(
      () => expect(listeners.onOpen).toHaveBeenCalled(),
      WAIT_OPTIONS,
    );
  });

  afterEach(() => {
    client.close();
    echoServer.close();
  });

  test('sends and receives an event', async () => {
    client.send(chatEvent);

    await waitFor(
      () => expect(listeners.onEvent).toHaveBeenCalledWith(chatEvent),
      WAIT_OPTIONS,
    );
  });

  test('reconnects after the server drops the connection', async () => {
    echoServer.clients.forEach((socket) => socket.terminate());

    await waitFor(
      () => expect(listeners.onOpen).toHaveBeenCalledTimes(2),
      WAIT_OPTIONS,
    );
  });

  test('reports that an event was not sent on a closed socket', () => {
    client.close();

    expect(client.send(chatEvent)).toBe(false);
  });
});

test('gives up a connection that has been silent for a minute', async () => {
  const socket = installFakeSocket();
  openSocketClient('wss://pamposh.test/ws', createListeners());
  await socket.openConnection();

  jest.advanceTimersByTime(60_000);

  expect(socket.isOpen()).toBe(false);
});

test('retries a dropped connection within half a second', async () => {
  const socket = installFakeSocket();
  openSocketClient('wss://pamposh.test/ws', createListeners());
  await socket.dropConnection();

  jest.advanceTimersByTime(500);

  expect(socket.listUrls()).toHaveLength(2);
});

test('closes a socket that opens after `close`', async () => {
  const socket = installFakeSocket();
  openSocketClient('wss://pamposh.test/ws', createListeners()).close();

  await socket.openConnection();

  expect(socket.isOpen()).toBe(false);
});
