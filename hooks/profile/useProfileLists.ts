import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import type { Author, Post, ProfileCounts } from '@/api/generated';
import { useRuntime } from '@/context/RuntimeContext';
import { useListQuery, type ListQuery } from '@/hooks/common/useListQuery';

/** Undefined while loading and after a failure; the rows work without their counts. */
export function useProfileCounts(): ProfileCounts | undefined {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['me', 'counts'],
    queryFn: async () => (await api.getMyCounts()).data,
    subscribed: useIsFocused(),
  }).data;
}

export function usePostList(operation: 'listMyPosts' | 'listHiddenPosts'): ListQuery<Post> {
  const { api } = useRuntime();
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['me', operation],
    queryFn: async ({ pageParam }) => (await api[operation]({ query: { before: pageParam } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ posts, hasMore }) => (hasMore ? posts.at(-1)?.createdAt : undefined),
    subscribed: useIsFocused(),
  });
  const nextPage = { isLoading: isFetchingNextPage, loadItems: () => void fetchNextPage({ cancelRefetch: false }) };
  return {
    items: data?.pages.flatMap(({ posts }) => posts),
    error,
    refetch,
    nextPage: hasNextPage ? nextPage : undefined,
  };
}

export function useBlockedUsers(): ListQuery<Author> {
  const { api } = useRuntime();
  return useListQuery(['me', 'blocks'], async () => (await api.listBlockedUsers()).data.users);
}
