import { EventEmitter } from 'node:events';

import { useEffect, useState } from 'react';

export { View as VideoView } from 'react-native';

function createFakePlayer() {
  const events = new EventEmitter();
  return {
    events,
    muted: false,
    playbackRate: 1,
    play: jest.fn(() => events.emit('playingChange', { isPlaying: true })),
    pause: jest.fn(() => events.emit('playingChange', { isPlaying: false })),
    replay: jest.fn(),
    addListener(name: string, listener: (event: unknown) => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
}

/** The players whose components are mounted. */
export const activePlayers = new Set<ReturnType<typeof createFakePlayer>>();

export function useVideoPlayer(_source: unknown, configurePlayer: (player: object) => void) {
  const [player] = useState(() => {
    const createdPlayer = createFakePlayer();
    configurePlayer(createdPlayer);
    return createdPlayer;
  });
  useEffect(() => {
    activePlayers.add(player);
    return () => void activePlayers.delete(player);
  }, [player]);
  return player;
}
