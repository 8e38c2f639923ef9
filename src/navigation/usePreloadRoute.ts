import { useFocusEffect, useIsFocused, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useNavigator } from './types';

/** Longer than the transition back to the calling screen, which a mount would stutter. */
const PRELOAD_DELAY_MS = 400;

/** Calls `preload` shortly after each focus, to mount the likely next screen hidden. `preload` must be memoized. */
export function usePreloadRoute(preload: () => void) {
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(preload, PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [preload]),
  );
}

/** True while a stack screen is mounted hidden and has not been opened yet. */
export function useIsPreloaded(): boolean {
  const { key } = useRoute();
  const navigation = useNavigator();
  return !useIsFocused() && navigation.getState().preloadedRoutes.some((route) => route.key === key);
}
