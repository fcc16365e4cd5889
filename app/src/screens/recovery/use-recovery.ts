import type { AutomaticBackup, Progress, RecoveryReport } from '@notesort/core';
import { useEffect, useState } from 'react';

import { problemMessage } from '../../data/problem-message';
import { recovery, saveDamagedFiles } from './recovery';

interface RecoveryState {
  /** Undefined until it is known. */
  backup?: AutomaticBackup | null;
  progress?: Progress;
  report?: RecoveryReport | null;
  problem?: string;
}

export function useRecovery(): RecoveryState & { recover: () => void; saveFiles: () => void } {
  const [backup, setBackup] = useState<RecoveryState['backup']>();
  const [state, setState] = useState<RecoveryState>({});
  const fail = (failure: unknown): void => setState({ problem: problemMessage(failure) });
  useEffect(() => void recovery.offer().then(setBackup, fail), []);

  function recover(): void {
    const onProgress = (progress: Progress): void => setState({ progress });
    onProgress({ step: 'checking', percent: 0 });
    recovery.recover({ onProgress }).then((report) => setState({ report }), fail);
  }

  function saveFiles(): void {
    setState({});
    saveDamagedFiles('all').catch(fail);
  }

  return { ...state, backup, recover, saveFiles };
}
