import { sql } from 'drizzle-orm';
import type { Note } from '../model/note';
import type { LocalDate } from '../model/time';
import {
  NEWEST_FIRST,
  PAGE_SIZE,
  toPage,
  type NotePage,
  type PageRequest,
} from '../store/note-pages';
import { listOf, notesById, selectNotes } from '../store/read-notes';
import type { Db } from '../store/store';
import { occurrencesFrom, type Schedule } from '../tasks/occurrences';
import { dueOn, selectDue } from '../tasks/task-lists';

export interface DayMarks {
  readonly day: LocalDate;
  /** A note was written on it, as the day was where the note was written. */
  readonly written: boolean;
  /** An open task is due on it. */
  readonly due: boolean;
  /** None is, but a habit will fall on it. Apart, so that a daily one does not drown the rest. */
  readonly repeats: boolean;
}

/** Habits are read this many at first and four times as many each time after, until enough. */
const FIRST_HABITS_READ = 16;

type HabitRow = Schedule & { readonly id: string };

/** Gives `visit` each habit that is due before `day`, in due order, until it returns false. */
async function visitHabits(
  db: Db,
  day: LocalDate,
  visit: (habit: HabitRow) => boolean,
): Promise<void> {
  for (let offset = 0, limit = FIRST_HABITS_READ; ; offset += limit, limit *= 4) {
    const rows = await db.values<[string, LocalDate, string]>(
      sql`SELECT id, dueDate, json(repeat) FROM notes INDEXED BY notes_habits
        WHERE repeat IS NOT NULL AND dueOrder < ${day}
        ORDER BY dueOrder, seq LIMIT ${limit} OFFSET ${offset}`,
    );
    for (const [id, dueDate, rule] of rows) {
      const repeat = JSON.parse(rule) as Schedule['repeat'];
      if (!visit({ id, dueDate, repeat, postponedFrom: null, createdOn: dueDate })) return;
    }
    if (rows.length < limit) return;
  }
}

/** Two looks into an index for each day, however many notes the day has. */
export async function readMarks(
  db: Db,
  days: readonly LocalDate[],
  today: LocalDate,
): Promise<DayMarks[]> {
  const rows = await db.values<[LocalDate, number, number]>(sql`SELECT value,
    EXISTS (SELECT 1 FROM notes INDEXED BY notes_by_day
      WHERE createdOn = value AND deletedAt IS NULL),
    EXISTS (SELECT 1 FROM notes INDEXED BY notes_due
      WHERE dueOrder >= value AND dueOrder < value || '~')
    FROM ${listOf(days)}`);

  const free = rows.filter(([day, , due]) => !due && day >= today).map(([day]) => day);
  const [first, last] = [free[0], free[free.length - 1]];
  const unmarked = new Set(free);
  if (first && last) {
    await visitHabits(db, last, (habit) => {
      for (const { day } of occurrencesFrom(habit, first)) {
        if (day > last) break;
        unmarked.delete(day);
      }
      return unmarked.size > 0;
    });
  }
  return rows.map(([day, written, due]) => ({
    day,
    written: written === 1,
    due: due === 1,
    repeats: due === 0 && day >= today && !unmarked.has(day),
  }));
}

export interface DueOnDay {
  /** By time. A habit whose `dueDate` is an earlier day has a later occurrence on this one. */
  readonly notes: readonly Note[];
  readonly more: boolean;
}

const timeKey = ({ dueTime }: Note): string => dueTime ?? '24:00';

export async function readDueOn(
  db: Db,
  day: LocalDate,
  today: LocalDate,
  limit: number,
): Promise<DueOnDay> {
  const source = sql`INDEXED BY notes_due WHERE ${dueOn(day, day)}`;
  const found = await selectDue(db, source, null, limit + 1);
  const recurring: string[] = [];
  if (day >= today && found.length <= limit) {
    await visitHabits(db, day, (habit) => {
      if (occurrencesFrom(habit, day).next().value?.day === day) recurring.push(habit.id);
      return found.length + recurring.length <= limit;
    });
  }
  if (recurring.length > 0) found.push(...(await notesById(db, recurring)));
  const notes = found
    .slice(0, limit)
    .map((note, place) => ({ note, place }))
    .sort((a, b) => timeKey(a.note).localeCompare(timeKey(b.note)) || a.place - b.place)
    .map(({ note }) => note);
  return { notes, more: found.length > limit };
}

export async function readWrittenOn(
  db: Db,
  day: LocalDate,
  { after, limit = PAGE_SIZE }: PageRequest,
): Promise<NotePage> {
  const clauses = sql`INDEXED BY notes_by_day WHERE createdOn = ${day} AND deletedAt IS NULL
    AND ${NEWEST_FIRST.after(after)} ${NEWEST_FIRST.by} LIMIT ${limit + 1}`;
  return toPage(await selectNotes(db, clauses), limit);
}
