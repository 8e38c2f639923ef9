import { useDeferredValue, type ReactNode } from 'react';

/** Renders `children` after the first frame. For content that is below the fold, or that waits for a request anyway. */
export function Deferred({ children }: { children: ReactNode }) {
  const isFirstFrameDone = useDeferredValue(true, false);
  return isFirstFrameDone ? children : null;
}

/** Renders the first `initialCount` children at once and the rest deferred. For a short list that runs off the screen. */
export function DeferredList({ initialCount, children }: { initialCount: number; children: ReactNode[] }) {
  return (
    <>
      {children.slice(0, initialCount)}
      {children.length > initialCount && <Deferred>{children.slice(initialCount)}</Deferred>}
    </>
  );
}
