import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  QueryClient,
  type DehydratedState,
  partialMatchKey,
  type InfiniteData,
  type QueryKey,
} from "@tanstack/react-query";
import {
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";
import { version } from "../../../package.json";
import { failedWith, isRetryable } from "./api/apiError";
import { backOffMs } from "./api/backOff";
import { onSessionEnd } from "./session";

const KEPT_MS = 14 * 24 * 60 * 60 * 1000;
// Android reads at most 2 MB from one storage entry.
const KEPT_CHARACTERS = 900_000;
const KEPT_PAGES = 2;
// Raise it when a stored reply changes shape. The cache is then fetched again; unsent messages are stored apart.
const CACHE_FORMAT = 2;

// A busy server says when to come back. Any other passing failure gets one more try.
function isWorthRetrying(failures: number, error: Error): boolean {
  return isRetryable(error) && failures < (failedWith(error, "unavailable") && error.retryAfterMs > 0 ? 3 : 1);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 15_000, retry: isWorthRetrying, retryDelay: backOffMs },
    // Offline, a write fails at once and says so. It is never replayed later behind the member's back.
    mutations: { networkMode: "always" },
    hydrate: { queries: { gcTime: KEPT_MS } },
  },
});

/** Spread into a query's options to keep its data for a start with no network. Of a paged one, the first pages are kept. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: KEPT_MS } as const;

const shorteners: [QueryKey, (data: never) => unknown][] = [];

/** Bounds what is stored of the queries under a key, since one that does not fit is not stored at all. */
export function shortenWhenStored<Data>(queryKey: QueryKey, shorten: (data: Data) => Data): void {
  shorteners.push([queryKey, shorten]);
}

function shortened(queryKey: QueryKey, data: unknown): unknown {
  const shorten = shorteners.find(([prefix]) => partialMatchKey(queryKey, prefix))?.[1];
  if (shorten) return shorten(data as never);
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) }
    : data;
}

function serialize({ clientState, ...rest }: PersistedClient): string {
  const queries: DehydratedState["queries"] = [];
  let room = KEPT_CHARACTERS;
  for (const query of [...clientState.queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    // Marked stale, so that what is shown from storage is always fetched again.
    const state = {
      ...query.state,
      data: shortened(query.queryKey, query.state.data),
      status: "success" as const,
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    };
    const length = JSON.stringify(state).length;
    if (length > room) continue;
    room -= length;
    queries.push({ ...query, state });
  }
  return JSON.stringify({ ...rest, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: "cache", serialize });

export const persistOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister,
  maxAge: KEPT_MS,
  buster: `${version}/${CACHE_FORMAT}`,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.keptOffline === true && state.data !== undefined,
  },
};

onSessionEnd(() => {
  queryClient.clear();
  // Writes are throttled. This replaces one that is still waiting, which would put the data back.
  void persistQueryClientSave({ queryClient, ...persistOptions });
  return persister.removeClient();
});
