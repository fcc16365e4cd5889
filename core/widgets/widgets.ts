import { sql } from 'drizzle-orm';
import type { Subscription } from '../billing/subscription';
import { wokenBy, type Job } from '../jobs/job';
import { dateOf, type LocalDate, type TimeOfDay } from '../model/time';
import type { Context } from '../store/context';
import type { Db } from '../store/store';
import { habitsDueBy, selectDue } from '../tasks/task-lists';
import { addDays } from '../time/calendar-days';
import { localNow } from '../time/clock';
import {
  LISTED_TASKS,
  makeSnapshot,
  SNAPSHOT_DAYS,
  type Agenda,
  type WidgetSnapshot,
} from './snapshot';

/** The system's widgets. */
export interface WidgetHost {
  /** As the device's clock shows it. */
  formatTime(time: TimeOfDay): string;
  /** Makes every widget draw this. */
  publish(snapshot: WidgetSnapshot): Promise<void>;
}

export interface WidgetPorts {
  readonly widgetHost?: WidgetHost | null;
}

export interface Widgets {
  /** The next seven days as of now. It works whether or not jobs have started. */
  snapshot(): Promise<WidgetSnapshot>;
  /** Publishes it, after a change that was made with the jobs not started. */
  refresh(): Promise<void>;
}

async function readAgenda(db: Db, today: LocalDate): Promise<Agenda> {
  const end = addDays(today, SNAPSHOT_DAYS);
  const due = sql`INDEXED BY notes_due WHERE dueOrder < ${end}`;
  const tasks = [
    ...(await selectDue(db, sql`${due} AND repeat IS NULL`, null, LISTED_TASKS)),
    ...(await selectDue(db, habitsDueBy(addDays(end, -1)), null, LISTED_TASKS)),
  ];
  const counts = await db.values<[LocalDate, number]>(
    sql`SELECT max(substr(dueOrder, 1, 10), ${today}), count(*) FROM notes ${due} GROUP BY 1`,
  );
  return { tasks, counts };
}

export function createWidgets(
  { store, clock }: Context,
  { widgetHost: host }: WidgetPorts,
  subscription: Pick<Subscription, 'access'>,
): { widgets: Widgets; job: Job } {
  async function snapshot(): Promise<WidgetSnapshot> {
    const today = dateOf(localNow(clock));
    const agenda = await store.read((db) => readAgenda(db, today));
    const access = await subscription.access();
    return makeSnapshot(agenda, access, today, (time) => host?.formatTime(time) ?? time);
  }

  // iOS rations a widget's reloads, except while its app is in front.
  let published: string | undefined;
  const job: Job = async (run) => {
    if (!host) return;
    const current = await snapshot();
    const version = JSON.stringify(current);
    if (version === published && !wokenBy(run, 'foreground', 'zone')) return;
    await host.publish(current);
    published = version;
  };

  const refresh = async (): Promise<void> => host?.publish(await snapshot());
  return { widgets: { snapshot, refresh }, job };
}
