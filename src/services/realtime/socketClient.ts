import type { ClientEvent, ServerEvent } from '../api/generatedApi';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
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

/** Doubles with each failure. The jitter spreads out clients after a server restart. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket open until `close` is called. */
export function openSocketClient(
  url: string,
  listeners: SocketListeners,
): SocketClient {
  let socket: WebSocket;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function replaceTimeout(callback: () => void, delayMs: number): void {
    clearTimeout(timeout);
    timeout = setTimeout(callback, delayMs);
  }

  function openSocket(): void {
    socket = new WebSocket(url);
    replaceTimeout(handleConnectionLoss, IDLE_TIMEOUT_MS);
    socket.onopen = () => {
      failureCount = 0;
      listeners.onOpen();
    };
    socket.onmessage = ({ data }) => {
      replaceTimeout(handleConnectionLoss, IDLE_TIMEOUT_MS);
      listeners.onEvent(JSON.parse(data as string) as ServerEvent);
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = handleConnectionLoss;
  }

  function closeSocket(): void {
    clearTimeout(timeout);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    listeners.onClose();
  }

  function handleConnectionLoss(): void {
    closeSocket();
    replaceTimeout(openSocket, calculateRetryDelayMs(failureCount));
    failureCount += 1;
  }

  openSocket();
  return {
    send(event) {
      if (socket.readyState !== WebSocket.OPEN) return false;
      socket.send(JSON.stringify(event));
      return true;
    },
    reconnect() {
      closeSocket();
      openSocket();
    },
    close: closeSocket,
  };
}
