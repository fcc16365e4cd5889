import {
  dateOf,
  exportInWords,
  localNow,
  summaryInWords,
  type BackupFormat,
  type Core,
  type ImportSummary,
  type WorkOptions,
} from '@notesort/core';
import { useMemo } from 'react';

import { files } from '../../adapters/backup/files';
import type { Picked } from '../../adapters/backup/transfer';
import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';
import { useOverlays, type Overlays } from '../../ui/overlays';
import { runningTask, runTask, type TaskEnd, type TaskKind } from './backup-task';
import { TaskProgress } from './task-progress';
import { MergeSummary, TaskFailure } from './task-result';

interface BackupActions {
  exportAs(format: BackupFormat): void;
  chooseAndImport(): void;
  importPicked(picked: Picked): void;
  restore(name: string): void;
  showProgress(): void;
}

let isProgressShown = false;
const onShown = (shown: boolean): void => {
  isProgressShown = shown;
};

const imported = (summary: ImportSummary | null): TaskEnd | null =>
  summary && { how: 'imported', summary };

function createActions(core: Core, { openSheet, closeSheet, showToast }: Overlays): BackupActions {
  function showProgress(): void {
    const task = runningTask();
    if (!task) return;
    isProgressShown = true;
    openSheet(task.kind, <TaskProgress onShown={onShown} />);
  }

  /** Someone who closed the sheet to keep writing is interrupted only by a failure. */
  function report(kind: TaskKind, end: TaskEnd): void {
    if (end.how === 'failed') {
      return openSheet(kind, <TaskFailure message={problemMessage(end.problem)} />);
    }
    if (end.how === 'imported') {
      const onPress = (): void => openSheet(kind, <MergeSummary summary={end.summary} />);
      if (isProgressShown) return onPress();
      const message = `${kind} finished: ${summaryInWords(end.summary)}`;
      return showToast({ message, action: { label: 'Details', onPress } });
    }
    if (isProgressShown) closeSheet();
    showToast({ message: end.how === 'exported' ? end.message : `${kind} cancelled` });
  }

  function start(kind: TaskKind, work: (options: WorkOptions) => Promise<TaskEnd | null>): void {
    const other = runningTask();
    if (other && !(other.kind === 'Export' && kind === 'Export')) {
      return openSheet(
        kind,
        <TaskFailure message={`${other.kind} in progress. Try again when it has finished.`} />,
      );
    }
    if (!other) void runTask(kind, work).then((end) => report(kind, end));
    showProgress();
  }

  function importPicked(picked: Picked): void {
    if (picked.files.length === 0) return;
    start('Import', (options) =>
      core.backup.import(picked.files, options).then(imported).finally(picked.discard),
    );
  }

  return {
    exportAs: (format) =>
      start('Export', async (options) => {
        const type = format === 'json' ? 'json' : 'zip';
        const name = `notesort-${dateOf(localNow(core.clock))}.${type}`;
        const { sink, deliver } = await files.begin(name, type);
        const summary = await core.backup.export(format, sink, options);
        if (!summary) return null;
        await deliver();
        return { how: 'exported', message: exportInWords(summary) };
      }),
    chooseAndImport() {
      files
        .pick()
        .then(importPicked, (problem: unknown) => report('Import', { how: 'failed', problem }));
    },
    importPicked,
    restore: (name) =>
      start('Restore', (options) => core.backup.restore(name, options).then(imported)),
    showProgress,
  };
}

export function useBackupActions(): BackupActions {
  const core = useCore();
  const overlays = useOverlays();
  return useMemo(() => createActions(core, overlays), [core, overlays]);
}
