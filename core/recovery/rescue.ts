import * as z from 'zod/mini';
import type { Work } from '../backup/work';
import type { NoteFields } from '../model/note';
import { writeDeviceValue } from '../store/device-values';
import type { SqlValue } from '../store/sql';
import type { Db } from '../store/store';
import { insertNotes } from '../store/write-notes';
import type { Clock } from '../time/clock';
import { writeAttachments, type Attachments } from './attachments';
import { checkedNote, mediaName, NOTE_COLUMNS } from './checked-note';
import type { DamagedDatabase } from './damaged-database';

/**
 * What the user chose, bought or began to write, and what has already rung or been ticked. Sync's
 * state is left behind, since it would take each lost note for one that the cloud need not send.
 * So is that of the automatic backups, so that the new ones push none of the old ones out.
 */
const KEPT_VALUES = [
  'settings',
  'entitlement',
  'draft',
  'draft-photos',
  'reminders',
  'reminders-asked',
  'last-queued-tick',
  'last-export',
] as const;

const [text, instant, size] = [z.string(), z.iso.datetime(), z.int().check(z.positive())];
const ROWS = {
  tombstones: z.tuple([text, z.enum(['note', 'tag']), instant], z.unknown()),
  tags: z.tuple([text, text, text, instant, instant], z.unknown()),
  note_tags: z.tuple([text, text], z.unknown()),
  photos: z.tuple([text, text, mediaName, size, size, instant], z.unknown()),
};
const tick = z.tuple([text, z.iso.date(), instant]);

async function checkedRows(
  damaged: DamagedDatabase,
  table: keyof typeof ROWS,
  columns: string,
): Promise<SqlValue[][]> {
  const names = columns.split(' ');
  const good: SqlValue[][] = [];
  for await (const rows of damaged.scan(table, names)) {
    for (const row of rows) {
      if (ROWS[table].safeParse(row).success) good.push(row.slice(0, names.length));
      else damaged.noteLoss();
    }
  }
  return good;
}

/** Gives the ids of the notes that have lost a field. */
async function rescueNotes(
  tx: Db,
  damaged: DamagedDatabase,
  clock: Clock,
  work: Work,
): Promise<Set<string>> {
  const [seen, garbled] = [new Set<string>(), new Set<string>()];
  for await (const rows of damaged.scan('notes', NOTE_COLUMNS)) {
    const found: NoteFields[] = [];
    for (const note of rows.map((row) => checkedNote(row, clock))) {
      if (!note?.isWhole) damaged.noteLoss();
      if (!note || seen.has(note.fields.id)) continue;
      seen.add(note.fields.id);
      if (!note.isWhole) garbled.add(note.fields.id);
      found.push(note.fields);
    }
    await insertNotes(tx, found);
    await work.advance(rows.length);
  }
  return garbled;
}

async function checkedTicks(damaged: DamagedDatabase): Promise<SqlValue[][]> {
  const rows = (await damaged.rows('SELECT noteId, occurrence, doneAt FROM completions')) ?? [];
  const good = rows.filter((row) => tick.safeParse(row).success);
  if (good.length < rows.length) damaged.noteLoss();
  return good;
}

export interface Rescued {
  /** The kinds of row that could not all be read. */
  readonly gaps: ReadonlySet<keyof Attachments>;
  /** The ids of the notes that have lost a field. */
  readonly garbled: ReadonlySet<string>;
  /** The ids of what was erased. */
  readonly erased: ReadonlySet<SqlValue | undefined>;
}

/** Copies into the new database whatever can still be read of the damaged one. */
export async function rescue(
  tx: Db,
  damaged: DamagedDatabase,
  clock: Clock,
  work: Work,
): Promise<Rescued> {
  const gaps = new Set<keyof Attachments>();
  async function read(
    kind: keyof Attachments,
    rows: () => Promise<SqlValue[][]>,
  ): Promise<SqlValue[][]> {
    const before = damaged.losses();
    const found = await rows();
    if (damaged.losses() > before) gaps.add(kind);
    return found;
  }

  const garbled = await rescueNotes(tx, damaged, clock, work);
  const tombstones = await checkedRows(damaged, 'tombstones', 'id kind deletedAt');
  await tx.driver.runEach(
    'INSERT INTO tombstones (id, kind, deletedAt) VALUES (?, ?, ?) ON CONFLICT DO NOTHING',
    tombstones,
  );
  await writeAttachments(tx, {
    tags: await read('tags', () => checkedRows(damaged, 'tags', 'id name key createdAt updatedAt')),
    taggings: await read('taggings', () => checkedRows(damaged, 'note_tags', 'noteId tagId')),
    photos: await read('photos', () =>
      checkedRows(damaged, 'photos', 'noteId id localPath width height createdAt'),
    ),
    ticks: await read('ticks', () => checkedTicks(damaged)),
  });
  // This reads the table's index, which lies on other pages.
  const indexed =
    damaged.losses() > 0 ? await damaged.rows('SELECT id FROM tombstones ORDER BY id') : null;
  return { gaps, garbled, erased: new Set([...tombstones, ...(indexed ?? [])].map(([id]) => id)) };
}

async function storedValue(damaged: DamagedDatabase, key: string): Promise<unknown> {
  const rows = await damaged.rows(
    'SELECT value FROM device_values WHERE key = ? AND json_valid(value)',
    [key],
  );
  return rows && (rows[0] ? JSON.parse(String(rows[0][0])) : undefined);
}

/** Whether the settings could be read, and whether sync was on. Null if that cannot be told. */
export async function rescueValues(
  tx: Db,
  damaged: DamagedDatabase,
): Promise<{ settingsKept: boolean; syncWasOn: boolean | null }> {
  for (const key of KEPT_VALUES) {
    const value = await storedValue(damaged, key);
    if (value !== null && value !== undefined) await writeDeviceValue(tx, key, value);
  }
  const syncOn = await storedValue(damaged, 'sync-on');
  return {
    settingsKept: (await storedValue(damaged, 'settings')) !== null,
    syncWasOn: syncOn === null ? null : syncOn === true,
  };
}
