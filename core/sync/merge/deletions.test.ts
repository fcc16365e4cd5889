import { describe, expect, test } from 'vitest';
import { memoryFile, memorySink } from '../../testing/memory-backups';
import { edit, everyNote, sync, textsOf, twoDevices } from '../../testing/sync-devices';

const DAY = 86_400_000;

describe.each(['deleted', 'erased'])('a note that was %s on the phone', (how) => {
  async function start(text = 'Old door code') {
    const devices = await twoDevices();
    const { phone } = devices;
    const id = await devices.shared(text);
    async function remove() {
      await phone.core.notes.remove([id]);
      if (how === 'erased') await phone.core.trash.erase([id]);
      devices.later();
    }
    return { ...devices, id, remove };
  }

  describe.each(['phone', 'tablet'] as const)('when the %s syncs first', (first) => {
    test('is revived by a later edit on the tablet', async () => {
      const devices = await start();
      await devices.remove();
      await edit(devices.tablet, devices.id, 'New door code');
      await sync(devices[first]);
      await devices.meet();
      expect(await everyNote(devices.phone)).toMatchObject([
        { id: devices.id, text: 'New door code', deletedAt: null },
      ]);
    });

    test('stays deleted after an earlier edit, whose words go to Recently Deleted', async () => {
      const devices = await start();
      await edit(devices.tablet, devices.id, 'Unseen words');
      devices.later();
      await devices.remove();
      await sync(devices[first]);
      await devices.meet();
      for (const device of [devices.phone, devices.tablet]) {
        expect(await textsOf(device)).toEqual([]);
        expect((await everyNote(device)).map(({ text }) => text)).toContain('Unseen words');
      }
    });

    test('is not revived by renaming its tag', async () => {
      const devices = await start('Old door code #home');
      await devices.remove();
      const [tag] = await devices.tablet.core.tags.list();
      await devices.tablet.core.tags.rename(tag!.id, 'house');
      await sync(devices[first]);
      await devices.meet();
      expect(await textsOf(devices.tablet)).toEqual([]);
      expect(await everyNote(devices.phone)).toHaveLength(how === 'erased' ? 0 : 1);
    });
  });

  test('stays deleted although it was last edited by a clock that runs ahead', async () => {
    const { tablet, id, remove, later, meet } = await start();
    later(400 * DAY);
    await edit(tablet, id, 'From the future');
    await meet();
    later(-400 * DAY);
    await remove();
    await meet();
    expect(await textsOf(tablet)).toEqual([]);
  });
});

test('a note deleted 90 days ago is gone from a tablet that re-sorted it meanwhile', async () => {
  const { phone, tablet, later, meet } = await twoDevices();
  await tablet.core.settings.update({ sorting: 'off' });
  const { id } = await tablet.add('Old door code');
  await sync(tablet, phone);
  await phone.core.notes.remove([id]);
  await sync(phone);
  later(90 * DAY);
  phone.core.wake('foreground');
  await sync(phone);
  await tablet.core.settings.update({ sorting: 'automatic' });
  expect(await tablet.settle(id)).toMatchObject({ categorySource: 'model' });
  expect((await tablet.core.sync.status()).waiting).toBe(1);
  await meet();
  expect([await everyNote(phone), await everyNote(tablet)]).toEqual([[], []]);
});

test('a note restored from Recently Deleted comes back on the other device', async () => {
  const { phone, tablet, shared, meet, later } = await twoDevices();
  const id = await shared('kept');
  await phone.core.notes.remove([id]);
  await meet();
  later(-DAY);
  await tablet.core.trash.restore([id]);
  await meet();
  expect(await textsOf(phone)).toEqual(['kept']);
});

test.each([false, true])(
  'a backup restores deleted notes on both devices (erased: %s)',
  async (erased) => {
    const { phone, tablet, meet, later } = await twoDevices();
    const [, b, , d] = await phone.core.notes.captureMany(['A', 'B', 'C', 'D', 'E']);
    await meet();
    let file: Uint8Array = new Uint8Array();
    await phone.core.backup.export(
      'json',
      memorySink((bytes) => (file = bytes)),
    );
    later();
    await phone.core.notes.remove([b!, d!]);
    if (erased) await phone.core.trash.empty();
    await meet();
    const bringIn = () => phone.core.backup.import([memoryFile('backup.json', file)]);
    expect(await bringIn()).toMatchObject({ restored: 2, unchanged: 3 });
    await meet();
    for (const device of [phone, tablet]) expect((await textsOf(device)).join('')).toBe('ABCDE');
    expect(await bringIn()).toMatchObject({ restored: 0, unchanged: 5 });
    expect((await phone.core.sync.status()).waiting).toBe(0);
  },
);

test('no word of an erased note stays in the cloud or in sync’s tables', async () => {
  const { phone, tablet, cloud, shared, meet } = await twoDevices();
  const id = await shared('secret #secrettag');
  await phone.core.notes.remove([id]);
  await phone.core.trash.empty();
  const tables = async ({ ports }: typeof phone) => [
    await ports.sql.query('SELECT * FROM sync_bases', []),
    await ports.sql.query('SELECT * FROM tags', []),
  ];
  expect(JSON.stringify(await tables(phone))).not.toContain('secret');
  await meet();
  const left = [[...cloud.records.values()], await tables(phone), await tables(tablet)];
  expect(JSON.stringify(left)).not.toContain('secret');
});
