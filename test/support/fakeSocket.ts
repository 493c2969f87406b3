import { act } from '@testing-library/react-native';

/** Replaces `WebSocket`. The socket stays connecting until a test opens it. */
export function installFakeSocket() {
  const sentEvents = [];
  const sockets = [];

  globalThis.WebSocket = class {
    static OPEN = 1;
    readyState = 0;
    constructor() {
      sockets.push(this);
    }
    send(message: string) {
      sentEvents.push(JSON.parse(message));
    }
    close() {
      this.readyState = 3;
    }
  };

  return {
    sentEvents,
    isOpen: () => sockets.at(-1)?.readyState === WebSocket.OPEN,
    openConnection: () =>
      act(async () => {
        sockets.at(-1).readyState = WebSocket.OPEN;
        sockets.at(-1).onopen();
      }),
    dropConnection: () => act(async () => sockets.at(-1).onclose()),
    emitEvent: (event: object) =>
      act(async () =>
        sockets.at(-1).onmessage({ data: JSON.stringify(event) }),
      ),
  };
}
