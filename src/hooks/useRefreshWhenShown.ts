import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

type Refresher = (onlyIfStale: boolean) => unknown;

const refreshers = new Set<Refresher>();

/** Reads again what is in front. Screens lower in the stack wait until they are shown. */
export const refreshShown = ({ onlyIfStale = false } = {}) =>
  Promise.all([...refreshers].map((refresh) => refresh(onlyIfStale)));

export function useRefreshWhenShown(refresher: Refresher) {
  const screen = useContext(NavigationContext);
  const refresh = useEffectEvent(refresher);
  useEffect(() => {
    const ifShown: Refresher = (onlyIfStale) => (screen?.isFocused() ?? true) && refresh(onlyIfStale);
    refreshers.add(ifShown);
    const stopListening = screen?.addListener('focus', () => refresh(true));
    return () => {
      refreshers.delete(ifShown);
      stopListening?.();
    };
  }, [screen]);
}
