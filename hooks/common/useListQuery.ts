import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey } from '@tanstack/react-query';

/** What `QueryList` shows. */
export interface ListQuery<Item> {
  /** Undefined until the first response. */
  items: Item[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** Present while the server has older items. */
  nextPage?: { isLoading: boolean; loadItems: () => void };
}

/** A list without paging. It is fetched again whenever its screen regains the focus. */
export function useListQuery<Item>(queryKey: QueryKey, fetchItems: () => Promise<Item[]>): ListQuery<Item> {
  const { data, error, refetch } = useQuery({ queryKey, queryFn: fetchItems, subscribed: useIsFocused() });
  return { items: data, error, refetch };
}
