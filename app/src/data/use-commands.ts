import type { Core } from '@notesort/core';
import { useMemo } from 'react';

import { useOverlays } from '../ui/overlays';
import { useCore } from './core-provider';
import { problemMessage } from './problem-message';

export interface Commands {
  /** Changes something. A failure shows as a toast. */
  run: (command: (core: Core) => Promise<unknown>) => void;
  /** The same, followed by a toast that says `done` and offers Undo. */
  runUndoable: (done: string, command: (core: Core) => Promise<() => Promise<unknown>>) => void;
}

export function useCommands(): Commands {
  const core = useCore();
  const { showToast } = useOverlays();
  return useMemo(() => {
    const run: Commands['run'] = (command) => {
      command(core).catch((error: unknown) => showToast({ message: problemMessage(error) }));
    };
    const runUndoable: Commands['runUndoable'] = (done, command) =>
      run(async () => {
        const undo = await command(core);
        showToast({ message: done, action: { label: 'Undo', onPress: () => run(undo) } });
      });
    return { run, runUndoable };
  }, [core, showToast]);
}
