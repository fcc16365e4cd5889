import { sql } from 'drizzle-orm';
import { tagKey } from '../model/tag';
import type { Context } from '../store/context';
import { listOf } from '../store/read-notes';
import type { Db } from '../store/store';

export interface Tagging {
  readonly noteId: string;
  readonly name: string;
}

/** Puts tags on notes by name. A tag that is already here keeps its spelling. */
export async function attachTags(
  tx: Db,
  { clock, newId }: Context,
  taggings: readonly Tagging[],
): Promise<void> {
  if (taggings.length === 0) return;
  const now = clock.now().toISOString();
  await tx.driver.runEach(
    `INSERT INTO tags (id, name, key, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (key) DO NOTHING`,
    [...new Set(taggings.map(({ name }) => name))].map((name) => [
      newId(),
      name,
      tagKey(name),
      now,
      now,
    ]),
  );
  await tx.driver.runEach(
    `INSERT INTO note_tags (noteId, tagId) SELECT ?, id FROM tags WHERE key = ?
     ON CONFLICT DO NOTHING`,
    taggings.map(({ noteId, name }) => [noteId, tagKey(name)]),
  );
}

export async function detachTags(tx: Db, noteId: string, tagIds: readonly string[]): Promise<void> {
  await tx.run(sql`DELETE FROM note_tags WHERE noteId = ${noteId} AND tagId IN ${listOf(tagIds)}`);
}
