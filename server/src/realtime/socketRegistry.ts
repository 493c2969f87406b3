import type { WebSocket } from 'ws';
import type { Session } from '../context.ts';
import type { SocketEvent } from './socketEvents.ts';

const MAX_BUFFERED_BYTES = 256 * 1024;
/** The "Service Restart" close code: the client connects again and refetches. */
const CLOSE_CODE_RECONNECT = 1012;

/** The sockets of this process. */
export interface SocketRegistry {
  add(socket: WebSocket, session: Session): void;
  /** A guest's socket belongs to no audience but `everyone`. */
  addGuest(socket: WebSocket, address: string): void;
  countUserSockets(userId: string): number;
  /** Of one address, or else of all. */
  countGuestSockets(address?: string): number;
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
  /** Includes guests, so the event must hold only public data. */
  everyone?: boolean;
}

export function sendMessage(socket: WebSocket, message: string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) return socket.terminate();
  socket.send(message);
}

type SocketIndex = Map<string, Set<WebSocket>>;

function addUntilClosed(sockets: Set<WebSocket>, socket: WebSocket): void {
  sockets.add(socket);
  socket.once('close', () => sockets.delete(socket));
}

function indexUntilClosed(
  index: SocketIndex,
  key: string,
  socket: WebSocket,
): void {
  const sockets = index.get(key) ?? new Set();
  index.set(key, sockets.add(socket));
  socket.once('close', () => {
    sockets.delete(socket);
    if (sockets.size === 0) index.delete(key);
  });
}

export function createSocketRegistry(): SocketRegistry {
  const allSockets = new Set<WebSocket>();
  const staffSockets = new Set<WebSocket>();
  const guestSockets = new Set<WebSocket>();
  const socketsByUserId: SocketIndex = new Map();
  const guestSocketsByAddress: SocketIndex = new Map();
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
      addUntilClosed(allSockets, socket);
      indexUntilClosed(socketsByUserId, userId, socket);
      if (role === 'staff') addUntilClosed(staffSockets, socket);
    },

    addGuest(socket, address) {
      addUntilClosed(allSockets, socket);
      addUntilClosed(guestSockets, socket);
      indexUntilClosed(guestSocketsByAddress, address, socket);
    },

    countUserSockets: (userId) => socketsByUserId.get(userId)?.size ?? 0,

    countGuestSockets: (address) =>
      address === undefined
        ? guestSockets.size
        : (guestSocketsByAddress.get(address)?.size ?? 0),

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
