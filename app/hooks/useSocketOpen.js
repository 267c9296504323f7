import { useSyncExternalStore } from 'react';
import { isSocketOpen, onSocket } from '../services/socket';

function subscribe(onChange) {
  const stops = ['open', 'close'].map(type => onSocket(type, onChange));
  return () => stops.forEach(stop => stop());
}

export const useSocketOpen = () =>
  useSyncExternalStore(subscribe, isSocketOpen);
