import { useEvent, useEventListener } from 'expo';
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
  const player = useVideoPlayer(source, (createdPlayer) => {
    createdPlayer.muted = true;
    // Without mixing, starting a clip would pause the learner's own audio.
    createdPlayer.audioMixingMode = 'mixWithOthers';
  });

  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (isPlaying) setPlaybackState('playing');
    else setPlaybackState((state) => (state === 'playing' ? 'ended' : state));
  });

  useEffect(() => {
    if (status === 'error') onError();
  }, [onError, status]);

  useEffect(() => {
    if (shouldAutoplay) player.play();
  }, [player, shouldAutoplay]);

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return {
    player,
    playbackState,
    durationSeconds: status === 'readyToPlay' ? player.duration : null,
    playFromStart: (playbackRate) => restartPlayer(player, playbackRate),
  };
}
