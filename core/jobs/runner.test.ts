import { expect, test } from 'vitest';
import { createFakeClock } from '../testing/fake-clock';
import { createRunner } from './runner';
import { watchClock } from './watch-clock';

function setUp() {
  const clock = createFakeClock('2027-01-06T23:58');
  const problems = [];
  const runner = createRunner({ clock, pause: async () => {}, report: (p) => problems.push(p) });
  return { clock, problems, runner };
}
const turn = () => new Promise(setImmediate);

test('a slow job delays no other, and hears of all it missed in one more run', async () => {
  const { runner } = setUp();
  const [slowRuns, quickRuns] = [[], []];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  runner.add(async ({ reasons }) => void (slowRuns.push([...reasons]), await held));
  runner.add(async ({ reasons }) => void quickRuns.push(...reasons));
  for (const reason of ['commit', 'network', 'commit'] as const) {
    await turn();
    runner.wake(reason);
  }
  await turn();
  expect(quickRuns).toEqual(['launch', 'commit', 'network', 'commit']);
  release();
  await runner.settled();
  expect(slowRuns).toEqual([['launch'], ['commit', 'network']]);
});

test('a job that throws is reported, and tried again for the same reasons', async () => {
  const { runner, clock, problems } = setUp();
  const runs = [];
  runner.add(async ({ reasons }) => {
    if (runs.push([...reasons]) === 1) throw new Error('disk');
  });
  await runner.settled();
  clock.advance(30_000);
  await runner.settled();
  expect(problems).toEqual([new Error('disk')]);
  expect(runs).toEqual([['launch'], ['launch', 'timer']]);
});

test('jobs wake at midnight and in a new zone, and not in between', async () => {
  const { runner, clock } = setUp();
  const heard = [];
  runner.add(watchClock(clock, runner.wake));
  runner.add(async ({ reasons }) => void heard.push(...reasons));
  const nextMinute = async () => (await runner.settled(), clock.advance(60_000), runner.settled());
  await nextMinute();
  expect(heard).toEqual(['launch']);
  await nextMinute();
  clock.travelTo('Europe/London');
  await nextMinute();
  expect(heard).toEqual(['launch', 'midnight', 'zone']);
});
