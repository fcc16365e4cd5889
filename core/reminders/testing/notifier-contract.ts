import assert from 'node:assert/strict';
import type { Clock, Notifier, Reminder, ReminderResponse } from '../../index';
import { MINUTE_MS } from '../../time/durations';

/** A notifier that has not been asked for permission, and the device behind it. */
export interface NotifierRig {
  notifier: Notifier;
  clock: Clock & { advance(ms: number): void };
  /** The titles of all that has rung. */
  rung(): string[];
  tap(id: string): void;
}

const same = (actual: unknown, expected: unknown) =>
  assert.equal(JSON.stringify(actual), JSON.stringify(expected));

/** What every notifier must do. `test` is that of whichever runner can load the adapter. */
export function notifierContract(
  test: (name: string, body: () => Promise<void>) => void,
  setUp: () => NotifierRig,
) {
  async function allowed() {
    const rig = setUp();
    await rig.notifier.requestAccess();
    const schedule = (id: string, minutes: number, more: Partial<Reminder> = {}) => {
      const at = new Date(rig.clock.now().getTime() + minutes * MINUTE_MS);
      const wallTime = rig.clock.toLocal(at);
      const reminder = { id, at: at.toISOString(), wallTime, title: id, body: '', ...more };
      return rig.notifier.schedule(reminder);
    };
    return { ...rig, schedule };
  }

  test('can be asked for permission, and then has it', async () => {
    const { notifier } = setUp();
    same(await notifier.access(), 'askable');
    await notifier.requestAccess();
    same(await notifier.access(), 'granted');
  });

  test('rings once, at the moment and not before', async () => {
    const { notifier, clock, schedule, rung } = await allowed();
    await schedule('a', 2);
    await schedule('b', 2, { wallTime: null });
    clock.advance(2 * MINUTE_MS - 1000);
    same([rung(), await notifier.pending()], [[], ['a', 'b']]);
    clock.advance(1000);
    same([rung(), await notifier.pending()], [['a', 'b'], []]);
    clock.advance(2 * 1440 * MINUTE_MS);
    same(rung(), ['a', 'b']);
  });

  test('replaces a reminder that has the same id', async () => {
    const { notifier, clock, schedule, rung } = await allowed();
    await schedule('a', 1);
    await schedule('a', 5, { title: 'moved' });
    clock.advance(MINUTE_MS);
    same([rung(), await notifier.pending()], [[], ['a']]);
    clock.advance(4 * MINUTE_MS);
    same(rung(), ['moved']);
  });

  test('cancels one reminder, and ignores an id that it does not know', async () => {
    const { notifier, clock, schedule, rung } = await allowed();
    await schedule('a', 1);
    await schedule('b', 1);
    await notifier.cancel('a');
    await notifier.cancel('unknown');
    await notifier.dismiss('unknown');
    clock.advance(MINUTE_MS);
    same(rung(), ['b']);
  });

  test('rings at once a reminder whose moment has passed', async () => {
    const { clock, schedule, rung } = await allowed();
    await schedule('late', -90);
    clock.advance(3000);
    same(rung(), ['late']);
  });

  test('holds a reminder for a year', async () => {
    const { clock, schedule, rung } = await allowed();
    await schedule('far', 365 * 1440);
    clock.advance((365 * 1440 - 1) * MINUTE_MS);
    same(rung(), []);
    clock.advance(MINUTE_MS);
    same(rung(), ['far']);
  });

  test('shows what has rung until it is dismissed', async () => {
    const { notifier, clock, schedule } = await allowed();
    await schedule('a', 1);
    clock.advance(MINUTE_MS);
    same(await notifier.shown(), ['a']);
    await notifier.dismiss('a');
    same(await notifier.shown(), []);
  });

  test('reports a tap until the listener stops', async () => {
    const { notifier, clock, schedule, tap } = await allowed();
    const heard: ReminderResponse[] = [];
    const stop = notifier.onResponse((response) => heard.push(response));
    await schedule('a', 1);
    await schedule('b', 1);
    clock.advance(MINUTE_MS);
    tap('a');
    stop();
    tap('b');
    same(heard, [{ id: 'a', action: 'open' }]);
  });
}
