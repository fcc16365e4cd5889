import ICAL from 'ical.js';
import * as z from 'zod/mini';
import type { ImportMoment } from '../../backup/import-source';
import { FREQUENCIES, type Due, type RepeatRule } from '../../model/due';
import { dateOf, type LocalDate } from '../../model/time';
import { occurrenceAfter } from '../../tasks/repeat';
import { addDays, daysBetween, weekdayOf } from '../../time/calendar-days';
import { dueAt } from '../reading/moments';
import { REASONS } from '../reading/remarks';
import { endingOn, lastDayRule, repeatRule } from '../reading/repeat-rule';
import { UNREAD_RULE } from './mend-lines';
import { lastCounted, lastUntil } from './repeat-end';
import type { CalendarTime, TaskProperties } from './properties';

export const OCCURRENCES_NOT_KEPT = 'Changes to single occurrences are not kept';

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'] as const;
const MAX_DURATION_SECONDS = 100 * 365 * 86_400;

/** The parts of a rule that a repeat here can follow. Any other part fails it. */
const Rule = z.strictObject({
  freq: z.string(),
  interval: z.optional(z.number()),
  byday: z.optional(z.union([z.enum(WEEKDAYS), z.array(z.enum(WEEKDAYS))])),
  bymonthday: z.optional(z.number()),
  bymonth: z.optional(z.number()),
  count: z.optional(z.number()),
  until: z.optional(z.string()),
  wkst: z.optional(z.unknown()),
});
type Rule = z.infer<typeof Rule>;

/** `dates` are the days that the rule may be written for, in the task's own zone. */
function toRepeat(rule: Rule, dates: readonly LocalDate[], due: LocalDate): RepeatRule | null {
  const { interval = 1, bymonthday, bymonth } = rule;
  const freq = FREQUENCIES.find((name) => name === rule.freq.toLowerCase());
  if (!freq) return null;

  if (rule.byday) {
    const isWeekly = freq === 'weekly' || (freq === 'daily' && interval === 1);
    if (!isWeekly || bymonthday || bymonth) return null;
    const weekdays = [rule.byday].flat().map((name) => WEEKDAYS.indexOf(name));
    // A Monday evening there may be a Tuesday here.
    const base = dates.find((date) => weekdays.includes(weekdayOf(date))) ?? dates[0] ?? due;
    const shift = ((daysBetween(base, due) % 7) + 7) % 7;
    return repeatRule(
      'weekly',
      interval,
      due,
      weekdays.map((day) => (day + shift) % 7),
    );
  }
  if (freq === 'monthly' && bymonthday === -1 && interval === 1 && !bymonth) {
    const isLastDay = addDays(due, 1).endsWith('-01');
    return isLastDay ? lastDayRule(due) : null;
  }
  const namesOwnDay = dates.some(
    (date) =>
      (!bymonthday || bymonthday === Number(date.slice(8))) &&
      (!bymonth || bymonth === Number(date.slice(5, 7))),
  );
  const fitsFrequency =
    freq === 'yearly' ? !bymonthday || !!bymonth : !bymonth && (freq === 'monthly' || !bymonthday);
  return namesOwnDay && fitsFrequency ? repeatRule(freq, interval, due) : null;
}

function afterDuration(task: TaskProperties, start: CalendarTime, moment: ImportMoment): Due {
  const seconds = ICAL.Duration.fromString(task.text('duration')).toSeconds();
  if (!(Math.abs(seconds) < MAX_DURATION_SECONDS)) return start.here;
  if (start.written.time) {
    return dueAt(moment.localTime(new Date(Date.parse(start.instant) + seconds * 1000).toJSON()));
  }
  return { ...start.here, dueDate: addDays(start.here.dueDate, Math.floor(seconds / 86_400)) };
}

export interface Schedule {
  readonly due?: Due | undefined;
  /** What could not be set, as a line for the note's text. */
  readonly unset?: string | undefined;
}

/** When an open task is next due. `settled` are the starts of occurrences done or left out. */
export function scheduleOf(
  task: TaskProperties,
  isOpen: boolean,
  settled: readonly CalendarTime[],
  moment: ImportMoment,
): Schedule {
  const start = task.time('dtstart');
  const end = task.time('due');
  const rules = [...task.values('rrule'), ...task.values(UNREAD_RULE)];
  const once =
    end?.here ?? (start && task.has('duration') ? afterDuration(task, start, moment) : undefined);
  if (task.has('rdate')) task.problems.push('Extra dates of a repeat are not kept');
  if (rules.length === 0 || !isOpen) {
    const startsEarlier = isOpen && start && start.here.dueDate !== once?.dueDate;
    return { due: once, unset: startsEarlier ? `Starts: ${start.here.dueDate}` : undefined };
  }

  const today = dateOf(moment.now);
  const first = once ?? start?.here ?? { dueDate: today, dueTime: null, repeat: null };
  const dates = [end, start].flatMap((time) => time?.written.date ?? []);
  const rule = rules.length === 1 ? Rule.safeParse(rules[0]).data : undefined;
  const repeat = rule && toRepeat(rule, dates.length > 0 ? dates : [today], first.dueDate);
  if (!rule || !repeat) {
    task.problems.push(REASONS.repeat);
    const written = ['rrule', UNREAD_RULE]
      .flatMap((name) => task.component.getAllProperties(name))
      .map((one) => one.getFirstValue());
    return { due: once ?? start?.here, unset: `Repeats: ${written.join(' ')}` };
  }

  const lead = start ? daysBetween(start.here.dueDate, first.dueDate) : 0;
  const passed = new Set(settled.map(({ here }) => addDays(here.dueDate, lead)));
  let { dueDate } = first;
  while (passed.delete(dueDate)) dueDate = occurrenceAfter(repeat, dueDate);
  if (passed.size > 0) task.problems.push(OCCURRENCES_NOT_KEPT);
  const until = rule.until
    ? lastUntil(rule.until, (start ?? end)?.here.dueTime ?? null, lead, moment)
    : lastCounted(rule.count, repeat, first.dueDate);
  if (until && (until < today || until < dueDate || rule.count === 1)) {
    task.problems.push(REASONS.repeatEnded);
    return { due: { ...first, dueDate: until < dueDate ? first.dueDate : dueDate } };
  }
  // An end in the year 9999 stands for none.
  if (!until && rule.until?.startsWith('9') === false) task.problems.push(REASONS.repeatEnd);
  return { due: { ...first, dueDate, repeat: endingOn(repeat, until) } };
}
