import { CommonActions, NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';

export interface Handles {
  openScreen(name: string, params?: object): void;
  listQueryHashes(): string[];
  /** Removes the cached queries that no mounted screen observes, except those in `keptHashes`. */
  removeInactiveQueries(keptHashes: string[]): void;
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
      listQueryHashes: () =>
        client
          .getQueryCache()
          .getAll()
          .map(({ queryHash }) => queryHash),
      removeInactiveQueries: (keptHashes) =>
        client.removeQueries({ type: 'inactive', predicate: ({ queryHash }) => !keptHashes.includes(queryHash) }),
      isFetching: () => client.isFetching() > 0,
    };
    Object.assign(globalThis, { rehal });
  }, [navigation, client]);
  return null;
}
