import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { refreshCopy } from "@/sync/copy";
import { useSession } from "@/sync/session";
import { api } from "./client";
import { queryClient } from "./queryClient";

type Query = Record<string, string | number | boolean | null | undefined>;

/** Leaves out whatever is empty. */
export function withQuery(path: string, query: Query): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null || value === "" ? [] : [[name, String(value)]],
  );
  if (pairs.length === 0) return path;
  return `${path}${path.includes("?") ? "&" : "?"}${new URLSearchParams(pairs)}`;
}

export interface Fetched<T> {
  /** `undefined` until the first answer. */
  data: T | undefined;
  problem: string | undefined;
  retry: () => void;
}

interface FetchOptions {
  refreshMs?: number;
  /** Shows the last answer while that for a new address is on its way, as for a search. */
  keepLast?: boolean;
}

/** What one person was sent is never shown to the next. */
function useQueryBasics(
  shape: string,
  path: string | null,
  options: FetchOptions,
): { queryKey: unknown[]; enabled: boolean; refetchInterval: number | undefined } {
  const { user, access } = useSession();
  return {
    queryKey: [shape, path, user?.id, access],
    enabled: path !== null,
    refetchInterval: options.refreshMs,
  };
}

/** One GET. A `null` path fetches nothing. */
export function useResource<T>(path: string | null, options: FetchOptions = {}): Fetched<T> {
  const { data, error, refetch } = useQuery(
    {
      ...useQueryBasics("one", path, options),
      queryFn: () => api.get<T>(path ?? ""),
      placeholderData: options.keepLast ? keepPreviousData : undefined,
    },
    queryClient,
  );
  return { data, problem: error?.message, retry: () => void refetch() };
}

export interface Paged<T> extends Fetched<T[]> {
  /** Present while there is another page. */
  loadMore: (() => void) | undefined;
}

/** A list that answers `{ items, next }`, a page at a time, or to its end with `all`. */
export function usePagedList<T>(
  path: string | null,
  options: FetchOptions & { all?: boolean } = {},
): Paged<T> {
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery(
    {
      ...useQueryBasics("list", path, options),
      queryFn: ({ pageParam }) =>
        api.get<{ items: T[]; next?: string }>(withQuery(path ?? "", { cursor: pageParam })),
      initialPageParam: "",
      getNextPageParam: (page) => page.next,
      placeholderData: options.keepLast ? keepPreviousData : undefined,
    },
    queryClient,
  );
  const ready = hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (options.all && ready) void fetchNextPage();
  }, [options.all, ready, data, fetchNextPage]);
  return {
    data: data?.pages.flatMap((page) => page.items),
    problem: error?.message,
    retry: () => void refetch(),
    loadMore: hasNextPage ? () => void (isFetching || fetchNextPage()) : undefined,
  };
}

/** Waits for a write, and then until every list in view, and the device's copy, shows it. */
export async function written<T>(request: Promise<T>): Promise<T> {
  const reply = await request;
  await Promise.all([queryClient.invalidateQueries(), refreshCopy()]);
  return reply;
}

/** Compared by value, since forms rebuild their lists. */
export const changedFields = <T extends object>(before: T, after: Partial<T>): Partial<T> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => {
      const was = before[name as keyof T];
      return Number.isNaN(value) || JSON.stringify(value) !== JSON.stringify(was);
    }),
  ) as Partial<T>;

export interface SaveContext<Values> {
  initial: Values;
  /** The same on every try, so that a lost reply cannot create a record twice. */
  newId: string;
}

/** A form's `onSave` for a REST resource: creates the record, or patches what was changed. */
export function saveTo<Values extends object>(
  path: string,
  record: { id: string } | null,
  toBody: (values: Values) => object = (values) => values,
): (values: Values, context: SaveContext<Values>) => Promise<unknown> {
  return async (values, { initial, newId }) => {
    if (!record) return written(api.post(path, { id: newId, ...toBody(values) }));
    const changes = changedFields(toBody(initial), toBody(values));
    if (Object.keys(changes).length === 0) return record;
    return written(api.patch(`${path}/${record.id}`, changes));
  };
}
