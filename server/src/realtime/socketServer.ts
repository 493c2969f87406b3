import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import getClientAddress from 'proxy-addr';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context, SessionLookup } from '../context.ts';
import { toRequestError } from '../http/errorHandler.ts';
import {
  NotFoundError,
  RateLimitError,
  UnauthorizedError,
} from '../http/errors.ts';
import { createRateLimiter } from '../http/rateLimiter.ts';
import type { SocketHandler } from './socketEvents.ts';
import {
  CLOSE_CODE_POLICY_VIOLATION,
  receiveMessages,
} from './socketMessages.ts';
import {
  createSocketRegistry,
  sendMessage,
  type SocketRegistry,
} from './socketRegistry.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;
const HEARTBEAT_MESSAGE = JSON.stringify({ type: 'heartbeat' });
const MAX_MESSAGE_BYTES = 16 * 1024;
const FRAME_WINDOW_MS = 10_000;
const MAX_FRAMES_PER_WINDOW = 1_000;
const MAX_SOCKETS_PER_USER = 10;
const MAX_GUEST_SOCKETS = 10_000;
// A public change makes each guest refetch. This share of the address's rate limit
// keeps those requests within it.
const REQUESTS_PER_GUEST_SOCKET = 10;

interface SocketServerOptions {
  httpServer: Server;
  findSession: SessionLookup;
  handlers: SocketHandler[];
}

interface Upgrade {
  request: IncomingMessage;
  stream: Duplex;
  head: Buffer;
}

/**
 * The ping frame detects a dead client. A client cannot observe ping frames, so
 * the heartbeat event lets it detect a dead connection too.
 */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const interval = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, HEARTBEAT_MESSAGE);
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.once('close', () => clearInterval(interval));
}

/**
 * Limits the frames that the rate limiter does not see: control frames, and messages after
 * a close frame.
 */
function limitUnhandledFrames(socket: WebSocket): void {
  let windowEndMs = 0;
  let frameCount = 0;

  function countFrame(): void {
    if (performance.now() > windowEndMs) {
      windowEndMs = performance.now() + FRAME_WINDOW_MS;
      frameCount = 0;
    }
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_WINDOW) socket.terminate();
  }

  socket.on('ping', countFrame);
  socket.on('pong', countFrame);
  socket.on('message', () => {
    if (socket.readyState !== socket.OPEN) countFrame();
  });
}

/** Serves `/ws?token=<session token>`, and `/ws` for a guest. */
export function createSocketServer(
  context: Context,
  { httpServer, findSession, handlers }: SocketServerOptions,
): { sockets: SocketRegistry; close(): void } {
  const sockets = createSocketRegistry();
  const { userRequestsPerMinute, addressRequestsPerMinute, trustedProxyCount } =
    context.config;
  const userLimiter = createRateLimiter(userRequestsPerMinute);
  const addressLimiter = createRateLimiter(addressRequestsPerMinute);
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
  });

  function acceptSocket(
    { request, stream, head }: Upgrade,
    onOpen: (socket: WebSocket) => void,
  ): void {
    webSocketServer.handleUpgrade(request, stream, head, (socket) => {
      // ws closes the socket after a protocol error; unhandled, the error is fatal.
      socket.on('error', (error) =>
        context.logger.debug({ err: error }, 'Socket error'),
      );
      startHeartbeat(socket);
      limitUnhandledFrames(socket);
      onOpen(socket);
    });
  }

  async function upgradeGuest(upgrade: Upgrade): Promise<void> {
    const address = getClientAddress(
      upgrade.request,
      (_address, hopIndex) => hopIndex < trustedProxyCount,
    );
    await addressLimiter.consume(address);
    if (
      sockets.countGuestSockets() >= MAX_GUEST_SOCKETS ||
      sockets.countGuestSockets(address) >=
        addressRequestsPerMinute / REQUESTS_PER_GUEST_SOCKET
    ) {
      throw new RateLimitError(HEARTBEAT_INTERVAL_MS / 1000);
    }

    acceptSocket(upgrade, (socket) => {
      sockets.addGuest(socket, address);
      // Every client event needs a session.
      socket.on('message', () => socket.close(CLOSE_CODE_POLICY_VIOLATION));
    });
  }

  async function upgradeUser(upgrade: Upgrade, token: string): Promise<void> {
    const disconnectionCount = sockets.countDisconnections();
    const session = token ? await findSession(context, token) : undefined;
    if (!session) throw new UnauthorizedError();
    await userLimiter.consume(session.userId);
    // A revocation that was delivered during the lookup did not reach this socket.
    if (sockets.countDisconnections() !== disconnectionCount) {
      return upgradeUser(upgrade, token);
    }
    if (sockets.countUserSockets(session.userId) >= MAX_SOCKETS_PER_USER) {
      throw new RateLimitError(HEARTBEAT_INTERVAL_MS / 1000);
    }

    acceptSocket(upgrade, (socket) => {
      sockets.add(socket, session);
      receiveMessages(context, {
        socket,
        handlers,
        async authorizeMessage() {
          await userLimiter.consume(session.userId);
          return findSession(context, token);
        },
      });
    });
  }

  async function upgradeConnection(upgrade: Upgrade): Promise<void> {
    const url = URL.parse(
      upgrade.request.url ?? '',
      context.config.publicBaseUrl,
    );
    if (url?.pathname !== '/ws') throw new NotFoundError('notFound.page');
    const token = url.searchParams.get('token');
    await (token === null
      ? upgradeGuest(upgrade)
      : upgradeUser(upgrade, token));
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    upgradeConnection({ request, stream, head }).catch((error: unknown) => {
      const { status } = toRequestError(error);
      if (status >= 500)
        context.logger.error({ err: error }, 'Socket upgrade failed');
      stream.end(
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`,
        () => stream.destroy(),
      );
    });
  });

  return {
    sockets,
    close() {
      webSocketServer.close();
      for (const socket of webSocketServer.clients) socket.terminate();
    },
  };
}
