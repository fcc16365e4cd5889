import { expect, onTestFinished, test } from 'vitest';
import { fakeImage } from '../../testing/fake-image';
import { edit, sync, textsOf } from '../../testing/sync-devices';
import { createTestCore, realWeights } from '../../testing/test-core';
import { createCloudKitRemote } from './cloudkit-remote';
import { createFakeCloudKit } from './testing/fake-cloudkit';

const MINUTE = 60_000;

/** Two real cores on one iCloud account, in step, each holding "Old door code". */
async function phoneAndTablet() {
  const icloud = createFakeCloudKit();
  async function signIn() {
    const device = icloud.addDevice();
    const app = await createTestCore({
      icloud: (signal) => createCloudKitRemote(device.bridge, signal),
      loadWeights: realWeights,
    });
    onTestFinished(app.core.close);
    return { ...app, device, sync: () => sync(app).then(app.core.sync.status) };
  }
  const [phone, tablet] = [await signIn(), await signIn()];
  const { id } = await phone.add('Old door code');
  for (const one of [phone, tablet]) {
    expect(one.device.calls).toEqual([]);
    await one.core.sync.turnOn({ kind: 'icloud' });
    await one.sync();
  }
  const syncBoth = () => sync(phone, tablet, phone, tablet);
  async function expectOnBoth(...texts: string[]) {
    await syncBoth();
    for (const one of [phone, tablet]) {
      expect(await textsOf(one)).toEqual(texts.sort());
      const status = await one.core.sync.status();
      expect(status).toMatchObject({ waiting: 0, problem: null, question: null });
    }
  }
  return { icloud, phone, tablet, id, syncBoth, expectOnBoth };
}

test('a note, its tag, its photo and a deletion cross between devices', async () => {
  const { icloud, phone, tablet, id, expectOnBoth } = await phoneAndTablet();
  const view = await phone.add('The view #walks');
  await phone.core.photos.add({ noteId: view.id }, [fakeImage()]);
  await tablet.core.notes.remove([id]);
  await expectOnBoth('The view #walks');

  const { tags, photos } = await tablet.settle(view.id);
  expect(tags.map(({ name }) => name)).toEqual(['walks']);
  const bytes = await tablet.ports.media.read(photos[0]!.localPath);
  expect(new TextDecoder().decode(bytes!)).toBe('jpeg 2048x1536');
  const types = new Set([...icloud.records()!.values()].map(({ type }) => type));
  expect(types).toEqual(new Set(['Note', 'Tag', 'Photo']));
});

test('both texts survive when two offline devices edit one note', async () => {
  const { phone, tablet, id, syncBoth } = await phoneAndTablet();
  phone.device.online = tablet.device.online = false;
  await edit(phone, id, 'Door code 1111');
  tablet.clock.advance(MINUTE);
  await edit(tablet, id, 'Door code 2222');
  expect(await phone.sync()).toMatchObject({ waiting: 1, problem: { code: 'offline' } });
  phone.device.online = tablet.device.online = true;
  await syncBoth();
  expect(await textsOf(phone)).toEqual(await textsOf(tablet));
  expect(await textsOf(phone)).toEqual([
    expect.stringContaining('Door code 1111'),
    'Door code 2222',
  ]);
});

test('600 notes cross in batches and pages under lowered limits', async () => {
  const { icloud, phone, expectOnBoth } = await phoneAndTablet();
  Object.assign(icloud.limits, { items: 60, page: 45 });
  const texts = Array.from({ length: 600 }, (_, at) => `Note ${at}`);
  await phone.core.notes.captureMany(texts);
  await expectOnBoth('Old door code', ...texts);
});

test('a save whose reply was lost makes no second note', async () => {
  const { phone, expectOnBoth } = await phoneAndTablet();
  phone.device.losesReplyTo = 'saveRecords';
  await phone.add('Gate B12');
  await expectOnBoth('Gate B12', 'Old door code');
  expect(phone.device.losesReplyTo).toBeUndefined();
});

test.each(['expireTokens', 'resetEncryption'] as const)(
  'after %s sync recovers without a question',
  async (event) => {
    const { icloud, phone, tablet, expectOnBoth } = await phoneAndTablet();
    icloud[event]();
    await phone.add('Gate B12');
    await tablet.add('Seat 14C');
    await expectOnBoth('Gate B12', 'Old door code', 'Seat 14C');
    expect(icloud.records()?.size).toBe(3);
  },
);

