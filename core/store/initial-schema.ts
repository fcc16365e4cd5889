// The long columns of a note come last, so that reading the others never follows overflow pages.
const TABLES = `
CREATE TABLE notes (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  change INTEGER NOT NULL,
  origin TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  createdOn TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  archivedAt TEXT,
  pinned INTEGER NOT NULL,
  category TEXT,
  categorySource TEXT NOT NULL,
  classifyState TEXT NOT NULL,
  confidence REAL,
  sortFailures INTEGER NOT NULL,
  guesses TEXT,
  priority TEXT,
  done INTEGER NOT NULL,
  doneAt TEXT,
  dueDate TEXT,
  dueTime TEXT,
  repeat TEXT,
  dueSource TEXT NOT NULL,
  dueReading TEXT,
  dueUnreadAt TEXT,
  postponedFrom TEXT,
  snoozedUntil TEXT,
  url TEXT,
  linkTitle TEXT,
  linkTitleEdited INTEGER NOT NULL,
  linkThumbUrl TEXT,
  linkThumbPath TEXT,
  linkState TEXT NOT NULL,
  linkTries INTEGER NOT NULL,
  editedFrom TEXT,
  text TEXT NOT NULL,
  shelf TEXT NOT NULL GENERATED ALWAYS AS (CASE
    WHEN deletedAt IS NOT NULL THEN 'deleted'
    WHEN archivedAt IS NOT NULL THEN 'archived'
    WHEN done THEN 'done'
    ELSE 'inbox' END),
  dueOrder TEXT GENERATED ALWAYS AS (CASE WHEN category = 'task' AND shelf = 'inbox' THEN
    dueDate || coalesce(dueTime, '24:00')
    || CASE priority WHEN 'high' THEN 1 WHEN 'medium' THEN 2 WHEN 'low' THEN 3 ELSE 4 END
    || createdAt END)
);
CREATE INDEX notes_by_age ON notes (createdAt) WHERE deletedAt IS NULL;
CREATE INDEX notes_by_shelf ON notes (shelf, pinned, createdAt);
CREATE INDEX notes_by_category ON notes (shelf, category, pinned, createdAt);
CREATE INDEX notes_shelved_with_link ON notes (shelf, pinned, createdAt) WHERE url IS NOT NULL;
CREATE INDEX notes_by_change ON notes (change);
CREATE INDEX notes_deleted ON notes (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX notes_in_edit ON notes (seq) WHERE editedFrom IS NOT NULL;
CREATE INDEX notes_to_visit ON notes (seq) WHERE linkTries > 0;
CREATE INDEX notes_by_url ON notes (url COLLATE NOCASE) WHERE url IS NOT NULL AND deletedAt IS NULL;
CREATE INDEX notes_to_read ON notes (origin) WHERE dueUnreadAt IS NOT NULL;
CREATE INDEX notes_to_sort ON notes (classifyState, origin)
  WHERE classifyState <> 'done' AND deletedAt IS NULL;

CREATE TABLE tags (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  key TEXT NOT NULL UNIQUE,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);
CREATE TABLE note_tags (
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
  UNIQUE (noteId, tagId)
);
CREATE INDEX note_tags_by_tag ON note_tags (tagId);

CREATE TABLE photos (
  id TEXT PRIMARY KEY NOT NULL,
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  localPath TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);
CREATE INDEX photos_by_note ON photos (noteId);

CREATE TABLE completions (
  noteId TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
  occurrence TEXT NOT NULL,
  doneAt TEXT NOT NULL,
  PRIMARY KEY (noteId, occurrence)
) WITHOUT ROWID;

CREATE TABLE tombstones (id TEXT PRIMARY KEY NOT NULL, kind TEXT NOT NULL, deletedAt TEXT NOT NULL);
CREATE TABLE device_values (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE change_counter (value INTEGER NOT NULL);
INSERT INTO change_counter VALUES (0);
`;

const countIn = `INSERT INTO note_counts VALUES (new.shelf, coalesce(new.category, ''), 1)
  ON CONFLICT DO UPDATE SET count = count + 1;`;
const countOut = `UPDATE note_counts SET count = count - 1
  WHERE shelf = old.shelf AND category = coalesce(old.category, '');`;

