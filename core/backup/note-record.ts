import { MAX_LINK_TITLE_LENGTH, toLinkTitle } from '../links/link-title';
import { linkOf } from '../model/address';
import type { Due } from '../model/due';
import type { Note, NoteFields } from '../model/note';
import { clampedInstant, dateOf, isInOurTime, type Instant } from '../model/time';
import type { Clock } from '../time/clock';
import type { DueRecord, NoteRecord } from './records';

export type Completions = NonNullable<NoteRecord['completions']>;

/** A note without what belongs to this device. Rare fields are left out while they are unused. */
export function toRecord(note: Note, completions: Completions | undefined): NoteRecord {
  return {
    id: note.id,
    text: note.text,
    createdAt: note.createdAt,
    createdOn: note.createdOn,
    updatedAt: note.updatedAt,
    archivedAt: note.archivedAt ?? undefined,
    pinned: note.pinned || undefined,
    category: note.category,
    categorySource: note.categorySource,
    classifyState: note.classifyState,
    confidence: note.confidence,
    guesses: note.guesses ?? undefined,
    priority: note.priority,
    done: note.done,
    doneAt: note.doneAt,
    dueDate: note.dueDate,
    dueTime: note.dueTime,
    repeat: note.repeat,
    dueSource: note.dueSource === 'none' ? undefined : note.dueSource,
    dueReading: note.dueReading ?? undefined,
    dueUnreadAt: note.dueUnreadAt ?? undefined,
    postponedFrom: note.postponedFrom ?? undefined,
    snoozedUntil: note.snoozedUntil ?? undefined,
    url: note.url,
    linkTitle: note.linkTitle,
    linkTitleEdited: note.linkTitleEdited || undefined,
    linkThumbUrl: note.linkThumbUrl,
    linkState: note.linkState,
    completions,
    tagIds: note.tags.map(({ id }) => id),
    photoIds: note.photos.map(({ id }) => id),
  };
}

/** In the one spelling that sorts by time. */
export function toInstant(written: string): Instant {
  if (written[10] === 'T' && written[23] === 'Z' && isInOurTime(written)) return written;
  return clampedInstant(
    Date.parse(written.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')),
  );
}

function toDue({ dueDate, dueTime, repeat }: DueRecord): Due {
  if (!repeat) return { dueDate, dueTime: dueTime?.slice(0, 5) ?? null, repeat: null };
  const weekdays = repeat.freq === 'weekly' ? [...new Set(repeat.weekdays ?? [])].sort() : [];
  const { freq, interval, anchor, until } = repeat;
  const end = until ? { until } : {};
  return {
    ...toDue({ dueDate, dueTime }),
    repeat: { freq, weekdays, interval: interval ?? 1, anchor: anchor ?? dueDate, ...end },
  };
}

/** The note that a record gives on this device. */
export function fromRecord(record: NoteRecord, clock: Clock): NoteFields {
  const { dueDate, dueReading: reading, linkTitle = null } = record;
  const createdAt = toInstant(record.createdAt);
  const due = dueDate ? toDue({ dueDate, dueTime: record.dueTime, repeat: record.repeat }) : null;
  const category = record.category ?? (record.done || due ? 'task' : null);
  return {
    id: record.id,
    text: record.text,
    editedFrom: null,
    origin: 'import',
    createdAt,
    createdOn: record.createdOn ?? dateOf(clock.toLocal(new Date(createdAt))),
    updatedAt: toInstant(record.updatedAt),
    deletedAt: null,
    archivedAt: record.archivedAt ? toInstant(record.archivedAt) : null,
    pinned: record.pinned ?? false,
    category,
    categorySource: category ? (record.categorySource ?? 'user') : 'none',
    classifyState: record.classifyState ?? (category ? 'done' : 'pending'),
    confidence: record.confidence ?? null,
    sortFailures: 0,
    guesses: record.guesses ?? null,
    priority: record.priority ?? null,
    done: record.done ?? false,
    doneAt: record.doneAt ? toInstant(record.doneAt) : null,
    dueDate: due?.dueDate ?? null,
    dueTime: due?.dueTime ?? null,
    repeat: due?.repeat ?? null,
    dueSource: record.dueSource ?? (due ? 'user' : 'none'),
    dueReading: reading
      ? { ...toDue(reading), phrase: reading.phrase, writtenAt: reading.writtenAt.slice(0, 16) }
      : null,
    dueUnreadAt: record.dueUnreadAt?.slice(0, 16) ?? null,
    postponedFrom: record.postponedFrom ?? null,
    snoozedUntil: record.snoozedUntil ? toInstant(record.snoozedUntil) : null,
    url: record.url === undefined ? linkOf(record.text) : record.url,
    linkTitle:
      linkTitle && linkTitle.length > MAX_LINK_TITLE_LENGTH ? toLinkTitle(linkTitle) : linkTitle,
    linkTitleEdited: record.linkTitleEdited ?? false,
    linkThumbUrl: record.linkThumbUrl ?? null,
    linkThumbPath: null,
    linkState: record.linkState ?? 'none',
    // An imported link is not visited unasked.
    linkTries: 0,
  };
}
