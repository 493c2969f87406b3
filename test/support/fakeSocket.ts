import { act } from '@testing-library/react-native';
import { listSchemaErrors } from './apiContract';
import { reportContractErrors } from './fakeApi';

const [CONNECTING, OPEN, CLOSED] = [0, 1, 3];

/** Replaces `WebSocket`. The socket stays connecting until a test opens it. */
export function installFakeSocket() {
  const sentEvents = [];
  const sockets = [];

  globalThis.WebSocket = class {
    static OPEN = OPEN;
    OPEN = OPEN;
    readyState = CONNECTING;
    listeners = {};
    constructor(url: string) {
      this.url = url;
      sockets.push(this);
    }
    addEventListener(type: string, listener) {
      this.listeners[type] = listener;
    }
    removeEventListener(type: string) {
      delete this.listeners[type];
    }
    send(message: string) {
      const event = JSON.parse(message);
      reportContractErrors(listSchemaErrors('ClientEvent', event));
      sentEvents.push(event);
    }
    close() {
      this.readyState = CLOSED;
    }
  };

  return {
    sentEvents,
    listUrls: () => sockets.map(({ url }) => url),
    isOpen: () => sockets.some(({ readyState }) => readyState === OPEN),
    openConnection: () =>
      act(async () => {
        sockets.at(-1).readyState = OPEN;
        sockets.at(-1).listeners.open();
      }),
    dropConnection: () =>
      act(async () => {
        sockets.at(-1).readyState = CLOSED;
        sockets.at(-1).listeners.close();
      }),
    emitEvent: (event: object) =>
      act(async () => {
        reportContractErrors(listSchemaErrors('ServerEvent', event));
        sockets.at(-1).listeners.message({ data: JSON.stringify(event) });
      }),
  };
}
