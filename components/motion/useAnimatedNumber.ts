import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsMotionReduced } from './MotionProvider';

interface AnimationOptions {
  duration: number;
  delay?: number;
  initialValue?: number;
}

/** Eases from `initialValue` to each `targetValue`. With reduce motion on, changes are instant. */
export function useAnimatedNumber(
  targetValue: number,
  { duration, delay = 0, initialValue = targetValue }: AnimationOptions,
): SharedValue<number> {
  const isMotionReduced = useIsMotionReduced();
  const value = useSharedValue(isMotionReduced ? targetValue : initialValue);

  useEffect(() => {
    const config = { duration, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
    value.set(
      isMotionReduced
        ? targetValue
        : withDelay(delay, withTiming(targetValue, config), ReduceMotion.Never),
    );
  }, [delay, duration, isMotionReduced, targetValue, value]);

  return value;
}
