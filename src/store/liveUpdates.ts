import NetInfo from '@react-native-community/netinfo';
import { delay, throttle } from 'es-toolkit';
import { AppState } from 'react-native';
import {
  addTagTypes as allTags,
  api,
  type ClientEvent,
  type ResourceTag,
  type ServerEvent,
} from '../services/api/generatedApi';
import { socketEventReceived } from '../services/realtime/socketActions';
import {
  openSocketClient,
  type SocketClient,
} from '../services/realtime/socketClient';
import { applySeatChange } from './applySeatChange';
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
const INVALIDATION_INTERVAL_MS = 2_000;
const MAX_SETTLE_WAIT_MS = 3_000;

// By default, NetInfo polls a Google address to test for internet access.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the store current with the socket, the network and the app state. */
export function createLiveUpdates(
  store: AppStore,
  apiBaseUrl: string,
): LiveUpdates {
  let socket: SocketClient | undefined;
  let socketUrl: string | undefined;
  const staleTags = new Set<ResourceTag>();
  let chatRefetchTimeout: ReturnType<typeof setTimeout> | undefined;

  function sendEvent(event: ClientEvent): boolean {
    return socket?.send(event) ?? false;
  }

  function refetchAll(): void {
    store.dispatch(api.util.invalidateTags([...allTags]));
  }

  /** RTK Query repeats a running query by itself as it settles, which is outside the batch. */
  async function refetchAllInOneBatch(): Promise<void> {
    const runningQueries = store.dispatch(api.util.getRunningQueriesThunk());
    await Promise.race([
      Promise.all(runningQueries),
      delay(MAX_SETTLE_WAIT_MS),
    ]);
    refetchAll();
  }

  // Staff receive the events of every booking, so a rush shares its refetches.
  const refetchStaleTags = throttle(() => {
    const tags = allTags.filter((tag) => staleTags.has(tag));
    staleTags.clear();
    store.dispatch(api.util.invalidateTags(tags));
  }, INVALIDATION_INTERVAL_MS);

  function invalidateTags(tags: ResourceTag[]): void {
    for (const tag of tags) staleTags.add(tag);
    refetchStaleTags();
  }

  function refetchChatCounts(): void {
    chatRefetchTimeout = undefined;
    store.dispatch(api.util.invalidateTags(['Chat']));
  }

  function handleEvent(event: ServerEvent): void {
    store.dispatch(socketEventReceived(event));
    if (event.type === 'booking:stage') invalidateTags(['Bookings']);
    if (event.type === 'cache:invalidate') invalidateTags(event.tags);
    if (event.type === 'seats:changed') {
      for (const seats of event.packages) applySeatChange(store, seats);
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
  }

  function handleSocketOpen(): void {
    if (store.getState().session.token) {
      store.dispatch(socketOpened());
      resendOutbox(store, sendEvent);
    }
    // Events sent while the socket was closed are not replayed.
    void refetchAllInOneBatch();
  }

  function setSocketUrl(url: string | undefined): void {
    if (url === socketUrl) return;
    socketUrl = url;
    socket?.close();
    socket = undefined;
    if (!url) return;

    socket = openSocketClient(url, {
      onEvent: handleEvent,
      onOpen: handleSocketOpen,
      onClose: () => store.dispatch(socketClosed()),
    });
  }

  /** Without a token, the socket receives only public events. */
  function syncSocket(): void {
    const { session, connection } = store.getState();
    const query = session.token ? `?token=${session.token}` : '';
    const url = `${apiBaseUrl.replace(/^http/, 'ws')}/ws${query}`;
    setSocketUrl(connection.isOnline ? url : undefined);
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
        refetchStaleTags.cancel();
        setSocketUrl(undefined);
      };
    },
  };
}
