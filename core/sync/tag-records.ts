import { derivedId } from '../model/derived-id';
import { tagKey } from '../model/tag';
import type { Instant } from '../model/time';
import type { Context } from '../store/context';
import type { Db } from '../store/store';
import { eraseRecords } from '../store/tombstones';
import { NO_BASE, readBases, writeBases } from './bases';
import { enqueue } from './outbox';
import type { Push } from './push';
import { IN_LIST, queryList } from './query-list';
import { FORMAT, type Pulled, type TagRecord } from './record';

// A rename, merge or deletion changes the notes that carry the tag, and travels with them.

/** A digest of the name, so that none is left behind when its tag is erased. */
interface TagBase {
  readonly spelling: string | null;
}

interface LocalTag {
  readonly id: string;
  readonly name: string;
  readonly updatedAt: Instant;
  readonly carried: boolean;
}

/** Tags match by folded name, so every device gives a tag's record the same id. */
export const tagRecordId = (key: string): string => derivedId('tag', key);

const baseOf = (name: string | null): TagBase => ({ spelling: name && derivedId(name) });

async function readTags(db: Db, keys: readonly string[]): Promise<Map<string, LocalTag>> {
  const rows = await queryList(
    db,
    `SELECT key, id, name, updatedAt, EXISTS (SELECT 1 FROM note_tags WHERE tagId = tags.id)
     FROM tags WHERE key ${IN_LIST}`,
    keys,
  );
  return new Map(
    rows.map(([key, id, name, updatedAt, carried]) => [
      key as string,
      { id, name, updatedAt, carried: carried === 1 } as LocalTag,
    ]),
  );
}

/** The keys of this device's tags among some records' ids. */
export async function tagKeysAmong({ driver }: Db, ids: readonly string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const keys = (await driver.query('SELECT key FROM tags', [])).flat() as string[];
  return keys.filter((key) => ids.includes(tagRecordId(key)));
}

/** The cloud's spelling stands, unless the tag was respelled here later. */
export async function receiveTags(tx: Db, pulled: readonly Pulled<TagRecord>[]): Promise<void> {
  const bases = await readBases<TagBase>(
    tx,
    pulled.map(({ id }) => id),
  );
  const gone = pulled.filter(({ record }) => record.name === null).map(({ id }) => id);
  const keys = await tagKeysAmong(tx, gone);
  for (const { id, record } of pulled) {
    if (record.name === null) continue;
    const key = tagKey(record.name);
    const local = (await readTags(tx, [key])).get(key);
    const spelling = bases.get(id)?.record?.spelling;
    if (!local || local.name === record.name) continue;
    if (spelling && spelling !== derivedId(local.name) && local.updatedAt > record.updatedAt) {
      keys.push(key);
      continue;
    }
    await tx.driver.query('UPDATE tags SET name = ?, updatedAt = ? WHERE key = ?', [
      record.name,
      record.updatedAt,
      key,
    ]);
  }
  await writeBases(
    tx,
    pulled.map(({ id, version, record }) => {
      return { id, version, behind: false, record: baseOf(record.name) };
    }),
  );
  await enqueue(tx, 'tag', keys);
}

/** A tag that is gone from the cloud goes here too, unless a note has taken it up meanwhile. */
export async function stageTags(tx: Db, { clock }: Context, keys: string[]): Promise<Push[]> {
  const [bases, tags] = [
    await readBases<TagBase>(tx, keys.map(tagRecordId)),
    await readTags(tx, keys),
  ];
  const now = clock.now().toISOString();
  const pushes: Push[] = [];
  for (const key of keys) {
    const id = tagRecordId(key);
    const { version, behind, record } = bases.get(id) ?? NO_BASE;
    const tag = tags.get(key);
    if (tag && !tag.carried && record?.spelling === null) {
      await eraseRecords(tx, 'tag', [{ id: tag.id, deletedAt: now }]);
    }
    const name = tag?.carried ? tag.name : null;
    const base = baseOf(name);
    const known = !behind && record?.spelling === base.spelling;
    if (known || (name === null && version === null)) continue;
    const body = JSON.stringify({ format: FORMAT, name, updatedAt: tag?.updatedAt ?? now });
    const sent = JSON.stringify(base);
    pushes.push({ kind: 'tag', id, version, body, queuedAs: key, stamp: 0, sent, photos: [] });
  }
  return pushes;
}
