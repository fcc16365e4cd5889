import type { Job } from '../jobs/job';
import type { MediaPort } from '../media';
import { UserError } from '../model/user-error';
import type { Context } from '../store/context';
import { takeTurns } from '../time/turns';
import { createChoices } from './choices';
import { testCouchConnection } from './couchdb/test-connection';
import { exchange, leftOutProblem } from './exchange';
import { Interrupted } from './interruptible';
import { countWaiting } from './outbox';
import { checkAccount, createRemotes } from './remotes';
import { createSchedule } from './schedule';
import { QUIET, type Session } from './session';
import type { Sync, SyncPorts, SyncStatus } from './sync-api';
import { SyncError } from './sync-error';
import { readSyncState, updateSyncState } from './sync-state';
import type { SyncState } from './sync-state';

interface Surroundings extends SyncPorts, MediaPort {
  readonly pause: () => Promise<void>;
  /** Runs the live queries again. */
  readonly refresh: () => void;
  readonly report: (problem: unknown) => void;
}

export function createSync(
  context: Context,
  ports: Surroundings,
): { sync: Sync; job: Job; stop(): Promise<void> } {
  const { store, clock } = context;
  const remotes = createRemotes(ports);
  const choices = createChoices(context, remotes);
  const schedule = createSchedule(context, start);
  let interruption = new AbortController();
  const takeTurn = takeTurns();
  let waitingRun: Promise<void> | null = null;
  let commands = 0;
  let closed = false;
  let syncing = false;
  let problem: SyncError | null = null;

  /** Syncs and the user's commands take turns. */
  function inTurn(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    return takeTurn(async () => {
      interruption = new AbortController();
      if (!closed) await work(interruption.signal);
    });
  }

  function explain(failure: unknown): SyncError {
    if (failure instanceof SyncError) return failure;
    if (failure instanceof UserError) return new SyncError('failed', { message: failure.message });
    ports.report(failure);
    return new SyncError('failed');
  }

  async function syncWith(state: SyncState, signal: AbortSignal): Promise<void> {
    const remote = await remotes.reopen(state.target, signal);
    const session: Session = {
      ...context,
      media: ports.media,
      pause: ports.pause,
      remote,
      device: state.device,
      checkAccount: () => checkAccount(remote, state),
      leftOut: new Set(),
    };
    await exchange(session);
    const lastSyncAt = clock.now().toISOString();
    await store.write((tx) => updateSyncState(tx, { lastSyncAt }), QUIET);
    problem = leftOutProblem(session);
    schedule.ended(null, session.leftOut.has('typing'));
  }

  async function syncIfOn(signal: AbortSignal): Promise<void> {
    const state = await store.read(readSyncState);
    if (!state?.on || state.question || schedule.resting() || commands > 0) return;
    syncing = true;
    ports.refresh();
    try {
      await syncWith(state, signal);
    } catch (failure) {
      if (failure instanceof Interrupted) return;
      problem = explain(failure);
      const question = problem.code;
      if (question !== 'purged' && question !== 'account-changed') {
        return schedule.ended(problem, false);
      }
      problem = null;
      await store.write((tx) => updateSyncState(tx, { question }), QUIET);
    } finally {
      syncing = false;
      ports.refresh();
    }
  }

  /** Any number of requests during a sync lead to exactly one more. */
  function run(): Promise<void> {
    return (waitingRun ??= inTurn((signal) => {
      waitingRun = null;
      return syncIfOn(signal);
    }));
  }

  function start(): void {
    run().catch(ports.report);
  }

  /** A command waits for no sync. Afterwards sync goes on, if it is then on. */
  function command(work: (signal: AbortSignal) => Promise<void>): Promise<void> {
    commands++;
    if (syncing) interruption.abort();
    return inTurn(async (signal) => {
      try {
        await work(signal);
        problem = null;
        schedule.reset();
      } finally {
        commands--;
        ports.refresh();
        start();
      }
    });
  }

  async function status(): Promise<SyncStatus> {
    const [state, waiting] = await store.read(
      async (db) => [await readSyncState(db), await countWaiting(db)] as const,
    );
    const code = state?.on ? state.question : null;
    return {
      on: state?.on ?? false,
      target: state?.target ?? null,
      syncing,
      lastSyncAt: state?.lastSyncAt ?? null,
      waiting,
      problem: problem && { code: problem.code, message: problem.message },
      question: code && { code, message: new SyncError(code).message },
    };
  }

  const sync: Sync = {
    hasICloud: !!ports.icloud,
    status,
    testConnection: (login) => testCouchConnection(login, { fetch: ports.syncFetch }),
    turnOn: (login) => command((signal) => choices.turnOn(login, signal)),
    turnOff: () => command(choices.turnOff),
    syncNow: () => run().then(status),
    answer: (choice) => command((signal) => choices.answer(choice, signal)),
    removeFromCloud: () => command(choices.removeFromCloud),
  };

  return {
    sync,
    job: schedule.job,
    async stop() {
      closed = true;
      interruption.abort();
      await takeTurn(async () => {});
      schedule.reset();
    },
  };
}
