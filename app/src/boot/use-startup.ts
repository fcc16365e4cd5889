import type { Core } from '@notesort/core';
import { useEffect, useState } from 'react';

import { startCore } from './start-core';

type Startup =
  | { state: 'opening' }
  | { state: 'open'; core: Core }
  | { state: 'failed'; error: unknown; retry: () => void };

export function useStartup(): Startup {
  const [startup, setStartup] = useState<Startup>({ state: 'opening' });
  const waiting = startup.state === 'opening';
  useEffect(() => {
    if (!waiting) return;
    const fail = (error: unknown): void =>
      setStartup({ state: 'failed', error, retry: () => setStartup({ state: 'opening' }) });
    startCore(fail).then((core) => setStartup({ state: 'open', core }), fail);
  }, [waiting]);
  return startup;
}