test('a full iCloud pauses sync, which resumes by itself once there is room', async () => {
  const { icloud, phone } = await phoneAndTablet();
  icloud.limits.quotaBytes = 0;
  await phone.add('Gate B12');
  const problem = { code: 'quota', message: 'iCloud full, sync paused' };
  expect(await phone.sync()).toMatchObject({ waiting: 1, problem });

  icloud.limits.quotaBytes = Infinity;
  phone.clock.advance(60 * MINUTE);
  await expect.poll(() => phone.core.sync.status()).toMatchObject({ waiting: 0, problem: null });
  expect(icloud.records()?.size).toBe(2);
});

test('no request goes out before the time that CloudKit named', async () => {
  const { phone, expectOnBoth } = await phoneAndTablet();
  phone.device.before = () => ({ error: 'requestRateLimited', retryAfterSeconds: 600 });
  expect((await phone.sync()).problem?.code).toBe('retry-after');
  phone.device.before = undefined;
  phone.device.calls.length = 0;

  await phone.add('Gate B12');
  phone.clock.advance(9 * MINUTE);
  phone.core.wake('foreground');
  await phone.sync();
  expect(phone.device.calls).toEqual([]);
  phone.clock.advance(2 * MINUTE);
  await expectOnBoth('Gate B12', 'Old door code');
});

test('after a purge each device keeps its notes, and uploads only when told to', async () => {
  const { icloud, phone, tablet, syncBoth } = await phoneAndTablet();
  icloud.purge();
  await syncBoth();
  for (const one of [phone, tablet]) {
    expect((await one.core.sync.status()).question?.code).toBe('purged');
    expect(await textsOf(one)).toEqual(['Old door code']);
  }
  expect(icloud.records()).toBeUndefined();
  await phone.core.sync.answer('upload');
  await phone.sync();
  expect(icloud.records()?.size).toBe(1);
});

test('Remove from cloud is not undone by the other device', async () => {
  const { icloud, phone, tablet } = await phoneAndTablet();
  await phone.core.sync.removeFromCloud();
  await tablet.add('Seat 14C');
  expect((await tablet.sync()).question?.code).toBe('purged');
  expect(icloud.records()).toBeUndefined();
  expect(await textsOf(phone)).toEqual(['Old door code']);
});

test('signing out erases nothing, and another account gets nothing unasked', async () => {
  const { icloud, phone, expectOnBoth } = await phoneAndTablet();
  phone.device.account = null;
  await phone.add('Gate B12');
  expect(await phone.sync()).toMatchObject({ problem: { code: 'login-refused' }, question: null });
  phone.device.account = 'ada';
  await expectOnBoth('Gate B12', 'Old door code');

  await icloud.addDevice('bob').bridge.saveZone();
  phone.device.account = 'bob';
  await phone.add('Seat 14C');
  expect((await phone.sync()).question?.code).toBe('account-changed');
  await phone.core.sync.answer('turn-off');
  expect(icloud.records('bob')?.size).toBe(0);
  expect(await textsOf(phone)).toEqual(['Gate B12', 'Old door code', 'Seat 14C']);
});

test('whichever request sync is turned off during, it is the last', async () => {
  const last = new Set<string | undefined>();
  for (let count = 1, stopped = true; stopped; count++) {
    const { phone, id } = await phoneAndTablet();
    await phone.core.photos.add({ noteId: id }, [fakeImage()]);
    const { calls } = phone.device;
    calls.length = 0;
    phone.device.before = async () => {
      if (calls.length === count) await phone.core.sync.turnOff();
    };
    await phone.sync();
    await new Promise((resolve) => setTimeout(resolve));
    expect(calls.slice(count)).toEqual([]);
    stopped = calls.length === count;
    last.add(calls.at(-1));
  }
  expect([...last]).toEqual(expect.arrayContaining(['account', 'saveAsset', 'fetchRecords']));
});

test('sync that was turned off can be turned on under another account', async () => {
  const { icloud, phone } = await phoneAndTablet();
  await phone.core.sync.turnOff();
  phone.device.account = 'bob';
  await phone.core.sync.turnOn({ kind: 'icloud' });
  expect(await phone.sync()).toMatchObject({ on: true, waiting: 0, problem: null });
  expect(icloud.records('bob')?.size).toBe(1);
});
