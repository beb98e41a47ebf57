import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ReduceMotionContext = createContext(false);

/** Tracks the system setting, because Reanimated's `useReducedMotion` is fixed at launch. */
export function MotionProvider({ children }: { children: ReactNode }): ReactNode {
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return use(ReduceMotionContext);
}
