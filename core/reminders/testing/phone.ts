import type { NotifierAccess } from '../../index';
import { taskApp } from '../../tasks/testing/task-app';
import { createFakeClock } from '../../testing/fake-clock';
import { createFakeNotifier } from './fake-notifier';

/** The app on a device that rings, at that wall-clock time. */
export async function phone(time: string, zone?: string, access?: NotifierAccess) {
  const clock = createFakeClock(time, zone);
  const { notifier, device } = createFakeNotifier(clock, access);
  const app = await taskApp(clock, { notifier });
  return {
    app,
    clock,
    device,
    notifier,
    rung: () => device.rung.map(({ wallTime, at }) => wallTime ?? at),
    lastRung: () => device.rung.at(-1)!.id,
    /** Lets the app react to what has happened, then moves the clock with the app open. */
    async until(later: string) {
      await app.core.settled();
      clock.advanceTo(later);
      await app.core.settled();
    },
    async fly(to: string) {
      clock.travelTo(to);
      app.core.wake('foreground');
      await app.core.settled();
      clock.advance(0);
    },
  };
}
