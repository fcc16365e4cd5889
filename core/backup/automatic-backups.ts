import * as z from 'zod/mini';
import { wokenBy, type Job } from '../jobs/job';
import { dateOf } from '../model/time';
import type { Context } from '../store/context';
import { readDeviceValue, writeDeviceValue } from '../store/device-values';
import type { Db } from '../store/store';
import { localNow } from '../time/clock';
import { takeTurns } from '../time/turns';
import type { BackupCopies, BackupFolder } from './backup-folder';
import { backupName, backupsAmong, leftovers, outdatedBackups } from './backup-names';
import { exportBackup } from './export-backup';
import { changeCount, countNotes } from './read-contents';
import { runWork, type Pacing } from './work';

const KEY = 'automatic-backup';

/** Launch and typing come first. */
export const BACKUP_AFTER_MS = 5000;
/** Renewing today's backup takes at most this share of the time, however many notes there are. */
const RENEWAL_SHARE = 1 / 100;
/** A device that sleeps in mid-backup makes it seem to take hours. */
const LONGEST_REST_MS = 3_600_000;

const stateSchema = z.object({
  installation: z.string(),
  name: z.string(),
  /** The change counter when it was made. */
  change: z.number(),
  copied: z.boolean(),
  /** When it was finished, and how long the next waits from then, also over a relaunch. */
  endedAt: z.number(),
  restMs: z.number(),
});
type State = z.infer<typeof stateSchema>;

export interface AutomaticPorts extends Pacing {
  readonly backupFolder: BackupFolder;
  /** Where there are copies, the storage is easily lost, so today's backup follows each change. */
  readonly backupCopies?: BackupCopies;
}

interface Survey {
  readonly last?: State;
  readonly change: number;
  readonly notes: number;
}

async function survey(db: Db): Promise<Survey> {
  const last = stateSchema.safeParse(await readDeviceValue(db, KEY)).data;
  return { last, change: await changeCount(db), notes: await countNotes(db) };
}

export function createAutomaticBackups(
  context: Context,
  ports: AutomaticPorts,
): { backUpIfDue: () => Promise<void>; deleteOlder: () => Promise<void>; job: Job } {
  const { store, clock, newId } = context;
  const { backupFolder: folder, backupCopies: copies } = ports;
  const remember = (state: State): Promise<void> =>
    store.write((tx) => writeDeviceValue(tx, KEY, state));

  async function write(name: string): Promise<void> {
    const request = { format: 'json', sink: await folder.create(name), media: null } as const;
    await runWork(ports, {}, (work) => exportBackup(context, request, work));
    const names = await folder.list();
    for (const old of [...outdatedBackups(names, name), ...leftovers(names, clock.now())]) {
      await folder.remove(old);
    }
  }

  async function backUp({ last, change, notes }: Survey): Promise<string> {
    const installation = last?.installation ?? newId().slice(0, 8);
    const name = backupName({ madeAt: localNow(clock), notes, installation });
    const startedAt = clock.now().getTime();
    await write(name);
    const copied = (await copies?.keep(name)) ?? false;
    const endedAt = clock.now().getTime();
    const restMs = Math.min((endedAt - startedAt) / RENEWAL_SHARE, LONGEST_REST_MS);
    await remember({ installation, name, change, copied, endedAt, restMs });
    return name;
  }

  /** The new one comes first, so that there is never a moment with none. */
  async function deleteOlder(): Promise<void> {
    const now = await store.read(survey);
    const fresh = now.notes > 0 ? await backUp(now) : null;
    for (const shelf of copies ? [folder, copies] : [folder]) {
      for (const { name } of backupsAmong(await shelf.list())) {
        if (name !== fresh) await shelf.remove(name);
      }
    }
    // An empty commit, by which a live list of the backups hears of it.
    await store.write(() => Promise.resolve());
  }

  /** An app with no notes or no changes writes nothing, so that it pushes no good backup out. */
  async function backUpIfDue(): Promise<void> {
    const now = await store.read(survey);
    const { last, change, notes } = now;
    const [previous] = backupsAmong(last ? [last.name] : []);
    const isDue = !!copies || !previous || dateOf(previous.madeAt) !== dateOf(localNow(clock));
    if (notes > 0 && change !== last?.change && isDue) {
      await backUp(now);
    } else if (last && !last.copied && (await copies?.keep(last.name))) {
      await remember({ ...last, copied: true });
    }
  }

  // Two at once would write into the same file.
  const inTurn = takeTurns();

  let waiting = false;
  const job: Job = async (run) => {
    if (wokenBy(run, 'timer')) {
      const { last } = await store.read(survey);
      const restLeft = last ? last.restMs - Math.abs(clock.now().getTime() - last.endedAt) : 0;
      if (restLeft > 0) return run.again(restLeft);
      await inTurn(backUpIfDue);
      waiting = false;
      if (run.reasons.size === 1) return;
    }
    if (!waiting) run.again(BACKUP_AFTER_MS);
    waiting = true;
  };

  return { backUpIfDue: () => inTurn(backUpIfDue), deleteOlder: () => inTurn(deleteOlder), job };
}
