import { sql, type SQL } from 'drizzle-orm';
import type { Note } from '../model/note';
import type { LocalDate } from '../model/time';
import {
  NEWEST_FIRST,
  PAGE_SIZE,
  toPage,
  type Cursor,
  type NotePage,
  type PageRequest,
} from '../store/note-pages';
import { selectNotes } from '../store/read-notes';
import type { Db } from '../store/store';
import { addDays } from '../time/calendar-days';

/** The parts of Today, in the order in which they are shown. */
export const TODAY_SECTIONS = ['overdue', 'due', 'habits'] as const;

/** How many rows of a list a screen reads at first. */
export const SCREENFUL = 12;

export type TaskList = (typeof TODAY_SECTIONS)[number] | 'upcoming' | 'undated';

// `dueOrder` is a generated column that only open, dated tasks have. It starts with the due date
// and sorts by day, time, priority and age, so each list here is one run of an index.

export function dueOn(first: LocalDate, last: LocalDate): SQL {
  return sql`dueOrder >= ${first} AND dueOrder < ${addDays(last, 1)}`;
}

/** Open tasks in due order. `source` names the index and gives the condition. */
export function selectDue(
  db: Db,
  source: SQL,
  after: Pick<Cursor, 'id'> | null | undefined,
  limit: number,
): Promise<Note[]> {
  const start = after
    ? sql`AND (dueOrder, seq) > (SELECT dueOrder, seq FROM notes WHERE id = ${after.id})`
    : sql``;
  return selectNotes(db, sql`${source} ${start} ORDER BY dueOrder, seq LIMIT ${limit}`);
}

export function habitsDueBy(last: LocalDate): SQL {
  return sql`INDEXED BY notes_habits WHERE repeat IS NOT NULL AND dueOrder < ${addDays(last, 1)}`;
}

function datedSource(list: Exclude<TaskList, 'undated'>, today: LocalDate): SQL {
  switch (list) {
    case 'overdue':
      return sql`INDEXED BY notes_due WHERE repeat IS NULL AND dueOrder < ${today}`;
    case 'due':
      return sql`INDEXED BY notes_due WHERE repeat IS NULL AND ${dueOn(today, today)}`;
    case 'habits':
      return habitsDueBy(today);
    case 'upcoming':
      return sql`INDEXED BY notes_due WHERE dueOrder >= ${addDays(today, 1)}`;
  }
}

export async function readTaskList(
  db: Db,
  list: TaskList,
  today: LocalDate,
  { after, limit = PAGE_SIZE }: PageRequest,
): Promise<NotePage> {
  const found =
    list === 'undated'
      ? await selectNotes(
          db,
          sql`INDEXED BY notes_undated
            WHERE shelf = 'inbox' AND category = 'task' AND dueDate IS NULL
            AND ${NEWEST_FIRST.after(after)} ${NEWEST_FIRST.by} LIMIT ${limit + 1}`,
        )
      : await selectDue(db, datedSource(list, today), after, limit + 1);
  return toPage(found, limit);
}
