import { useEffect, useState, useSyncExternalStore } from 'react';
import { signal } from '../../services/device/signals';
import { createVisitStore } from '../../utils/visit/store';

/** The state of the ticket on the screen, and the store that changes it. */
export function useVisit({ door, mode, isBlocked }) {
  const [visits] = useState(() => createVisitStore({ door, signal, mode }));
  useEffect(() => visits.setMode(mode), [visits, mode]);
  useEffect(() => visits.setBlocked(isBlocked), [visits, isBlocked]);
  return [useSyncExternalStore(visits.subscribe, visits.getState), visits];
}
