import type { OutgoingRecord, PushOutcome, RemoteRecord, SyncRemote } from '../sync/remote';
import { SyncError } from '../sync/sync-error';

/** A remote in memory. `cloud` is there for a test to look into and to change. */
export function createMemoryCloud(pageSize = 200) {
  const cloud = {
    account: 'first account',
    exists: false,
    records: new Map<string, RemoteRecord>(),
    photos: new Map<string, Uint8Array>(),
    /** The name of every call so far. */
    calls: [] as string[],
    /** Runs before each call, and may throw. */
    before: undefined as ((call: string) => unknown) | undefined,
  };
  let saves = 0;

  async function enter(call: string, needsPlace = true) {
    cloud.calls.push(call);
    await cloud.before?.(call);
    if (needsPlace && !cloud.exists) throw new SyncError('purged');
  }

  function save(record: OutgoingRecord): PushOutcome {
    const key = `${record.kind}:${record.id}`;
    const current = cloud.records.get(key) ?? null;
    if ((current?.version ?? null) !== record.version) return { outcome: 'conflict', current };
    const version = String(++saves);
    cloud.records.delete(key);
    cloud.records.set(key, { ...record, version });
    return { outcome: 'saved', version };
  }

  const remote: SyncRemote = {
    account: () => enter('account', false).then(() => cloud.account),
    create: () => enter('create', false).then(() => void (cloud.exists = true)),
    async pull(token) {
      await enter('pull');
      const since = [...cloud.records.values()].filter((r) => Number(r.version) > Number(token));
      const records = since.slice(0, pageSize);
      const more = since.length > pageSize;
      return { records, more, token: records.at(-1)?.version ?? token ?? '0' };
    },
    push: (records) => enter('push').then(() => records.map(save)),
    uploadPhoto: (name, bytes) =>
      enter('uploadPhoto').then(() => void cloud.photos.set(name, bytes.slice())),
    downloadPhoto: (name) => enter('downloadPhoto').then(() => cloud.photos.get(name) ?? null),
    removePhoto: (name) => enter('removePhoto').then(() => void cloud.photos.delete(name)),
    async removeAll() {
      await enter('removeAll', false);
      cloud.exists = false;
      cloud.records.clear();
      cloud.photos.clear();
    },
  };
  return { cloud, remote };
}
