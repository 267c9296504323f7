import { useEffect, useReducer } from 'react';

const TICK_MS = 10_000;

/** Renders again now and then, so that "3 min ago" stays true. */
export function useTick() {
  const [, tick] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
}
