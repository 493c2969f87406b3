import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import {
  addTagTypes as allTags,
  api,
  type ClientEvent,
  type ServerEvent,
} from '../services/api/generatedApi';
import { socketEventReceived } from '../services/realtime/socketActions';
import {
  openSocketClient,
  type SocketClient,
} from '../services/realtime/socketClient';
import { resendOutbox } from './chat/outbox';
import { networkChanged, socketClosed, socketOpened } from './connectionSlice';
import { clockOffsetMeasured } from './serverClockSlice';
import type { AppStore } from './store';

export interface LiveUpdates {
  /** False when the socket is not open, and the event was not sent. */
  sendEvent: (event: ClientEvent) => boolean;
  /** Returns the function that stops the updates. */
  start: () => () => void;
}

const CHAT_REFETCH_DELAY_MS = 500;

// By default, NetInfo polls a Google address to test for internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the store current with the session's socket, the network and the app state. */
export function createLiveUpdates(
  store: AppStore,
  apiBaseUrl: string,
): LiveUpdates {
  let socket: SocketClient | undefined;
  let socketToken: string | null = null;
  let chatRefetchTimeout: ReturnType<typeof setTimeout> | undefined;

  function sendEvent(event: ClientEvent): boolean {
    return socket?.send(event) ?? false;
  }

  function refetchAll(): void {
    store.dispatch(api.util.invalidateTags([...allTags]));
  }

  function refetchChatCounts(): void {
    chatRefetchTimeout = undefined;
    store.dispatch(api.util.invalidateTags(['Chat']));
  }

  function handleEvent(event: ServerEvent): void {
    store.dispatch(socketEventReceived(event));
    if (event.type === 'booking:stage') {
      store.dispatch(api.util.invalidateTags(['Bookings', 'Packages']));
    }
    if (event.type === 'chat:message' || event.type === 'chat:read') {
      // Staff receive the events of every thread, so a burst shares one refetch.
      chatRefetchTimeout ??= setTimeout(
        refetchChatCounts,
        CHAT_REFETCH_DELAY_MS,
      );
    }
    if (event.type === 'deal:tick') {
      store.dispatch(
        clockOffsetMeasured(Date.parse(event.serverTime) - Date.now()),
      );
    }
    if (event.type === 'cache:invalidate') {
      store.dispatch(
        api.util.invalidateTags(
          allTags.filter((tag) => event.tags.includes(tag)),
        ),
      );
    }
  }

  function setSocketToken(token: string | null): void {
    if (token === socketToken) return;
    socketToken = token;
    socket?.close();
    socket = undefined;
    if (!token) return;

    socket = openSocketClient(
      `${apiBaseUrl.replace(/^http/, 'ws')}/ws?token=${token}`,
      {
        onEvent: handleEvent,
        onClose: () => store.dispatch(socketClosed()),
        onOpen() {
          store.dispatch(socketOpened());
          resendOutbox(store, sendEvent);
          // Events sent while the socket was closed are not replayed.
          refetchAll();
        },
      },
    );
  }

  function syncSocket(): void {
    const { session, connection } = store.getState();
    setSocketToken(connection.isOnline ? session.token : null);
  }

  function handleNetworkChange(isOnline: boolean): void {
    if (isOnline === store.getState().connection.isOnline) return;
    store.dispatch(networkChanged({ isOnline }));
    if (isOnline) refetchAll();
  }

  return {
    sendEvent,

    start() {
      const unsubscribeStore = store.subscribe(syncSocket);
      const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) =>
        handleNetworkChange(isConnected !== false),
      );
      const appStateSubscription = AppState.addEventListener(
        'change',
        (appState) => {
          if (appState !== 'active') return;
          // The system can drop a background socket without a close event.
          socket?.reconnect();
          refetchAll();
        },
      );
      syncSocket();
      // Restarts the timeouts of the messages that the last launch left unsent.
      resendOutbox(store, sendEvent);

      return () => {
        unsubscribeStore();
        unsubscribeNetwork();
        appStateSubscription.remove();
        clearTimeout(chatRefetchTimeout);
        chatRefetchTimeout = undefined;
        setSocketToken(null);
      };
    },
  };
}
