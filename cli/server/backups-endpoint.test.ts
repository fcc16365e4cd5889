import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { request, type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { newDevice } from '../testing/notesort';

const nameFor = (day: number) => `2027-01-0${day}-1000-1-notes-abcd1234.json`;

async function startServer() {
  const device = newDevice();
  const own = await device.serve();
  const open = (method: string, path: string, headers: OutgoingHttpHeaders) =>
    request(own, { method, path: `/backup-copies${path}`, headers });
  async function ask(
    method: string,
    path: string,
    body = '',
    headers: OutgoingHttpHeaders = { origin: own.origin },
  ) {
    const [response] = (await once(open(method, path, headers).end(body), 'response')) as [
      IncomingMessage,
    ];
    return { status: response.statusCode, body: await text(response) };
  }
  const folder = join(device.data, 'browser-backups');
  return { own, open, ask, stored: () => (existsSync(folder) ? readdirSync(folder).sort() : []) };
}

test('the last seven backups of the web app are kept in the data folder, and given back', async () => {
  const { ask, stored } = await startServer();
  expect(await ask('POST', '')).toEqual({ status: 200, body: '[]' });
  for (let day = 1; day <= 9; day++) await ask('PUT', `/${nameFor(day)}`, `day ${day}`);

  expect(stored()).toEqual([3, 4, 5, 6, 7, 8, 9].map(nameFor));
  expect(JSON.parse((await ask('POST', '')).body)).toEqual(stored().reverse());
  expect(await ask('POST', `/${nameFor(9)}`)).toEqual({ status: 200, body: 'day 9' });
  expect((await ask('POST', `/${nameFor(1)}`)).status).toBe(404);
  expect((await ask('DELETE', `/${nameFor(3)}`)).status).toBe(204);
  expect(stored()).toEqual([4, 5, 6, 7, 8, 9].map(nameFor));
});

test('only the app’s own page can read or write them', async () => {
  const { own, ask, stored } = await startServer();
  await ask('PUT', `/${nameFor(1)}`, 'private');
  for (const headers of [
    {},
    { origin: 'null' },
    { origin: 'https://other.example' },
    { origin: own.origin, host: `other.example:${own.port}` },
  ]) {
    for (const [method, path] of [
      ['POST', ''],
      ['POST', `/${nameFor(1)}`],
      ['GET', `/${nameFor(1)}`],
      ['PUT', `/${nameFor(2)}`],
      ['DELETE', `/${nameFor(1)}`],
    ]) {
      expect(await ask(method!, path!, '', headers)).toEqual({ status: 403, body: '' });
    }
  }
  expect(stored()).toEqual([nameFor(1)]);
});

test('a name that is not a backup’s, an empty body and a huge one store nothing', async () => {
  const { own, ask, stored } = await startServer();
  for (const path of ['', '/', '/../notes.db', '/..%2Fnotes.db', `/../${nameFor(1)}`]) {
    expect((await ask('PUT', path, 'x')).status).toBe(404);
  }
  expect((await ask('PUT', `/${nameFor(1)}`)).status).toBe(411);
  const huge = { origin: own.origin, 'content-length': 2 ** 31 };
  expect((await ask('PUT', `/${nameFor(1)}`, '', huge)).status).toBe(413);
  expect(stored()).toEqual([]);
});

test('an upload that breaks off leaves the backup that was there', async () => {
  const { own, open, ask, stored } = await startServer();
  await ask('PUT', `/${nameFor(1)}`, 'whole');
  const upload = open('PUT', `/${nameFor(1)}`, { origin: own.origin, 'content-length': 100 });
  upload.on('error', () => {}).write('half');
  await expect.poll(stored, { timeout: 10_000 }).toHaveLength(2);
  upload.destroy();
  await expect.poll(stored, { timeout: 10_000 }).toEqual([nameFor(1)]);
  expect((await ask('POST', `/${nameFor(1)}`)).body).toBe('whole');
});