const COUNTS = `
CREATE TABLE note_counts (
  shelf TEXT NOT NULL,
  category TEXT NOT NULL,
  count INTEGER NOT NULL,
  PRIMARY KEY (shelf, category)
) WITHOUT ROWID;
CREATE TRIGGER count_new AFTER INSERT ON notes BEGIN ${countIn} END;
CREATE TRIGGER count_erased AFTER DELETE ON notes BEGIN ${countOut} END;
CREATE TRIGGER count_moved AFTER UPDATE OF category, done, archivedAt, deletedAt ON notes
BEGIN ${countOut} ${countIn} END;
`;

const countTimed = 'BEGIN UPDATE timed_changes SET value = value + 1; END;';

// Only open, dated tasks have a `dueOrder`. The reminder job sleeps while `timed_changes` stands.
const TASKS = `
CREATE INDEX notes_by_day ON notes (createdOn, createdAt) WHERE deletedAt IS NULL;
CREATE INDEX notes_due ON notes (dueOrder) WHERE dueOrder IS NOT NULL;
CREATE INDEX notes_habits ON notes (dueOrder) WHERE repeat IS NOT NULL AND dueOrder IS NOT NULL;
CREATE INDEX notes_timed ON notes (dueOrder)
  WHERE repeat IS NULL AND dueTime IS NOT NULL AND dueOrder IS NOT NULL;
CREATE INDEX notes_snoozed ON notes (snoozedUntil) WHERE snoozedUntil IS NOT NULL;
CREATE INDEX notes_undated ON notes (createdAt)
  WHERE shelf = 'inbox' AND category = 'task' AND dueDate IS NULL;
CREATE TABLE timed_changes (value INTEGER NOT NULL);
INSERT INTO timed_changes VALUES (0);
CREATE TRIGGER timed_new AFTER INSERT ON notes WHEN new.dueTime IS NOT NULL ${countTimed}
CREATE TRIGGER timed_erased AFTER DELETE ON notes WHEN old.dueTime IS NOT NULL ${countTimed}
CREATE TRIGGER timed_changed AFTER UPDATE ON notes
WHEN coalesce(old.dueTime, new.dueTime) IS NOT NULL ${countTimed}
`;

const addExample = `INSERT INTO sort_examples (noteId, category) SELECT new.id, new.category
  WHERE new.categorySource = 'user' AND new.deletedAt IS NULL;`;

const EXAMPLES = `
CREATE TABLE sort_examples (
  seq INTEGER PRIMARY KEY,
  noteId TEXT NOT NULL UNIQUE REFERENCES notes (id) ON DELETE CASCADE,
  category TEXT NOT NULL,
  model TEXT,
  vector BLOB,
  predicted TEXT
);
CREATE INDEX sort_examples_by_model ON sort_examples (model, predicted <> category);
CREATE TRIGGER example_new AFTER INSERT ON notes WHEN new.categorySource = 'user'
BEGIN ${addExample} END;
CREATE TRIGGER example_changed AFTER UPDATE OF text, category, categorySource, deletedAt ON notes
WHEN 'user' IN (old.categorySource, new.categorySource)
BEGIN DELETE FROM sort_examples WHERE noteId = old.id; ${addExample} END;
`;

const markStale = (where: string): string =>
  `INSERT INTO search_stale SELECT seq FROM notes WHERE ${where} ON CONFLICT DO NOTHING;`;

// Triggers list the notes whose words changed, and the write path indexes them before it commits.
const SEARCH = `
CREATE VIRTUAL TABLE search_index USING fts5 (
  pieces, content = '', contentless_delete = 1, detail = none, tokenize = ascii
);
CREATE TABLE search_folds (seq INTEGER PRIMARY KEY, folded TEXT NOT NULL);
CREATE INDEX search_ages ON notes (seq, createdAt) WHERE deletedAt IS NULL;
CREATE TABLE search_stale (seq INTEGER PRIMARY KEY);
CREATE TRIGGER search_new AFTER INSERT ON notes BEGIN ${markStale('seq = new.seq')} END;
CREATE TRIGGER search_erased BEFORE DELETE ON notes BEGIN ${markStale('seq = old.seq')} END;
CREATE TRIGGER search_changed AFTER UPDATE OF text, url, linkTitle ON notes
BEGIN ${markStale('seq = new.seq')} END;
CREATE TRIGGER search_tagged AFTER INSERT ON note_tags BEGIN ${markStale('id = new.noteId')} END;
CREATE TRIGGER search_untagged AFTER DELETE ON note_tags BEGIN ${markStale('id = old.noteId')} END;
CREATE TRIGGER search_tag_renamed AFTER UPDATE OF name ON tags
BEGIN ${markStale('id IN (SELECT noteId FROM note_tags WHERE tagId = new.id)')} END;
`;

