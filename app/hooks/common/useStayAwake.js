import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useIsInFront } from './useIsInFront';

// A browser may refuse: on plain http, or to save the battery.
const ignore = () => {};

export function useStayAwake() {
  const tag = useId();
  // A browser drops the lock each time the page is hidden.
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!isInFront) return undefined;
    const locked = activateKeepAwakeAsync(tag).catch(ignore);
    return () => {
      locked.then(() => deactivateKeepAwake(tag)).catch(ignore);
    };
  }, [isInFront, tag]);
}
