import { SyncError, type Core, type SyncProblem } from '@notesort/core';
import { useState } from 'react';

import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';

interface Attempts<Name> {
  /** The attempt that is under way. No other starts meanwhile. */
  running: Name | undefined;
  /** How the last one ended. */
  outcome: { name: Name; problem: SyncProblem | null } | undefined;
  attempt: (
    name: Name,
    request: (core: Core) => Promise<void> | Promise<SyncProblem | null>,
  ) => void;
  forget: () => void;
}

function asProblem(error: unknown): SyncProblem {
  return error instanceof SyncError ? error : { code: 'failed', message: problemMessage(error) };
}

/** For requests that wait on the cloud, and whose failure stays on screen beside their control. */
export function useAttempt<Name extends string>(): Attempts<Name> {
  const core = useCore();
  const [state, setState] = useState<Partial<Pick<Attempts<Name>, 'running' | 'outcome'>>>({});
  const { running, outcome } = state;
  return {
    running,
    outcome,
    attempt(name, request) {
      if (running) return;
      setState({ running: name });
      const end = (problem: SyncProblem | null): void => setState({ outcome: { name, problem } });
      request(core).then(
        (found) => end(found ?? null),
        (error: unknown) => end(asProblem(error)),
      );
    },
    forget: () => setState((now) => ({ running: now.running })),
  };
}
