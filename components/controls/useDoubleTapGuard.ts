import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MILLISECONDS = 400;

/**
 * Returns a runner that drops an action requested just after the previous one. Share it between
 * buttons that replace each other in one position, so a double tap cannot press both.
 */
export function useDoubleTapGuard(): (action: () => void) => void {
  const lastRunTimeRef = useRef(-Infinity);
  return (action) => {
    const time = performance.now();
    if (time - lastRunTimeRef.current < DOUBLE_TAP_INTERVAL_MILLISECONDS) return;
    lastRunTimeRef.current = time;
    action();
  };
}
