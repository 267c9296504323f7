import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useIsInFront } from './useIsInFront';

export function useStayAwake() {
  const tag = useId();
  // A browser drops the lock each time the page is hidden.
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!isInFront) return undefined;
    const leaving = new AbortController();
    let locked;
    // A browser may refuse: on plain http, to save the battery, or, as Safari
    // does, until the page is touched.
    function lock() {
      locked = activateKeepAwakeAsync(tag).catch(() =>
        globalThis.document?.addEventListener('pointerup', lock, {
          once: true,
          capture: true,
          signal: leaving.signal,
        }),
      );
    }
    lock();
    return () => {
      leaving.abort();
      // It fails when there was no lock to give back.
      locked.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  }, [isInFront, tag]);
}
