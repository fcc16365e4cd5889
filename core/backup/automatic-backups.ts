import * as z from 'zod/mini';
import { wokenBy, type Job } from '../jobs/job';
import { dateOf } from '../model/time';
import type { Context } from '../store/context';
import { readDeviceValue, writeDeviceValue } from '../store/device-values';
import type { Db } from '../store/store';
import { localNow } from '../time/clock';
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

const stateSchema = z.object({
  installation: z.string(),
  name: z.string(),
  /** The change counter when it was made. */
  change: z.number(),
  copied: z.boolean(),
});
type State = z.infer<typeof stateSchema>;

export interface AutomaticPorts extends Pacing {
  readonly backupFolder: BackupFolder;
  /** Where there are copies, the storage is easily lost, so today's backup follows each change. */
  readonly backupCopies?: BackupCopies;
}

async function survey(db: Db): Promise<{ last?: State; change: number; notes: number }> {
  const last = stateSchema.safeParse(await readDeviceValue(db, KEY)).data;
  return { last, change: await changeCount(db), notes: await countNotes(db) };
}

export function createAutomaticBackups(
  context: Context,
  ports: AutomaticPorts,
): { backUpIfDue: () => Promise<void>; job: Job } {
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

  /** An app with no notes or no changes writes nothing, so that it pushes no good backup out. */
  async function backUpIfDue(): Promise<void> {
    const { last, change, notes } = await store.read(survey);
    const madeAt = localNow(clock);
    const [previous] = backupsAmong(last ? [last.name] : []);
    const isDue = !!copies || !previous || dateOf(previous.madeAt) !== dateOf(madeAt);
    if (notes > 0 && change !== last?.change && isDue) {
      const installation = last?.installation ?? newId().slice(0, 8);
      const name = backupName({ madeAt, notes, installation });
      await write(name);
      await remember({ installation, name, change, copied: (await copies?.keep(name)) ?? false });
    } else if (last && !last.copied && (await copies?.keep(last.name))) {
      await remember({ ...last, copied: true });
    }
  }

  let waiting = false;
  let delay = BACKUP_AFTER_MS;
  const job: Job = async (run) => {
    if (wokenBy(run, 'timer')) {
      const started = clock.now().getTime();
      await backUpIfDue();
      const took = clock.now().getTime() - started;
      if (took > delay * RENEWAL_SHARE) delay = took / RENEWAL_SHARE;
      waiting = false;
      if (run.reasons.size === 1) return;
    }
    if (!waiting) run.again(delay);
    waiting = true;
  };

  return { backUpIfDue, job };
}
