import { expect, test } from 'vitest';
import { newDevice } from '../testing/notesort';

test('today prints overdue tasks, today’s and habits, and done moves a repeat on', async () => {
  const { json, run } = newDevice();
  const lines = [
    'take vitamins every day 8am',
    'call the dentist tomorrow 3pm',
    'pay the gas bill today',
    'call the bank on 20 January',
    'pay rent on the 31st of every month',
  ];
  const [habit, , , , rent] = await json(['add', '--now', '2027-01-06T07:00'], lines.join('\n'));
  const now = ['--now', '2027-01-07T10:00'];
  const today = async (...args: string[]) =>
    (await json(['today', ...now, ...args])).map(({ text }) => text);

  expect(await today()).toEqual([lines[2], lines[1], lines[0]]);
  expect((await run(['today', ...now])).stdout).toMatch(
    /gas bill today {2}\(overdue since 2027-01-06\)\n.*\(due 2027-01-07 15:00\)\n/,
  );
  expect(await today('--limit', '2')).toEqual([lines[2], lines[1]]);
  expect(await json(['done', habit.id, ...now])).toMatchObject([
    { done: false, dueDate: '2027-01-08', dueTime: '08:00' },
  ]);
  expect(await today()).toEqual([lines[2], lines[1]]);
  expect(await json(['done', rent.id, ...now])).toMatchObject([{ dueDate: '2027-02-28' }]);
  expect(await json(['done', rent.id, ...now])).toMatchObject([{ dueDate: '2027-03-31' }]);
});
