import { useEffect, useState } from 'react';
import { View } from 'react-native';

// Replaces expo-video, whose player is a native object.

const mountedPlayers = new Set();

function createFakePlayer(source) {
  const subscriptions = new Set();
  const player = {
    uri: source?.uri ?? source,
    useCaching: source?.useCaching,
    status: 'readyToPlay',
    playing: false,
    muted: false,
    duration: 8,
    play() {
      player.playing = true;
    },
    pause() {
      player.playing = false;
    },
    replaceAsync: jest.fn(async () => {}),
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit(eventName, payload) {
      for (const subscription of subscriptions)
        if (subscription.eventName === eventName)
          subscription.listener(payload);
    },
  };
  return player;
}

export function useVideoPlayer(source, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = createFakePlayer(source);
    setUpPlayer?.(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    mountedPlayers.add(player);
    return () => void mountedPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView({ player: _player, ...viewProps }) {
  return <View {...viewProps} />;
}

export function listMountedPlayers() {
  return [...mountedPlayers];
}
