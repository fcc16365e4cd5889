import { describe, expect, test } from 'vitest';
import { remoteContract } from '../../testing/remote-contract';
import type { OutgoingRecord } from '../remote';
import { createCloudKitRemote } from './cloudkit-remote';
import { createFakeCloudKit } from './testing/fake-cloudkit';

const note = (id: string, body = '{}', version: string | null = null): OutgoingRecord => ({
  kind: 'note',
  id,
  body,
  version,
});
const notes = (count: number, body?: string) =>
  Array.from({ length: count }, (_, at) => note(`n${at}`, body));

async function connected() {
  const icloud = createFakeCloudKit();
  const device = icloud.addDevice();
  const remote = createCloudKitRemote(device.bridge);
  await remote.account();
  await remote.create();
  const other = createCloudKitRemote(icloud.addDevice().bridge);
  const saves = () => device.calls.filter((call) => call === 'saveRecords').length;
  async function saved(record: OutgoingRecord) {
    const [result] = await remote.push([record]);
    return result?.outcome === 'saved' ? result.version : expect.unreachable();
  }
  return { icloud, device, remote, other, saves, saved };
}

describe.each([
  ['at its documented limits', {}],
  ['after Apple has lowered the limits', { items: 37, requestBytes: 200_000 }],
])('CloudKit %s', (_, limits) => {
  remoteContract(async () => {
    const icloud = createFakeCloudKit();
    Object.assign(icloud.limits, limits);
    const connect = () => createCloudKitRemote(icloud.addDevice().bridge);
    return [connect(), connect()];
  });
});

test('notes, tags and photos are records of three types, and a pull moves no photo', async () => {
  const { icloud, remote } = await connected();
  await remote.push([note('a'), { ...note('a'), kind: 'tag' }]);
  await remote.uploadPhoto('a.jpg', new Uint8Array([1]));
  expect([...icloud.records()!].map(([name, { type }]) => [name, type])).toEqual([
    ['note-a', 'Note'],
    ['tag-a', 'Tag'],
    ['photo-a.jpg', 'Photo'],
  ]);
  expect((await remote.pull(null)).records.map(({ kind }) => kind)).toEqual(['note', 'tag']);
});

test.each([
  ['1,000 short notes', notes(1000), 5],
  ['100 notes of 60 KB', notes(100, '中'.repeat(20_000)), 5],
])('%s are cut into batches that are never too large', async (_, records, requests) => {
  const { icloud, remote, saves } = await connected();
  await remote.push(records);
  expect([icloud.records()!.size, saves()]).toEqual([records.length, requests]);
});

test.each([
  ['record', 1_100_000],
  ['request', 2_100_000],
])('a note past the limit of a %s is refused, and the others are saved', async (_, length) => {
  const { remote } = await connected();
  const outcomes = await remote.push([note('a'), note('b', 'x'.repeat(length)), note('c')]);
  expect(outcomes.map(({ outcome }) => outcome)).toEqual(['saved', 'refused', 'saved']);
});

test('a save by another device between the look-up and the save is a conflict', async () => {
  const { device, remote, other, saved } = await connected();
  const version = await saved(note('a'));
  device.before = (call) => call === 'saveRecords' && other.push([note('a', '"theirs"', version)]);
  expect(await remote.push([note('a', '"mine"', version)])).toMatchObject([
    { outcome: 'conflict', current: { body: '"theirs"' } },
  ]);
});

test('a version from a removed zone overwrites nothing in the new one', async () => {
  const { remote, other, saved } = await connected();
  const [a, b] = [await saved(note('a')), await saved(note('b'))];
  await other.removeAll();
  await other.create();
  await other.push([note('a', '"new"')]);
  expect(await remote.push([note('a', '"old"', a), note('b', '"old"', b)])).toMatchObject([
    { outcome: 'conflict', current: { body: '"new"' } },
    { outcome: 'conflict', current: null },
  ]);
});

test('a full account stops at the first batch, and says how long to wait', async () => {
  const { icloud, remote, saves } = await connected();
  icloud.limits.quotaBytes = 20;
  const full = { code: 'quota', message: 'iCloud full, sync paused', retryAfterMs: 300_000 };
  await expect(remote.push(notes(1000))).rejects.toMatchObject(full);
  await expect(remote.uploadPhoto('a.jpg', new Uint8Array(9))).rejects.toMatchObject(full);
  expect(saves()).toBe(1);
});

test.each([
  ['networkUnavailable', 'offline'],
  ['networkFailure', 'offline'],
  ['serverResponseLost', 'offline'],
  ['requestRateLimited', 'retry-after'],
  ['serviceUnavailable', 'retry-after'],
  ['zoneBusy', 'retry-after'],
  ['accountTemporarilyUnavailable', 'retry-after'],
  ['notAuthenticated', 'login-refused'],
  ['managedAccountRestricted', 'login-refused'],
  ['CKErrorDomain 1', 'failed'],
])('%s is "%s" from every call, with the wait that came with it', async (error, code) => {
  const { device, remote } = await connected();
  device.before = () => ({ error, retryAfterSeconds: 2.5 });
  const calls = [
    remote.account(),
    remote.create(),
    remote.pull(null),
    remote.push([note('a')]),
    remote.uploadPhoto('a.jpg', new Uint8Array(1)),
    remote.downloadPhoto('a.jpg'),
    remote.removePhoto('a.jpg'),
    remote.removeAll(),
  ];
  const reason = { name: 'SyncError', code, retryAfterMs: 2500 };
  expect(await Promise.allSettled(calls)).toMatchObject(calls.map(() => ({ reason })));
});

test.each([
  ['expireTokens', 'token-expired'],
  ['purge', 'purged'],
  ['resetEncryption', 'zone-missing'],
] as const)('after %s a pull fails with "%s"', async (event, code) => {
  const { icloud, remote } = await connected();
  const { token } = await remote.pull(null);
  icloud[event]();
  await expect(remote.pull(token)).rejects.toMatchObject({ code });
});

test('a page with a record that could not be fetched gives no token', async () => {
  const { bridge } = createFakeCloudKit().addDevice();
  const page = { results: [{ error: 'networkFailure' }], token: 'past it', more: false };
  const remote = createCloudKitRemote({ ...bridge, changes: async () => page });
  await expect(remote.pull(null)).rejects.toMatchObject({ code: 'offline' });
});

test('when the account changes in mid-sync, nothing moves to or from the new one', async () => {
  const { icloud, device, remote } = await connected();
  const bob = createCloudKitRemote(icloud.addDevice('bob').bridge);
  await bob.create();
  await bob.push([note('his')]);
  device.account = 'bob';
  const calls = [
    remote.push([note('hers')]),
    remote.push([note('his', '{}', 'stale')]),
    remote.uploadPhoto('a.jpg', new Uint8Array(1)),
    remote.pull(null),
    remote.removeAll(),
  ];
  const reason = { code: 'account-changed' };
  expect(await Promise.allSettled(calls)).toMatchObject(calls.map(() => ({ reason })));
  expect([...icloud.records('bob')!.keys()]).toEqual(['note-his']);
});
