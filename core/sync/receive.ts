import { tagKey } from '../model/tag';
import { readDeviceValue, writeDeviceValue } from '../store/device-values';
import type { Db } from '../store/store';
import { markBehind } from './bases';
import { hold, readHeld } from './held';
import { enqueue } from './outbox';
import { IN_LIST, queryList } from './query-list';
import { receiveNotes } from './receive-notes';
import { parsePulled, type NoteRecord, type Pulled, type TagRecord } from './record';
import type { PulledPage, RemoteRecord } from './remote';
import { BATCH, type Session } from './session';
import { PULL_TOKEN } from './sync-state';
import { receiveTags, tagKeysAmong, tagRecordId } from './tag-records';

/** A device hears its own pushes again, and a page may come twice. */
async function unseenAmong(db: Db, records: readonly RemoteRecord[]): Promise<RemoteRecord[]> {
  const latest = new Map(records.map((record) => [record.id, record]));
  const rows = await queryList(db, `SELECT id, version FROM sync_bases WHERE id ${IN_LIST}`, [
    ...latest.keys(),
  ]);
  const versions = new Map(rows as [string, string | null][]);
  return [...latest.values()].filter(({ id, version }) => versions.get(id) !== version);
}

/** A damaged record that this device has a good copy of is mended with it. Returns the others. */
async function mend(tx: Db, damaged: readonly RemoteRecord[]): Promise<RemoteRecord[]> {
  const ids = damaged.map(({ id }) => id);
  const known = (await queryList(tx, `SELECT id FROM sync_bases WHERE id ${IN_LIST}`, ids)).flat();
  const mendable = damaged.filter(({ id }) => known.includes(id));
  await markBehind(tx, mendable);
  const notes = mendable.filter(({ kind }) => kind === 'note').map(({ id }) => id);
  await enqueue(tx, 'note', notes);
  await enqueue(tx, 'tag', await tagKeysAmong(tx, ids));
  return damaged.filter(({ id }) => !known.includes(id));
}

/** Merges records in. Those that cannot be read are held, and never overwritten. */
export async function receive(
  tx: Db,
  session: Session,
  records: readonly RemoteRecord[],
): Promise<void> {
  const notes: Pulled<NoteRecord>[] = [];
  const tags: Pulled<TagRecord>[] = [];
  const unread = { newer: [] as RemoteRecord[], damaged: [] as RemoteRecord[] };
  for (const item of await unseenAmong(tx, records)) {
    const parsed = parsePulled(item);
    if (typeof parsed === 'string') unread[parsed].push(item);
    else if (parsed.kind === 'note') notes.push({ ...item, record: parsed.record });
    else if (parsed.record.name === null || tagRecordId(tagKey(parsed.record.name)) === item.id) {
      tags.push({ ...item, record: parsed.record });
    } else unread.damaged.push(item);
  }
  const ids = records.map(({ id }) => id);
  await queryList(tx, `DELETE FROM sync_held WHERE id ${IN_LIST}`, ids);
  const unreadable = [...unread.newer, ...(await mend(tx, unread.damaged))];
  if (unreadable.length > 0) session.leftOut.add('unreadable');
  await hold(tx, unreadable);
  if (notes.length > 0) await receiveNotes(tx, session, notes);
  await receiveTags(tx, tags);
}

/** Tries again what was held, since the editor may have closed or the app been updated. */
async function receiveHeld(session: Session): Promise<void> {
  for (let after = ''; ;) {
    const held = await session.store.read((db) => readHeld(db, after, BATCH));
    const last = held.at(-1);
    if (!last) return;
    await session.store.write((tx) => receive(tx, session, held));
    after = last.id;
  }
}

/** Each page is saved together with its token, so a crash repeats a page and never skips one. */
export async function pullChanges(session: Session): Promise<void> {
  const { store, remote } = session;
  await receiveHeld(session);
  const stored = await store.read((db) => readDeviceValue(db, PULL_TOKEN));
  let token = typeof stored === 'string' ? stored : null;
  for (let coming: Promise<PulledPage> | null = remote.pull(token); coming;) {
    const page: PulledPage = await coming;
    // The next page travels while this one is saved. Its failure is heard when it is awaited.
    coming = page.more ? remote.pull(page.token) : null;
    coming?.catch(() => undefined);
    await session.pause();
    const unseen = await store.read((db) => unseenAmong(db, page.records));
    if (unseen.length === 0 && page.token === token) continue;
    await store.write(
      async (tx) => {
        if (unseen.length > 0) await receive(tx, session, unseen);
        await writeDeviceValue(tx, PULL_TOKEN, page.token);
      },
      { quiet: unseen.length === 0 },
    );
    token = page.token;
  }
}
