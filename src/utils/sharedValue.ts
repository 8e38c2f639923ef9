import { useSyncExternalStore } from 'react';

/** A value that plain code sets and components watch. */
export function sharedValue<T>(initial: T) {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next: T) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useShared = <T>({ subscribe, get }: ReturnType<typeof sharedValue<T>>): T =>
  useSyncExternalStore(subscribe, get);
