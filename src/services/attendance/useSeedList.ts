import type { ListItem, ListShape, ListValues } from '@rehal/domain';
import { useQueryClient } from '@tanstack/react-query';

/** Returns a function that sets the initial data of an uncached `useList` query. The data is stale, so it is refetched. */
export function useSeedList() {
  const client = useQueryClient();
  return <Shape extends ListShape>(shape: Shape, values: ListValues<Shape>, items: ListItem<Shape>[]) => {
    const queryKey = [shape.collection, shape, values];
    if (client.getQueryData(queryKey) === undefined) client.setQueryData(queryKey, items, { updatedAt: 0 });
  };
}
