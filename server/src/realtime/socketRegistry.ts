import type { WebSocket } from 'ws';
import type { Session } from '../context.ts';
import type { SocketEvent } from './socketEvents.ts';

const MAX_BUFFERED_BYTES = 256 * 1024;
/** The "Service Restart" close code: the client connects again and refetches. */
const CLOSE_CODE_RECONNECT = 1012;

/** The sockets of this process. */
export interface SocketRegistry {
  add(socket: WebSocket, session: Session): void;
  countUserSockets(userId: string): number;
  send(audience: Audience, event: SocketEvent): void;
  /** Makes the clients authenticate again and refetch what they display. */
  disconnect(audience: Audience): void;
  /** The number of calls to `disconnect` so far. */
  countDisconnections(): number;
}

/** The union of the given groups. A socket in several receives an event once. */
export interface Audience {
  userId?: string | null;
  staff?: boolean;
  everyone?: boolean;
}

export function sendMessage(socket: WebSocket, message: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
  socket.send(message);
}

export function createSocketRegistry(): SocketRegistry {
  const allSockets = new Set<WebSocket>();
  const staffSockets = new Set<WebSocket>();
  const socketsByUserId = new Map<string, Set<WebSocket>>();
  let disconnectionCount = 0;

  function selectSockets({
    userId,
    staff,
    everyone,
  }: Audience): Set<WebSocket> {
    if (everyone) return allSockets;
    const userSockets = userId ? socketsByUserId.get(userId) : undefined;
    return new Set([...(userSockets ?? []), ...(staff ? staffSockets : [])]);
  }

  return {
    add(socket, { userId, role }) {
      const userSockets = socketsByUserId.get(userId) ?? new Set();
      socketsByUserId.set(userId, userSockets.add(socket));
      allSockets.add(socket);
      if (role === 'staff') staffSockets.add(socket);

      socket.once('close', () => {
        allSockets.delete(socket);
        staffSockets.delete(socket);
        userSockets.delete(socket);
        if (userSockets.size === 0) socketsByUserId.delete(userId);
      });
    },

    countUserSockets: (userId) => socketsByUserId.get(userId)?.size ?? 0,

    send(audience, event) {
      const message = JSON.stringify(event);
      for (const socket of selectSockets(audience))
        sendMessage(socket, message);
    },

    countDisconnections: () => disconnectionCount,

    disconnect(audience) {
      disconnectionCount += 1;
      for (const socket of selectSockets(audience)) {
        socket.close(CLOSE_CODE_RECONNECT);
      }
    },
  };
}
