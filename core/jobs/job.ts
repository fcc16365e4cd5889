export type WakeReason =
  'launch' | 'commit' | 'foreground' | 'midnight' | 'zone' | 'permission' | 'network' | 'timer';

export interface JobRun {
  /** Everything that has happened since the job last began a run. */
  readonly reasons: ReadonlySet<WakeReason>;
  /** Asks for another run at once, or after a delay in place of any that was asked for before. */
  again(afterMs?: number): void;
}

/**
 * Background work that compares what is with what should be. Its queue is a query, so it keeps no
 * state that a restart could lose. A run does a short share of the work; a commit, its own
 * included, wakes it again, so a job with nothing to do must not write.
 */
export type Job = (run: JobRun) => Promise<void>;

export function wokenBy({ reasons }: JobRun, ...wanted: readonly WakeReason[]): boolean {
  return wanted.some((reason) => reasons.has(reason));
}
