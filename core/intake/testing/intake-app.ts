import type { NotifierAccess, Ports } from '../../index';
import { createFakePreviewer } from '../../links/testing/fake-previewer';
import { createFakeNotifier } from '../../reminders/testing/fake-notifier';
import { taskApp } from '../../tasks/testing/task-app';
import { createFakeClock } from '../../testing/fake-clock';
import { createFakeQueue } from './fake-queue';

/** The app on an iPhone in New York, at 10:00 on Wednesday 6 January 2027. */
export async function intakeApp(
  ports: Omit<Partial<Ports>, 'clock'> = {},
  access?: NotifierAccess,
) {
  const clock = createFakeClock();
  const outside = createFakeQueue(clock);
  const previewer = createFakePreviewer(null);
  const { notifier, device } = createFakeNotifier(clock, access);
  const app = await taskApp(clock, { intakeQueue: outside.queue, previewer, notifier, ...ports });
  await app.core.settled();
  return {
    ...outside,
    app,
    clock,
    device,
    notifier,
    visited: () => previewer.visits.map(({ url }) => url),
    async foreground() {
      app.core.wake('foreground');
      await app.core.settled();
    },
    /** Every note's text, in the order of saving. */
    texts: async () =>
      (await app.testCore.ports.sql.query('SELECT text FROM notes ORDER BY seq', [])).flat(),
  };
}
