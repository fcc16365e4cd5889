import type { Instant, LocalDate } from '../model/time';
import type { Db } from './store';

export type CompletionRow = readonly [noteId: string, occurrence: LocalDate, doneAt: Instant];

/** Adds to the log of ticks. An occurrence that is ticked already keeps its time. */
export function addCompletions({ driver }: Db, rows: readonly CompletionRow[]): Promise<void> {
  return driver.runEach('INSERT INTO completions VALUES (?, ?, ?) ON CONFLICT DO NOTHING', rows);
}
