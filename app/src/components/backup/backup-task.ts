import type { ImportSummary, Progress, WorkOptions } from '@notesort/core';
import { useSyncExternalStore } from 'react';

export type TaskKind = 'Export' | 'Import' | 'Restore';

interface RunningTask {
  readonly kind: TaskKind;
  readonly progress: Progress;
  readonly cancel: () => void;
}

export type TaskEnd =
  | { readonly how: 'imported'; readonly summary: ImportSummary }
  | { readonly how: 'exported'; readonly message: string }
  | { readonly how: 'cancelled' }
  | { readonly how: 'failed'; readonly problem: unknown };

// One task at a time, which outlives the sheet and the screen that started it.
let running: RunningTask | null = null;
const listeners = new Set<() => void>();

function publish(task: RunningTask | null): void {
  running = task;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const runningTask = (): RunningTask | null => running;

export function useRunningTask(): RunningTask | null {
  return useSyncExternalStore(subscribe, runningTask);
}

/** `work` gives null if it was cancelled. */
export async function runTask(
  kind: TaskKind,
  work: (options: WorkOptions) => Promise<TaskEnd | null>,
): Promise<TaskEnd> {
  const controller = new AbortController();
  const onProgress = (progress: Progress): void =>
    publish({ kind, progress, cancel: () => controller.abort() });
  onProgress({ step: kind === 'Export' ? 'exporting' : 'checking', percent: 0 });
  try {
    return (await work({ signal: controller.signal, onProgress })) ?? { how: 'cancelled' };
  } catch (problem) {
    return { how: 'failed', problem };
  } finally {
    publish(null);
  }
}
