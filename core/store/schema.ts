import { sql } from 'drizzle-orm';
import { customType, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Category } from '../model/category';
import type { DueReading, RepeatRule } from '../model/due';
import type { NoteFields, Priority, Shelf } from '../model/note';

// The tables as queries see them. `initial-schema.ts` creates them, with indexes and triggers.

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const notes = sqliteTable('notes', {
  /** A small, dense number for indexes. It never leaves the device. */
  seq: integer().primaryKey(),
  id: text().notNull(),
  /** The value of the change counter at the last write, automatic ones included. */
  change: integer().notNull(),
  origin: text().$type<NoteFields['origin']>().notNull(),
  createdAt: text().notNull(),
  createdOn: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
  archivedAt: text(),
  pinned: integer({ mode: 'boolean' }).notNull(),
  category: text().$type<Category>(),
  categorySource: text().$type<NoteFields['categorySource']>().notNull(),
  classifyState: text().$type<NoteFields['classifyState']>().notNull(),
  confidence: real(),
  sortFailures: integer().notNull(),
  guesses: text({ mode: 'json' }).$type<readonly Category[]>(),
  priority: text().$type<Priority>(),
  done: integer({ mode: 'boolean' }).notNull(),
  doneAt: text(),
  dueDate: text(),
  dueTime: text(),
  repeat: text({ mode: 'json' }).$type<RepeatRule>(),
  dueSource: text().$type<NoteFields['dueSource']>().notNull(),
  dueReading: text({ mode: 'json' }).$type<DueReading>(),
  dueUnreadAt: text(),
  postponedFrom: text(),
  snoozedUntil: text(),
  url: text(),
  linkTitle: text(),
  linkTitleEdited: integer({ mode: 'boolean' }).notNull(),
  linkThumbUrl: text(),
  linkThumbPath: text(),
  linkState: text().$type<NoteFields['linkState']>().notNull(),
  linkTries: integer().notNull(),
  editedFrom: text(),
  text: text().notNull(),
  shelf: text()
    .$type<Shelf>()
    .notNull()
    .generatedAlwaysAs(sql``),
});

export const tags = sqliteTable('tags', {
  id: text().primaryKey(),
  name: text().notNull(),
  key: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const noteTags = sqliteTable('note_tags', {
  noteId: text().notNull(),
  tagId: text().notNull(),
});

export const photos = sqliteTable('photos', {
  id: text().primaryKey(),
  noteId: text().notNull(),
  localPath: text().notNull(),
  width: integer().notNull(),
  height: integer().notNull(),
  createdAt: text().notNull(),
});

/** Media files that may no longer be used. The clean-up job sets `removeAt`, in milliseconds. */
export const releasedFiles = sqliteTable('released_files', {
  name: text().primaryKey(),
  removeAt: integer(),
});

/** One row for each tick. The occurrence is the day that was ticked off. */
export const completions = sqliteTable('completions', {
  noteId: text().notNull(),
  occurrence: text().notNull(),
  doneAt: text().notNull(),
});

/** All that remains of an erased note or tag, so that another device cannot bring it back. */
export const tombstones = sqliteTable('tombstones', {
  id: text().primaryKey(),
  kind: text().$type<'note' | 'tag'>().notNull(),
  deletedAt: text().notNull(),
});

/** Small values that stay on this device: settings, the draft, the entitlement. */
export const deviceValues = sqliteTable('device_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** Triggers keep one row for each note that the user filed; the sorting job fills it in. */
export const sortExamples = sqliteTable('sort_examples', {
  seq: integer().primaryKey(),
  noteId: text().notNull(),
  category: text().$type<Category>().notNull(),
  /** The version of the model that gave `vector` and `predicted`. */
  model: text(),
  vector: bytes(),
  predicted: text().$type<Category>(),
});
