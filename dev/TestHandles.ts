import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

export interface Handles {
  openScreen(name: string, params?: object): void;
  /** Removes the cached queries that no mounted screen observes. */
  removeInactiveQueries(): void;
  isFetching(): boolean;
}

/** Exposes `globalThis.rehal`, through which the browser tests and the benchmark navigate. */
export function TestHandles() {
  const navigation = useContext(NavigationContainerRefContext);
  const client = useQueryClient();
  useEffect(() => {
    const rehal: Handles = {
      openScreen: (name, params) =>
        navigation?.dispatch(
          name.endsWith('Tab') ? StackActions.popTo('Tabs', { screen: name }) : CommonActions.navigate(name, params),
        ),
      removeInactiveQueries: () => client.removeQueries({ type: 'inactive' }),
      isFetching: () => client.isFetching() > 0,
    };
    Object.assign(globalThis, { rehal });
  }, [navigation, client]);
  return null;
}
