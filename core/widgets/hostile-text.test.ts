import { expect, test } from 'vitest';
import { intakeApp } from '../intake/testing/intake-app';
import { HOSTILE_TEXTS } from '../testing/hostile-texts';

test('markup and SQL reach widgets and notifications as the words that were written', async () => {
  const { app, device } = await intakeApp();
  for (const text of HOSTILE_TEXTS) {
    const { id } = await app.core.notes.capture(text);
    await app.core.tasks.setDue(id, { dueDate: '2027-01-06', dueTime: '15:00', repeat: null });
  }
  await app.core.settled();
  const { days } = JSON.parse(JSON.stringify(await app.core.widgets.snapshot()));
  for (const shown of [days[0].tasks, device.pending()] as { title: string }[][]) {
    expect(shown.map(({ title }) => title).sort()).toEqual([...HOSTILE_TEXTS].sort());
  }
});

test('a long title is never cut inside an emoji, which would void the snapshot in Swift', async () => {
  const { app } = await intakeApp();
  const { id } = await app.core.notes.capture(`a${'🎂'.repeat(150)}`);
  await app.core.tasks.setDue(id, { dueDate: '2027-01-06', dueTime: null, repeat: null });
  const { days } = await app.core.widgets.snapshot();
  expect(days[0]?.tasks[0]?.title).toBe(`a${'🎂'.repeat(99)}`);
});
