import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import {
  clearPersistedCaches,
  createPersistOptions,
  createQueryClient,
} from './queryCache.service';

/** The offline cache of one user. Restored data is shown at once and then refetched. */
export function UserCacheProvider({ email, children }: PropsWithChildren<{ email: string }>) {
  const [queryClient] = useState(createQueryClient);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={createPersistOptions(email)}
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}

/** Deletes the previous user's caches. It mounts after their provider has stopped writing. */
export function SignedOutCacheProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    clearPersistedCaches();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
