import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

/** Mounts a preloaded screen in an interruptible render, so that it does not delay taps on the visible one. */
export function DeferredWhilePreloaded({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const isMounted = useDeferredValue(true, isFocused);
  return isMounted || isFocused ? children : null;
}
