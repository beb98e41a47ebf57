import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from './useAnimatedNumber';

const TRANSITIONS = {
  fade: { duration: 200, offsetY: 0, scaleOffset: 0 },
  slowFade: { duration: 300, offsetY: 0, scaleOffset: 0 },
  delayedFade: { duration: 300, delay: 600, offsetY: 0, scaleOffset: 0 },
  slideUp: { duration: 260, offsetY: 64, scaleOffset: 0 },
  scaleUp: { duration: 200, offsetY: 0, scaleOffset: 0.04 },
};

interface EnterTransitionProps extends Pick<ViewProps, 'style' | 'children'> {
  type: keyof typeof TRANSITIONS;
}

/** Plays once, on mount. Change its `key` to play it again. */
export function EnterTransition({ type, style, ...viewProps }: EnterTransitionProps): ReactNode {
  const { offsetY, scaleOffset, ...timing } = TRANSITIONS[type];
  const remainingFraction = useAnimatedNumber(0, { ...timing, initialValue: 1 });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - remainingFraction.get(),
    transform: [
      { translateY: offsetY * remainingFraction.get() },
      { scale: 1 - scaleOffset * remainingFraction.get() },
    ],
  }));
  // Without offscreen compositing, Android fades overlapping children separately.
  return (
    <Animated.View needsOffscreenAlphaCompositing style={[style, animatedStyle]} {...viewProps} />
  );
}
