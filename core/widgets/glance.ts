import { dateOf } from '../model/time';
import { localNow, type Clock } from '../time/clock';
import type { WidgetSnapshot, WidgetTask } from './snapshot';

export const WIDGET_ROWS = 3;

/** What a widget shows at one moment. Snapshot.swift has the twin of this, for iOS. */
export interface Glance {
  readonly theme: WidgetSnapshot['theme'];
  readonly subscribed: boolean;
  readonly tasks: readonly WidgetTask[];
  readonly more: number;
}

/** Null once the snapshot has run out of days. */
export function glanceAt(
  snapshot: WidgetSnapshot,
  clock: Clock,
  rows = WIDGET_ROWS,
): Glance | null {
  const today = dateOf(localNow(clock));
  const day = snapshot.days.find(({ date }) => date === today);
  if (!day) return null;
  const open = day.tasks.filter(({ noteId }, at) => day.tasks[at - 1]?.noteId !== noteId);
  const tasks = open.slice(0, Math.min(rows, WIDGET_ROWS));
  const subscribed = clock.now().getTime() < snapshot.subscribedUntil;
  const more = open.length - tasks.length + day.unlisted;
  return { theme: subscribed ? snapshot.theme : 'coral', subscribed, tasks, more };
}
