import type { Core } from '@notesort/core';
import { useEffect, useState } from 'react';

import { startCore } from './start-core';

export type Startup =
  | { state: 'opening' }
  | { state: 'open'; core: Core }
  | { state: 'failed'; error: unknown; retry: () => void };

export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>({ state: 'opening' });
  const waiting = startup.state === 'opening';
  useEffect(() => {
    if (!waiting) return;
    startCore().then(
      (core) => setStartup({ state: 'open', core }),
      (error: unknown) => {
        setStartup({ state: 'failed', error, retry: () => setStartup({ state: 'opening' }) });
      },
    );
  }, [waiting]);
  return startup;
}
