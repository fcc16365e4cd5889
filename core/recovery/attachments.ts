import type { SqlValue } from '../store/sql';
import type { Db } from '../store/store';

/** The rows that belong to notes, each as a list of values. */
export interface Attachments {
  /** Id, name, key, createdAt, updatedAt. */
  readonly tags: SqlValue[][];
  /** Note, tag. */
  readonly taggings: SqlValue[][];
  /** Note, id, file, width, height, createdAt. */
  readonly photos: SqlValue[][];
  /** Note, occurrence, doneAt. */
  readonly ticks: SqlValue[][];
}

// Each takes only what is not there yet, and what has its note.
const INSERTS: Readonly<Record<keyof Attachments, string>> = {
  tags: `INSERT INTO tags (id, name, key, createdAt, updatedAt)
    SELECT * FROM (SELECT ? AS tag, ?, ?, ?, ?) WHERE tag NOT IN (SELECT id FROM tombstones)`,
  taggings: `INSERT INTO note_tags (noteId, tagId)
    SELECT notes.id, tags.id FROM notes, tags WHERE notes.id = ? AND tags.id = ?`,
  photos: `INSERT INTO photos (noteId, id, localPath, width, height, createdAt)
    SELECT * FROM (SELECT ? AS note, ?, ?, ?, ?, ?) WHERE note IN (SELECT id FROM notes)`,
  ticks: `INSERT INTO completions (noteId, occurrence, doneAt)
    SELECT * FROM (SELECT ? AS note, ?, ?) WHERE note IN (SELECT id FROM notes)`,
};

export async function writeAttachments({ driver }: Db, found: Attachments): Promise<void> {
  for (const kind of ['tags', 'taggings', 'photos', 'ticks'] as const) {
    await driver.runEach(`${INSERTS[kind]} ON CONFLICT DO NOTHING`, found[kind]);
  }
}
