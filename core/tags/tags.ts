import { sql } from 'drizzle-orm';
import { parseTagName, type Tag } from '../model/tag';
import type { Context } from '../store/context';
import { requireNotes, writeUserChanges } from '../store/edit-notes';
import { tags } from '../store/schema';
import type { Db } from '../store/store';
import { attachTags, detachTags } from './attach-tags';

export interface Tags {
  /** The tags that some note carries, by name. */
  list(): Promise<Tag[]>;
  add(noteIds: readonly string[], name: string): Promise<void>;
  remove(noteId: string, tagId: string): Promise<void>;
}

export function createTags(context: Context): Tags {
  const { store, clock } = context;

  function retag(noteIds: readonly string[], work: (tx: Db) => Promise<void>): Promise<void> {
    return store.write(async (tx) => {
      const changes = (await requireNotes(tx, noteIds)).map((note) => ({ note, patch: {} }));
      await work(tx);
      await writeUserChanges(tx, changes, clock.now());
    });
  }

  return {
    list: () =>
      store.read((db) =>
        db
          .select({ id: tags.id, name: tags.name })
          .from(tags)
          .where(sql`EXISTS (SELECT 1 FROM note_tags WHERE tagId = tags.id)`)
          .orderBy(tags.key),
      ),
    async add(noteIds, typed) {
      const name = parseTagName(typed);
      const taggings = noteIds.map((noteId) => ({ noteId, name }));
      await retag(noteIds, (tx) => attachTags(tx, context, taggings));
    },
    remove: (noteId, tagId) => retag([noteId], (tx) => detachTags(tx, noteId, [tagId])),
  };
}
