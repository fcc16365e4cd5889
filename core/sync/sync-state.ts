import * as z from 'zod/mini';
import { readDeviceValue, writeDeviceValue } from '../store/device-values';
import type { Db } from '../store/store';
import { enqueueEverything } from './outbox';
import type { SyncTarget } from './sync-api';

const STATE = 'sync';
/** The outbox's triggers work while this key exists. */
const ON = 'sync-on';
/** Where the next pull starts. */
export const PULL_TOKEN = 'sync-token';
const DEVICE_NAME_LENGTH = 12;

const stored = z.object({
  target: z.union([
    z.object({ kind: z.literal('icloud') }),
    z.object({ kind: z.literal('couchdb'), url: z.string(), username: z.string() }),
  ]),
  account: z.string(),
  device: z.string(),
  lastSyncAt: z.nullable(z.string()),
  question: z.nullable(z.enum(['purged', 'account-changed'])),
});

export type SyncState = z.infer<typeof stored> & { readonly on: boolean };

/** Null until sync is first turned on. */
export async function readSyncState(db: Db): Promise<SyncState | null> {
  const { data } = stored.safeParse(await readDeviceValue(db, STATE));
  return data ? { ...data, on: (await readDeviceValue(db, ON)) === true } : null;
}

export async function updateSyncState(tx: Db, changes: Partial<SyncState>): Promise<void> {
  await writeDeviceValue(tx, STATE, stored.parse({ ...(await readSyncState(tx)), ...changes }));
}

/** The bases stay, since other devices' versions may still descend from them. */
export async function forgetCloud(tx: Db): Promise<void> {
  await tx.driver.exec(`UPDATE sync_bases SET version = NULL, behind = 1;
    DELETE FROM sync_held;
    DELETE FROM device_values WHERE key = '${PULL_TOKEN}';
    UPDATE sync_files SET state = 'upload' WHERE state = 'done'`);
  await enqueueEverything(tx);
}

export interface Agreement {
  readonly target: SyncTarget;
  readonly account: string;
  /** The place that this device knew was gone, and has just been made again. */
  readonly isNew: boolean;
  /** For a device that has no name yet. */
  readonly newId: () => string;
}

/** The user has agreed to merge with this cloud. */
export async function startSyncing(tx: Db, agreement: Agreement): Promise<void> {
  const { target, account, isNew, newId } = agreement;
  const before = await readSyncState(tx);
  const device = before?.device ?? newId().replace(/-/g, '').slice(-DEVICE_NAME_LENGTH);
  // An account can stay the same through a purge, so only an unbroken run trusts what it knew.
  const unbroken = !isNew && before?.account === account && before.question === null;
  const lastSyncAt = unbroken ? before.lastSyncAt : null;
  await updateSyncState(tx, { target, account, device, lastSyncAt, question: null });
  await writeDeviceValue(tx, ON, true);
  await (unbroken ? enqueueEverything(tx) : forgetCloud(tx));
}

export function stopSyncing({ driver }: Db): Promise<void> {
  return driver.exec(`DELETE FROM device_values WHERE key = '${ON}'; DELETE FROM sync_outbox`);
}
