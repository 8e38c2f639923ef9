import { useCallback, useLayoutEffect, useRef } from 'react';

/** The same function at every render, so that a tap redraws one memoized row and not hundreds. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
