import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Resource } from '@/lib/database/database';

/** Queries read SQLite, so they need no network and stay fresh until a transaction changes their resource. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always' },
    },
  });
}

async function refetchResource(queryClient: QueryClient, resource: Resource): Promise<void> {
  // Invalidation alone would keep a first fetch that is still running, and with it a result from before the change.
  await queryClient.cancelQueries({ queryKey: [resource] });
  await queryClient.invalidateQueries({ queryKey: [resource] });
}

/** Refetches queries when their resource changes. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { userDatabase, libraryDatabase, searchDatabase } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscriptions = [userDatabase, libraryDatabase, searchDatabase].map((database) =>
      database.subscribe((resource) => void refetchResource(queryClient, resource)),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [queryClient, userDatabase, libraryDatabase, searchDatabase]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
