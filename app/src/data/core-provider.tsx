import type { Core } from '@notesort/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

const CoreContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = use(CoreContext);
  if (!core) throw new Error('useCore needs a CoreProvider above it');
  return core;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // The database is on the device: it needs no network, and says when it has changed.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

async function readAgain(client: QueryClient): Promise<void> {
  // A read that is under way may predate the commit, and invalidating would only join it.
  await client.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
  await client.invalidateQueries();
}

/** Gives the screens the core, and keeps every live query current. */
export function CoreProvider({ core, children }: { core: Core; children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  useEffect(() => core.watch(() => readAgain(client)), [core, client]);
  useEffect(() => () => client.clear(), [client]);
  return (
    <CoreContext value={core}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </CoreContext>
  );
}