// While its note exists an undo may bring a file back, so the job sets a time. Otherwise it is due.
const release = (name: string, noteId: string): string => `INSERT INTO released_files
  SELECT ${name}, iif(EXISTS (SELECT 1 FROM notes WHERE id = ${noteId}), NULL, 0)
  WHERE ${name} IS NOT NULL ON CONFLICT DO UPDATE SET removeAt = excluded.removeAt;`;

// Triggers list the files that a row has let go of, so cleaning up never goes through the notes.
const MEDIA = `
CREATE TABLE released_files (name TEXT PRIMARY KEY NOT NULL, removeAt INTEGER) WITHOUT ROWID;
CREATE INDEX released_files_by_time ON released_files (removeAt);
CREATE INDEX photos_by_path ON photos (localPath);
CREATE INDEX notes_by_thumb ON notes (linkThumbPath) WHERE linkThumbPath IS NOT NULL;
CREATE TRIGGER release_photo AFTER DELETE ON photos
BEGIN ${release('old.localPath', 'old.noteId')} END;
CREATE TRIGGER release_erased AFTER DELETE ON notes
BEGIN ${release('old.linkThumbPath', 'old.id')} END;
CREATE TRIGGER release_replaced AFTER UPDATE OF linkThumbPath ON notes
BEGIN ${release('old.linkThumbPath', 'old.id')} END;
`;

const SYNC_ON = `EXISTS (SELECT 1 FROM device_values WHERE key = 'sync-on')`;
// A new `seq` for each change keeps the answer to an earlier push from clearing a later edit.
const toSend = (kind: string, id: string): string => `
  DELETE FROM sync_outbox WHERE kind = '${kind}' AND id = ${id};
  INSERT INTO sync_outbox (kind, id) VALUES ('${kind}', ${id});`;

// In `sync/`, a file for each table explains it. A tag is queued by its key.
const SYNC = `
CREATE TABLE sync_bases (
  id TEXT PRIMARY KEY NOT NULL,
  version TEXT,
  behind INTEGER NOT NULL,
  sentStamp INTEGER,
  record TEXT,
  sent TEXT
);
CREATE TABLE sync_outbox (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  UNIQUE (kind, id)
);
CREATE TABLE sync_held (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL,
  version TEXT NOT NULL,
  body TEXT NOT NULL
);
CREATE TABLE sync_files (
  name TEXT PRIMARY KEY NOT NULL,
  noteId TEXT NOT NULL,
  state TEXT NOT NULL,
  photo TEXT NOT NULL
);
CREATE INDEX sync_files_by_note ON sync_files (noteId);
CREATE INDEX sync_files_to_move ON sync_files (state, name);
CREATE TRIGGER send_new AFTER INSERT ON notes WHEN ${SYNC_ON}
BEGIN ${toSend('note', 'new.id')} END;
CREATE TRIGGER send_changed AFTER UPDATE OF change ON notes WHEN ${SYNC_ON}
BEGIN ${toSend('note', 'new.id')} END;
CREATE TRIGGER send_erased AFTER DELETE ON notes WHEN ${SYNC_ON}
BEGIN ${toSend('note', 'old.id')} END;
CREATE TRIGGER send_photo AFTER INSERT ON photos WHEN ${SYNC_ON}
BEGIN ${toSend('note', 'new.noteId')} END;
CREATE TRIGGER send_new_tag AFTER INSERT ON tags WHEN ${SYNC_ON}
BEGIN ${toSend('tag', 'new.key')} END;
CREATE TRIGGER send_renamed_tag AFTER UPDATE OF name ON tags WHEN ${SYNC_ON}
BEGIN ${toSend('tag', 'old.key')} ${toSend('tag', 'new.key')} END;
CREATE TRIGGER send_erased_tag AFTER DELETE ON tags WHEN ${SYNC_ON}
BEGIN ${toSend('tag', 'old.key')} END;
`;

export const INITIAL_SCHEMA = TABLES + MEDIA + COUNTS + TASKS + EXAMPLES + SEARCH + SYNC;
