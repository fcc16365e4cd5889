import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { describe, expect, test } from 'vitest';
import { addDays, FREQUENCIES, withDay, withRepeat, type RepeatRule } from '../index';
import { firstOccurrenceFrom, occurrenceAfter } from './repeat';
import { dueAt, every } from './testing/task-app';

test.each([
  ['daily', every('daily'), '2027-12-30 2027-12-31 2028-01-01'],
  ['every 3 days', every('daily', 3), '2027-02-25 2027-02-28 2027-03-03'],
  ['weekly', every('weekly'), '2027-01-06 2027-01-13 2027-01-20'],
  ['on Sundays, which are 0', every('weekly', 1, [0]), '2027-01-10 2027-01-17'],
  ['on weekdays', every('weekly', 1, [1, 2, 3, 4, 5]), '2027-01-07 2027-01-08 2027-01-11'],
  ['every other weekend', every('weekly', 2, [0, 6]), '2027-01-09 2027-01-10 2027-01-23'],
  ['monthly on the 31st', every('monthly'), '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
  ['every 3 months', every('monthly', 3), '2027-11-30 2028-02-29 2028-05-30'],
  ['on leap day', every('yearly'), '2028-02-29 2029-02-28 2030-02-28 2031-02-28 2032-02-29'],
])('a repeat %s', (_, pattern, written) => {
  const days = written.split(' ');
  const rule = dueAt(days[0]!, pattern).repeat!;
  expect(days.slice(0, -1).map((day) => occurrenceAfter(rule, day))).toEqual(days.slice(1));
});

/** Says whether a rule falls on a day, with another library's arithmetic. */
function fallsOn({ freq, interval, weekdays, anchor }: RepeatRule, text: string) {
  const [start, day] = [Temporal.PlainDate.from(anchor), Temporal.PlainDate.from(text)];
  const days = start.until(day).days;
  if (days < 0) return false;
  if (freq === 'daily') return days % interval === 0;
  if (freq === 'weekly') {
    const week = Math.floor((days + start.dayOfWeek - 1) / 7);
    return week % interval === 0 && weekdays.includes(day.dayOfWeek % 7);
  }
  const months = (day.year - start.year) * 12 + day.month - start.month;
  const step = freq === 'yearly' ? 12 * interval : interval;
  return months % step === 0 && day.day === Math.min(start.day, day.daysInMonth);
}

test('the first occurrence is the one that a walk through the days finds', () => {
  const day = fc.nat(800).map((days) => addDays('2027-01-01', days));
  const rule = fc.record({
    freq: fc.constantFrom(...FREQUENCIES),
    interval: fc.integer({ min: 1, max: 3 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    anchor: day,
  });
  fc.assert(
    fc.property(rule, day, (rule, from) => {
      let walked = from < rule.anchor ? rule.anchor : from;
      while (!fallsOn(rule, walked)) walked = addDays(walked, 1);
      expect(firstOccurrenceFrom(rule, from)).toBe(walked);
    }),
    { seed: 1, numRuns: 200 },
  );
});

describe('editing a repeat', () => {
  test('every other Monday, chosen on a Wednesday, starts on the coming Monday', () => {
    expect(dueAt('2027-01-06', every('weekly', 2, [1])).dueDate).toBe('2027-01-11');
  });

  test('the 31st is kept when the repeat is edited in February', () => {
    const february = { ...dueAt('2027-01-31', every('monthly')), dueDate: '2027-02-28' };
    expect(withRepeat(february, every('monthly')).repeat?.anchor).toBe('2027-01-31');
    expect(withDay(february, '2027-02-28').repeat?.anchor).toBe('2027-01-31');
  });

  test('a new day moves the whole repeat, and one weekday follows it', () => {
    expect(withDay(dueAt('2027-01-06T09:00', every('weekly')), '2027-01-08')).toEqual(
      dueAt('2027-01-08T09:00', every('weekly', 1, [5])),
    );
    const weekdays = dueAt('2027-01-06', every('weekly', 1, [1, 3]));
    expect(withDay(weekdays, '2027-01-09').dueDate).toBe('2027-01-11');
  });
});
