import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);
const getIsOffline = () => !onlineManager.isOnline();

export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, getIsOffline);
}
