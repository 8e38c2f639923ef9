import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

export interface Handles {
  open(name: string, params?: object): void;
  goHome(): void;
  /** Drops what was cached for screens that are now closed. */
  forget(): void;
  isReading(): boolean;
}

/** Lets the tour and the benchmark open any screen the way a tap would. */
export function TestHandles() {
  const navigation = useContext(NavigationContainerRefContext);
  const client = useQueryClient();
  useEffect(() => {
    const toTab = (screen: string) => navigation?.dispatch(StackActions.popTo('Tabs', { screen }));
    const rehal: Handles = {
      open: (name, params) =>
        name.endsWith('Tab') ? toTab(name) : navigation?.dispatch(CommonActions.navigate(name, params)),
      goHome: () => toTab('HomeTab'),
      forget: () => client.removeQueries({ type: 'inactive' }),
      isReading: () => client.isFetching() > 0,
    };
    Object.assign(globalThis, { rehal });
  }, [navigation, client]);
  return null;
}
