import { randomInt } from 'es-toolkit';
import {
  ExponentialBackoff,
  WebsocketBuilder,
  type Websocket,
} from 'websocket-ts';
import type { ClientEvent, ServerEvent } from '../api/generatedApi';

// The retry delay doubles from 0.25–0.5 s to 8–16 s.
const MIN_RETRY_BASE_MS = 125;
const MAX_RETRY_BASE_MS = 250;
const MAX_RETRY_EXPONENT = 6;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;

export interface SocketListeners {
  onOpen: () => void;
  onClose: () => void;
  onEvent: (event: ServerEvent) => void;
}

export interface SocketClient {
  /** False when the socket is not open, and the event was not sent. */
  send(event: ClientEvent): boolean;
  /** Replaces the connection without waiting for the backoff. */
  reconnect(): void;
  close(): void;
}

/**
 * Keeps a socket open until `close` is called. websocket-ts needs only `WebSocket` and
 * `CustomEvent`; a library that constructs a `MessageEvent` fails on React Native.
 */
export function openSocketClient(
  url: string,
  listeners: SocketListeners,
): SocketClient {
  let socket: Websocket;
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;

  function restartIdleTimeout(): void {
    clearTimeout(idleTimeout);
    idleTimeout = setTimeout(replaceSocket, IDLE_TIMEOUT_MS);
  }

  // A replaced socket still reports its events, and `closedByUser` identifies it.
  function openSocket(): void {
    // The random base spreads out the clients after a server restart.
    const retryBaseMs = randomInt(MIN_RETRY_BASE_MS, MAX_RETRY_BASE_MS);
    restartIdleTimeout();
    socket = new WebsocketBuilder(url)
      .withBackoff(new ExponentialBackoff(retryBaseMs, MAX_RETRY_EXPONENT))
      .onRetry(restartIdleTimeout)
      .onOpen((source) => {
        // Android ignores `close` on a socket that is still connecting.
        if (source.closedByUser) source.close();
        else listeners.onOpen();
      })
      .onMessage((source, { data }) => {
        if (source.closedByUser) return;
        restartIdleTimeout();
        listeners.onEvent(JSON.parse(data as string) as ServerEvent);
      })
      .onClose((source) => {
        if (!source.closedByUser) listeners.onClose();
      })
      .build();
  }

  function closeSocket(): void {
    clearTimeout(idleTimeout);
    socket.close();
    listeners.onClose();
  }

  function replaceSocket(): void {
    closeSocket();
    openSocket();
  }

  openSocket();
  return {
    send(event) {
      if (socket.closedByUser || socket.readyState !== WebSocket.OPEN)
        return false;
      socket.send(JSON.stringify(event));
      return true;
    },
    reconnect: replaceSocket,
    close: closeSocket,
  };
}
