import {
  getServiceInfo,
  type Page,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@kvadrat/core/api';
import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryFunction,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { call } from './client';
import { queryClient } from './QueryProvider';

export function queryOf<R extends Route>(
  route: R,
  input: RouteInput<R>,
): { queryKey: QueryKey; queryFn: QueryFunction<RouteOutput<R>> } {
  return {
    queryKey: [route.method, route.path, input],
    queryFn: ({ signal }) => call(route, input, { signal }),
  };
}

interface ReadOptions {
  enabled?: boolean;
  /** For replies that follow typing or panning: the last one stays while the next loads, and none is saved. */
  isPassing?: boolean;
  refetchInterval?: number | false;
}

/** Reads a route, showing what was cached while it refreshes. */
export function useRoute<R extends Route>(
  route: R,
  input: RouteInput<R>,
  { isPassing, ...options }: ReadOptions = {},
): UseQueryResult<RouteOutput<R>> {
  return useQuery({
    ...queryOf(route, input),
    ...options,
    ...(isPassing && { placeholderData: keepPreviousData, gcTime: 60_000, meta: { isPassing } }),
  });
}

export function usePagedRoute<R extends Route>(
  route: R,
  input: RouteInput<R> & { query: object },
  { enabled }: Pick<ReadOptions, 'enabled'> = {},
): UseInfiniteQueryResult<InfiniteData<RouteOutput<R>>> {
  return useInfiniteQuery({
    queryKey: [...queryOf(route, input).queryKey, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      call(route, { ...input, query: { ...input.query, cursor } }, { signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page as Page<unknown>).next_cursor ?? undefined,
    enabled,
  });
}

/** Call after a write, with the routes whose replies it changed. */
export async function refresh(...routes: Route[]): Promise<void> {
  await Promise.all(
    routes.map(({ method, path }) => queryClient.invalidateQueries({ queryKey: [method, path] })),
  );
}

export function useOnline(): boolean {
  return useSyncExternalStore(
    (notify) => onlineManager.subscribe(notify),
    () => onlineManager.isOnline(),
  );
}

export function useServiceInfo(): RouteOutput<typeof getServiceInfo> | undefined {
  return useQuery({ ...queryOf(getServiceInfo, {}), staleTime: 60_000 }).data;
}
