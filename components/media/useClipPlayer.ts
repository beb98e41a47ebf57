import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

export type PlaybackState = 'waiting' | 'playing' | 'ended';

interface ClipPlayer {
  player: VideoPlayer;
  playbackState: PlaybackState;
  durationSeconds: number | null;
  playFromStart: (playbackRate: number) => void;
}

function restartPlayer(player: VideoPlayer, playbackRate: number): void {
  player.playbackRate = playbackRate;
  player.replay();
  player.play();
}

/** Plays a short silent clip once. `useVideoPlayer` releases the player on unmount. */
export function useClipPlayer(
  source: number,
  shouldAutoplay: boolean,
  onError: () => void,
): ClipPlayer {
  const isFocused = useIsFocused();
  const [playbackState, setPlaybackState] = useState<PlaybackState>('waiting');
  const [durationSeconds, setDurationSeconds] = useState<number | null>(null);
  const player = useVideoPlayer(source, (createdPlayer) => {
    createdPlayer.muted = true;
    // Without mixing, starting a clip would pause the learner's own audio.
    createdPlayer.audioMixingMode = 'mixWithOthers';
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    if (status === 'readyToPlay') setDurationSeconds(player.duration);
  });
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (isPlaying) setPlaybackState('playing');
    else setPlaybackState((state) => (state === 'playing' ? 'ended' : state));
  });

  useEffect(() => {
    if (shouldAutoplay) player.play();
  }, [player, shouldAutoplay]);

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return {
    player,
    playbackState,
    durationSeconds,
    playFromStart: (playbackRate) => restartPlayer(player, playbackRate),
  };
}
