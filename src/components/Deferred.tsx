import { useDeferredValue, type ReactNode } from 'react';

/** Renders `children` after the first frame. For content that is below the fold, or that waits for a request anyway. */
export function Deferred({ children }: { children: ReactNode }) {
  const isFirstFrameDone = useDeferredValue(true, false);
  return isFirstFrameDone ? children : null;
}
