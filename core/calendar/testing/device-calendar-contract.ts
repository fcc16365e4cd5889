import assert from 'node:assert/strict';
import type { DeviceCalendar } from '../../index';
import { EVENTS, SOURCES } from './fake-device-calendar';

const asSet = (items: readonly object[]) =>
  items
    .map((item) => JSON.stringify(item))
    .sort()
    .join();

/** What every device calendar must do. Its device holds `EVENTS`, and answers as it is told. */
export function deviceCalendarContract(
  test: (name: string, body: () => Promise<void>) => void,
  setUp: (answer: boolean) => DeviceCalendar,
) {
  const january = ['2027-01-01T00:00', '2027-02-01T00:00'] as const;
  async function allowed() {
    const calendar = setUp(true);
    await calendar.requestAccess();
    return calendar;
  }

  test('has access only once the user has agreed', async () => {
    for (const answer of [true, false]) {
      const calendar = setUp(answer);
      assert.equal(await calendar.hasAccess(), false);
      await calendar.requestAccess();
      assert.equal(await calendar.hasAccess(), answer);
    }
  });

  test('names each calendar and its account', async () => {
    assert.equal(asSet(await (await allowed()).sources()), asSet(SOURCES));
  });

  test('gives events in wall-clock time, and all-day ones from midnight to midnight', async () => {
    const events = await (await allowed()).events(['1', '2'], ...january);
    assert.equal(asSet(events), asSet(EVENTS.map(({ event }) => event)));
  });

  test('gives the events of the chosen calendars alone, and none for no calendar', async () => {
    const calendar = await allowed();
    assert.equal(asSet(await calendar.events(['2'], ...january)), asSet([EVENTS[0]!.event]));
    assert.equal((await calendar.events([], ...january)).length, 0);
  });

  test('finds an event that began before the span', async () => {
    const events = await (await allowed()).events(['1'], '2027-01-08T00:00', '2027-01-09T00:00');
    assert.ok(events.some(({ title }) => title === 'Ski trip'));
  });
}
