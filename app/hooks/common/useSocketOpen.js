import { useSyncExternalStore } from 'react';
import { isSocketOpen, onSocketTypes } from '../../services/api/socket';

const subscribe = onChange =>
  onSocketTypes({ open: onChange, close: onChange });

export const useSocketOpen = () =>
  useSyncExternalStore(subscribe, isSocketOpen);
