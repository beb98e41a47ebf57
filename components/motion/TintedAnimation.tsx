import LottieView, { type AnimationObject } from 'lottie-react-native';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsMotionReduced } from './MotionProvider';
import { WaveBands } from '../graphics/WaveBands';
import { getColorChannels, type ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';

const ANIMATIONS: Record<'levelUp' | 'sessionComplete', AnimationObject> = {
  levelUp: require('@/assets/lottie/level-up.json'),
  sessionComplete: require('@/assets/lottie/session-complete.json'),
};
const FULL_SIZE = { width: '100%', height: '100%' } as const;

/** Sets every fill (`ty: 'fl'` in the Lottie format) to `color`. */
function tintAnimation(animation: AnimationObject, color: string): AnimationObject {
  const fillColor = { a: 0, k: [...getColorChannels(color).map((channel) => channel / 255), 1] };
  const layers = animation.layers.map((layer: { shapes: { ty: string }[] }) => ({
    ...layer,
    shapes: layer.shapes.map((shape) => (shape.ty === 'fl' ? { ...shape, c: fillColor } : shape)),
  }));
  return { ...animation, layers };
}

interface TintedAnimationProps {
  name: keyof typeof ANIMATIONS;
  hue: ColorToken;
}

/** Plays once, cropped by its card. With reduce motion on, it shows static bands. */
export function TintedAnimation({ name, hue }: TintedAnimationProps): ReactNode {
  const color = useColors()[hue];
  const source = useMemo(() => tintAnimation(ANIMATIONS[name], color), [color, name]);
  if (useIsMotionReduced()) {
    return <WaveBands hue={hue} shape="ribbon" className="absolute inset-x-0 bottom-3 h-16" />;
  }
  return (
    <View testID="lottie-animation" className="absolute h-36 w-[720px]">
      <LottieView source={source} autoPlay loop={false} style={FULL_SIZE} webStyle={FULL_SIZE} />
    </View>
  );
}
