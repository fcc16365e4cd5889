import type { Note, NoteFields, NotePatch } from '../../model/note';
import type { Photo } from '../../model/photo';
import { nowAfter, type Instant } from '../../model/time';
import type { StagedNote } from './stage';
import type { Outcome } from './summary';

export interface Incoming {
  readonly fields: NoteFields;
  /** Those of its photos whose files are at hand. */
  readonly photos: readonly Photo[];
  readonly foreign: StagedNote['foreign'];
}

/** What this device knows of an id: the note, or when it was erased, or nothing. */
export interface Known {
  readonly note: Note | undefined;
  readonly erasedAt: Instant | undefined;
}

export interface Merge {
  readonly outcome: Outcome;
  /** The note as it is to be. Null leaves its fields, tags and ticks as they are. */
  readonly fields: NoteFields | null;
  readonly addPhotos: readonly Photo[];
  readonly dropPhotos: readonly Photo[];
  /** What is replaced here goes to Recently Deleted first. */
  readonly setAside: boolean;
}

const UNCHANGED: Merge = {
  outcome: 'unchanged',
  fields: null,
  addPhotos: [],
  dropPhotos: [],
  setAside: false,
};

const without = (photos: readonly Photo[], others: readonly Photo[]): Photo[] =>
  photos.filter(({ localPath }) => !others.some((other) => other.localPath === localPath));

/** Another app knows nothing of what was chosen here, so its silence changes nothing. */
function choicesMadeHere(here: Note, { category, dueDate, priority }: NoteFields): NotePatch {
  return {
    pinned: here.pinned,
    priority: priority ?? here.priority,
    ...(category !== 'task' &&
      here.categorySource === 'user' && {
        category: here.category,
        categorySource: 'user',
        classifyState: 'done',
        done: here.done,
        doneAt: here.doneAt,
      }),
    ...(dueDate === null && {
      dueDate: here.dueDate,
      dueTime: here.dueTime,
      repeat: here.repeat,
      dueSource: here.dueSource,
    }),
  };
}

function replace(outcome: Outcome, here: Note, incoming: Incoming, updatedAt: Instant): Merge {
  const { fields, photos, foreign } = incoming;
  const dropPhotos = without(here.photos, photos);
  const sameThumb = here.linkThumbUrl === fields.linkThumbUrl;
  return {
    outcome,
    fields: {
      ...fields,
      ...(foreign && choicesMadeHere(here, fields)),
      updatedAt,
      linkThumbPath: sameThumb ? here.linkThumbPath : null,
    },
    addPhotos: without(photos, here.photos),
    dropPhotos,
    setAside: here.text !== fields.text || dropPhotos.length > 0,
  };
}

/** Another app's dates also move when a file is only copied or exported again. */
function differs(here: Note, { text, done, dueDate }: NoteFields): boolean {
  return here.text !== text || (done && !here.done) || (!!dueDate && dueDate !== here.dueDate);
}

/** A restored note is later than its deletion, so that the restore wins on other devices too. */
export function planMerge(incoming: Incoming, { note: here, erasedAt }: Known, now: Date): Merge {
  const { fields, photos, foreign } = incoming;
  if (!here) {
    const added = { ...UNCHANGED, fields, addPhotos: photos };
    if (!erasedAt) return { ...added, outcome: 'new' };
    const updatedAt = nowAfter(now, fields.updatedAt, erasedAt);
    return { ...added, outcome: 'restored', fields: { ...fields, updatedAt } };
  }
  if (here.deletedAt !== null) {
    const updatedAt = nowAfter(now, fields.updatedAt, here.updatedAt);
    return replace('restored', here, incoming, updatedAt);
  }
  const isNewer = foreign !== 'undated' && fields.updatedAt > here.updatedAt;
  if (isNewer && (!foreign || differs(here, fields))) {
    return replace('updated', here, incoming, fields.updatedAt);
  }
  // The same version came earlier from an automatic backup, which had no photos to give.
  const missing = fields.updatedAt === here.updatedAt ? without(photos, here.photos) : [];
  return missing.length > 0 ? { ...UNCHANGED, outcome: 'updated', addPhotos: missing } : UNCHANGED;
}
