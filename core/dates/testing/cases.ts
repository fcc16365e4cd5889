import { expect, test } from 'vitest';
import { readDue } from '../reader/read-due';

export const WEDNESDAY_AT_TEN = '2027-01-06T10:00';

/** `01-12 15:00 weekly/2 1,3`: the year only if it is not 2027, the interval only if it is not 1. */
export function read(text: string, writtenAt = WEDNESDAY_AT_TEN, dayFirst = false) {
  const due = readDue(text, writtenAt, () => dayFirst)?.reading;
  if (!due) return 'none';
  const { dueDate, dueTime, repeat } = due;
  const every = repeat && repeat.freq + (repeat.interval > 1 ? `/${repeat.interval}` : '');
  const until = repeat?.until && `until ${repeat.until.replace('2027-', '')}`;
  return [dueDate.replace('2027-', ''), dueTime, every, repeat?.weekdays.join(), until]
    .filter(Boolean)
    .join(' ');
}

/** One test for each line, `text => reading`. A line with no arrow has no date. */
export function cases(table: string, writtenAt?: string, dayFirst?: boolean) {
  const rows = table
    .trim()
    .split('\n')
    .map((line) => line.trim().split(' => '))
    .map(([text = '', reading = 'none']) => [text, reading]);
  test.each(rows)('%s => %s', (text = '', reading) => {
    expect(read(text.replaceAll('↵', '\n'), writtenAt, dayFirst)).toBe(reading);
  });
}
