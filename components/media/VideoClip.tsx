import { VideoView } from 'expo-video';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DecorativeImage } from './FillImage';
import { useClipPlayer } from './useClipPlayer';
import { Control } from '../controls/Control';
import { Icon } from '../graphics/Icon';
import { useIsMotionReduced } from '../motion/MotionProvider';
import { Text } from '../text/Text';
import { ThemeScope } from '../theme/ThemeScope';

const PILL_CLASS = 'absolute flex-row items-center justify-center gap-2 rounded-full bg-background';

interface VideoClipProps {
  source: number;
  posterPath: string;
  description: string;
  autoplay: boolean;
  onError: () => void;
}

export function VideoClip({
  source,
  posterPath,
  description,
  autoplay,
  onError,
}: VideoClipProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const { player, playbackState, durationSeconds, playFromStart } = useClipPlayer(
    source,
    autoplay && !isMotionReduced,
    onError,
  );
  const isWaiting = playbackState === 'waiting';
  const playLabel = isWaiting ? 'Play' : 'Replay';
  // The controls stay mounted during playback, so that screen-reader focus is not lost.
  const controlStyle = playbackState === 'playing' && { opacity: 0.02 };

  return (
    <ThemeScope scheme="dark" className="aspect-[4/3] w-full bg-surface">
      <View
        accessible
        role="img"
        aria-label={`Silent video. ${description}`}
        className="absolute inset-0"
      >
        <VideoView
          player={player}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          contentFit="cover"
          surfaceType="textureView"
          style={{ width: '100%', height: '100%' }}
        />
        {isWaiting && <DecorativeImage mediaPath={posterPath} />}
      </View>
      <View aria-hidden className={`${PILL_CLASS} right-3 top-3 min-h-7 px-2.5`}>
        <Icon icon={VolumeX} size={16} />
        {durationSeconds !== null && <Text variant="counter">{Math.round(durationSeconds)} s</Text>}
      </View>
      <Control
        accessibilityLabel={playLabel}
        onPress={() => playFromStart(1)}
        className={`${PILL_CLASS} bottom-3 left-3 p-1.5 pr-4`}
        style={controlStyle}
      >
        <View className="h-9 w-9 items-center justify-center rounded-full bg-inverseSurface">
          <Icon
            icon={isWaiting ? Play : RotateCcw}
            size={16}
            color="onInverseSurface"
            isBold
            isFilled={isWaiting}
          />
        </View>
        <Text variant="counter">{playLabel}</Text>
      </Control>
      <Control
        accessibilityLabel="Half speed"
        onPress={() => playFromStart(0.5)}
        className={`${PILL_CLASS} bottom-3 right-3 px-4`}
        style={controlStyle}
      >
        <Text variant="counter">½ speed</Text>
      </Control>
    </ThemeScope>
  );
}
