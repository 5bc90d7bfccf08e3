import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, QueryClient, type Query } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistedClient,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';
import { version } from '../../package.json';
import { hasErrorCode } from './apiError';
import { QUERY_CACHE_KEY } from './storageKeys';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query out of the offline cache. */
    queryMeta: { persist?: boolean };
  }
}

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 300;
// The cache is one SQLite row, and Android cannot read a row above 2 MB. A Cyrillic letter takes
// two bytes.
const MAX_PERSISTED_CHARACTERS = 1_000_000;
// A restored list refetches all of its pages, one after another.
const MAX_PERSISTED_PAGE_COUNT = 10;
const MAX_PERSISTED_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the offline cache; shouldPersistQuery bounds its age.
        gcTime: Infinity,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'network_error'),
        retryDelay: RETRY_DELAY_MS,
      },
      // The default network mode would queue an offline mutation and send it on reconnect.
      mutations: { networkMode: 'always' },
    },
  });
}

function shouldPersistQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_PERSISTED_AGE_MS;
  return state.data !== undefined && isRecent && meta?.persist !== false;
}

/** A query whose last refetch failed still has data, and is restored without the error. */
function clearError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  if (!isInfiniteData(data)) {
    return query;
  }
  const pages = data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT);
  const pageParams = data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

/** Keeps the most recently updated queries that fit in `MAX_PERSISTED_CHARACTERS`. */
function limitSize(queries: PersistedQuery[]): PersistedQuery[] {
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(query => {
      const characterCount = JSON.stringify(query).length;
      const fits = characterCount <= remainingCharacters;
      remainingCharacters -= fits ? characterCount : 0;
      return fits;
    });
}

function serializeCache(persisted: PersistedClient): string {
  const queries = limitSize(persisted.clientState.queries.map(clearError).map(limitPages));
  return JSON.stringify({ ...persisted, clientState: { ...persisted.clientState, queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: QUERY_CACHE_KEY,
  serialize: serializeCache,
  retry: removeOldestQuery,
});

/** A cache that another user or another app version wrote is discarded instead of restored. */
export function createPersistOptions(
  email: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    buster: `${version}:${email}`,
    maxAge: MAX_PERSISTED_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

export async function clearPersistedQueries(): Promise<void> {
  await persister.removeClient();
}

export async function clearPersistedCaches(): Promise<void> {
  await Promise.all([clearPersistedQueries(), Image.clearDiskCache(), Image.clearMemoryCache()]);
}
