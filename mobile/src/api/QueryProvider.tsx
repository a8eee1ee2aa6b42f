import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { ReactElement, ReactNode } from 'react';
import { AppState } from 'react-native';

import { watchConnection } from '@/device/connection';
import { accountStorage } from '@/storage';

import { RequestFailure } from './failure';

const KEPT_MS = 3 * 24 * 60 * 60 * 1000;

onlineManager.setEventListener(watchConnection);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_MS,
      retry: (failures, error) =>
        failures < 1 && error instanceof RequestFailure && error.code === 'unreachable',
    },
    // A write fails at once when offline, instead of waiting unseen for the network.
    mutations: { networkMode: 'always' },
  },
});

const persister = createAsyncStoragePersister({
  retry: removeOldestQuery,
  storage: {
    getItem: (key) => accountStorage.getString(key),
    setItem: (key, value) => accountStorage.set(key, value),
    removeItem: (key) => void accountStorage.remove(key),
  },
});

/** Drops all that was fetched; screens that are open fetch theirs again. */
export async function forgetCachedData(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  await queryClient.resetQueries();
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: KEPT_MS,
        buster: Constants.expoConfig?.version,
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isPassing,
        },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
