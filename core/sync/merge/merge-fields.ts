import { isBlank } from '../../model/note-text';
import { tagKey } from '../../model/tag';
import { afterTick, isHabit } from '../../tasks/move-on';
import { hasOccurrence } from '../../tasks/occurrences';
import type { SyncedNote } from '../record';
import { differIn, type Field } from './compare';

/** Two versions of a note, and the one that both came from, if it is known. */
interface Fork {
  readonly base: SyncedNote | null;
  readonly newer: SyncedNote;
  readonly older: SyncedNote;
}

/** Fields that only make sense together. If both sides changed them, rank goes before time. */
interface Group {
  readonly fields: readonly Field[];
  readonly rank?: (note: SyncedNote) => number;
}

const SOURCE_RANK = { none: 0, model: 1, text: 1, user: 2 } as const;
const byDueSource = (note: SyncedNote): number => SOURCE_RANK[note.dueSource];

const LINK: Group = {
  fields: ['url', 'linkTitle', 'linkTitleEdited', 'linkThumbUrl', 'linkState'],
  rank: (note) => (note.linkTitleEdited ? 2 : Number(note.linkState === 'ok')),
};

const GROUPS: readonly Group[] = [
  { fields: ['createdAt', 'createdOn'] },
  { fields: ['archivedAt'] },
  { fields: ['pinned'] },
  { fields: ['priority'] },
  { fields: ['done', 'doneAt'] },
  {
    fields: ['category', 'categorySource', 'confidence', 'guesses'],
    rank: (note) => SOURCE_RANK[note.categorySource],
  },
  { fields: ['dueDate', 'postponedFrom'], rank: byDueSource },
  { fields: ['dueTime'], rank: byDueSource },
  { fields: ['repeat'], rank: byDueSource },
  { fields: ['dueSource'], rank: byDueSource },
  { fields: ['snoozedUntil'] },
];

function winner({ base, newer, older }: Fork, { fields, rank }: Group): SyncedNote {
  if (base && !differIn(base, older, fields)) return newer;
  if (base && !differIn(base, newer, fields)) return older;
  return rank && rank(older) > rank(newer) ? older : newer;
}

function take(from: SyncedNote, { fields }: Group): Partial<SyncedNote> {
  return Object.fromEntries(fields.map((field) => [field, from[field]]));
}

/** What either side added, and what neither removed. */
function mergeSets<Item>(
  { base, newer, older }: Fork,
  itemsOf: (note: SyncedNote) => Item[],
  keyOf: (item: Item) => string,
): Item[] {
  const keysOf = (note: SyncedNote | null): Set<string> =>
    new Set(note ? itemsOf(note).map(keyOf) : []);
  const [was, inNewer, inOlder] = [keysOf(base), keysOf(newer), keysOf(older)];
  return [
    ...itemsOf(newer).filter((item) => inOlder.has(keyOf(item)) || !was.has(keyOf(item))),
    ...itemsOf(older).filter((item) => !inNewer.has(keyOf(item)) && !was.has(keyOf(item))),
  ];
}

/** A checklist's ticks are part of its text. Null unless they are all that either side changed. */
function mergeCheckboxes({ base, newer, older }: Fork): string | null {
  const unticked = ({ text }: SyncedNote): string => text.replace(/\[[xX]\]/g, '[ ]');
  if (!base || [newer, older].some((side) => unticked(side) !== unticked(base))) return null;
  return base.text.replace(/\[[ xX]\]/g, (box, at: number) => {
    const ours = newer.text.slice(at, at + box.length);
    return ours === box ? older.text.slice(at, at + box.length) : ours;
  });
}

/** Moves a habit past the ticks of the side whose date did not win. */
function followTicks(merged: SyncedNote, { base, newer, older }: Fork): SyncedNote {
  const ticked = new Set(merged.ticks.map(({ occurrence }) => occurrence));
  const known = new Set(base?.ticks.map(({ occurrence }) => occurrence));
  const overruled = [newer, older]
    .filter((side) => side.dueDate !== merged.dueDate)
    .flatMap((side) => side.ticks.map(({ occurrence }) => occurrence))
    .filter((occurrence) => !known.has(occurrence));
  return overruled.sort().reduce((task, occurrence) => {
    if (!isHabit(task) || !hasOccurrence(task, occurrence)) return task;
    const { doneAt = null } = task.ticks.find((tick) => tick.occurrence === occurrence) ?? {};
    const moved = afterTick(task, occurrence, ticked) ?? { done: true, doneAt };
    return { ...task, ...(moved as Partial<SyncedNote>) };
  }, merged);
}

/** Restores the rules that fields from two sides can break together. */
function makeConsistent(merged: SyncedNote, { newer, older }: Fork): SyncedNote {
  const note = { ...merged };
  if (note.dueDate === null) note.dueTime = note.repeat = null;
  if (note.repeat === null) note.postponedFrom = null;
  const wasTask = newer.category === 'task' || older.category === 'task';
  if (wasTask && note.dueDate !== null && note.categorySource !== 'user') {
    Object.assign(note, { category: 'task', guesses: null });
  }
  return note.category === 'task' ? note : { ...note, done: false, doneAt: null };
}

export interface MergedFields {
  readonly note: SyncedNote;
  /** The version whose text lost to another. */
  readonly loser: SyncedNote | null;
}

/** The three-way merge. With no base, whatever differs counts as changed on both sides. */
export function mergeFields(
  base: SyncedNote | null,
  local: SyncedNote,
  remote: SyncedNote,
): MergedFields {
  const [newer, older] = local.updatedAt > remote.updatedAt ? [local, remote] : [remote, local];
  const fork = { base, newer, older };
  const author = winner(fork, { fields: ['text'] });
  const clash =
    newer.text !== older.text && ![newer.text, older.text].some((t) => t === base?.text);
  const ticked = clash ? mergeCheckboxes(fork) : null;
  const oneText = ticked !== null || newer.text === older.text;

  const merged: SyncedNote = {
    ...newer,
    text: ticked ?? author.text,
    dueReading: (oneText ? winner(fork, { fields: ['dueReading'] }) : author).dueReading,
    ...take(oneText || newer.url === older.url ? winner(fork, LINK) : author, LINK),
    tags: mergeSets(fork, ({ tags }) => tags, tagKey),
    ticks: mergeSets(
      fork,
      ({ ticks }) => ticks,
      ({ occurrence }) => occurrence,
    ),
    photos: mergeSets(
      fork,
      ({ photos }) => photos,
      ({ id }) => id,
    ),
  };
  for (const group of GROUPS) Object.assign(merged, take(winner(fork, group), group));
  return {
    note: followTicks(makeConsistent(merged, fork), fork),
    loser: clash && !oneText && !isBlank(older.text) ? older : null,
  };
}
