import { gzipSync } from 'node:zlib';
import { png } from '@notesort/core/testing/png';
import {
  article,
  endless,
  file,
  html,
  redirect,
  stalled,
  startSite,
  type Route,
} from '@notesort/core/links/testing/site';
import { createFakeClock } from '@notesort/core/testing/fake-clock';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { nodePreviewFetch, type Network } from './node-preview-fetch';

const KB = 1024;
const FAILED = { kind: 'failed' };

async function setUp(routes: Record<string, Route>, network?: Network) {
  const site = await startSite(routes);
  onTestFinished(site.close);
  const clock = createFakeClock();
  const fetchPreview = nodePreviewFetch({ thumbnails: true, clock, network });
  const get = (url = site.url('/'), signal = new AbortController().signal) =>
    fetchPreview(url, signal);
  const requested = (count: number) => vi.waitFor(() => expect(site.requests).toHaveLength(count));
  return { site, clock, get, requested };
}

test('a page gives its headline and picture, and gets no cookie, referrer or login', async () => {
  const { site, get } = await setUp({
    '/': redirect(Buffer.from('/café/post').toString('latin1')),
    '/caf%C3%A9/post': html(article('Notes on sleep', 'cover.png')),
    '/caf%C3%A9/cover.png': file('application/octet-stream', png()),
  });
  expect(await get(site.url('/#part', 'me:secret@127.0.0.1'))).toEqual({
    kind: 'found',
    title: 'Notes on sleep',
    imageUrl: site.url('/caf%C3%A9/cover.png'),
    thumbnail: { format: 'png', bytes: new Uint8Array(png()) },
  });
  const sent = site.requests.flatMap(({ headers }) => Object.keys(headers));
  expect(sent.filter((name) => /cookie|referer|origin|authorization/.test(name))).toEqual([]);
});

test.each([
  ['an error page', html('<title>Oops</title>', { status: 500 })],
  ['a missing page', html('<title>Not found</title>', { status: 404 })],
  ['a redirect to itself', redirect('/')],
  ['a redirect to a file', redirect('file:///index.html')],
  ['a redirect to nowhere', html('<title>Moved</title>', { status: 302 })],
  ['a dropped connection', (response) => response.destroy()],
] as [string, Route][])('%s is a failure', async (_, route) => {
  const { get, site } = await setUp({ '/': route });
  expect(await get()).toEqual(FAILED);
  expect(site.requests.length).toBeLessThanOrEqual(11);
});

test('what is not HTML has no title, and is not downloaded', async () => {
  const { get, site } = await setUp({ '/': endless('<title>No</title>', 'x', 'application/pdf') });
  expect(await get()).toEqual({ kind: 'found', title: null, imageUrl: null, thumbnail: null });
  await site.requests[0]!.closed;
});

describe('512 KB', () => {
  const endingAt = (length: number) => `${' '.repeat(length - 18)}<title>Far</title>`;

  test('of an endless page are parsed, and then the connection is closed', async () => {
    const { get, site } = await setUp({ '/': endless('<title>Endless</title>', '<div>') });
    expect(await get()).toMatchObject({ kind: 'found', title: 'Endless' });
    await site.requests[0]!.closed;
  });

  test.each([
    [512 * KB, 'Far'],
    [512 * KB + 11, null],
    [50_000 * KB, null],
  ])('are counted unpacked: a title that ends at byte %i is %s', async (length, title) => {
    const headers = { 'Content-Encoding': 'gzip' };
    const { get } = await setUp({ '/': html(gzipSync(endingAt(length)), { headers }) });
    expect(await get()).toMatchObject({ kind: 'found', title });
  });

  test('are not waited for once the tags have come', async () => {
    const { get, site } = await setUp({ '/': stalled(article('Early', '/none.png')) });
    expect(await get()).toMatchObject({ title: 'Early', thumbnail: null });
    await site.requests[0]!.closed;
  });
});

describe('8 s', () => {
  test('end a request that gets no answer, counted from before its redirects', async () => {
    const { get, site, clock, requested } = await setUp({ '/silent': () => {} });
    site.routes['/'] = (response) => {
      clock.advance(7000);
      redirect('/silent')(response);
    };
    const outcome = get();
    await requested(2);
    clock.advance(1000);
    expect(await outcome).toEqual(FAILED);
    await site.requests[1]!.closed;
  });

  test.each([
    ['<title>Slow</title>', { kind: 'found', title: 'Slow' }],
    ['<html>', FAILED],
  ])('end a page that stalls after %s, and what arrived is parsed', async (start, expected) => {
    const { get, site, clock } = await setUp({});
    site.routes['/'] = (response) => {
      stalled(start)(response);
      setTimeout(() => clock.advance(8000), 500);
    };
    expect(await get()).toMatchObject(expected);
    await site.requests[0]!.closed;
  });

  test('end a name that is never resolved', async () => {
    const { get, clock } = await setUp(
      {},
      { resolve: () => new Promise(() => {}), isPrivate: () => true },
    );
    const outcome = get();
    clock.advance(8000);
    expect(await outcome).toEqual(FAILED);
  });

  test('end a picture that never comes, and the headline is kept', async () => {
    const routes = { '/': html(article('Post', '/cover')), '/cover': () => {} };
    const { get, clock, requested } = await setUp(routes);
    const outcome = get();
    await requested(2);
    clock.advance(8000);
    expect(await outcome).toMatchObject({ title: 'Post', thumbnail: null });
  });
});

test.each([
  ['a page that calls itself an image', file('image/png', article('No'))],
  ['a drawing that could hold a script', file('image/svg+xml', '<svg width="9" height="9"/>')],
  ['a file over 2 MB', file('image/png', Buffer.concat([png(), Buffer.alloc(2048 * KB)]))],
  ['an endless file', endless(png(), 'x', 'image/png')],
  ['a small file of enormous size', file('image/png', png(10_000, 10_000))],
  ['a counting pixel', file('image/png', png(1, 1))],
])('%s is no thumbnail', async (_, cover) => {
  const { get, site } = await setUp({ '/': html(article('Post', '/cover')), '/cover': cover });
  expect(await get()).toMatchObject({
    title: 'Post',
    imageUrl: site.url('/cover'),
    thumbnail: null,
  });
  await site.requests[1]!.closed;
});

describe('private addresses', () => {
  // Both addresses reach the test's own server; the first plays a public one.
  const [PUBLIC, PRIVATE] = ['127.0.0.1', '::ffff:127.0.0.1'];
  const at = (address: string) => ({ address, family: address === PUBLIC ? 4 : 6 });
  const network: Network = {
    resolve: async (host) => [at(host === 'news.test' ? PUBLIC : PRIVATE)],
    isPrivate: (address) => address !== PUBLIC,
  };
  const inside = { '/secret': html(article('Router')), '/camera': file('image/png', png()) };

  test.each(['router.test', '127.0.0.1', '2130706433', '[::ffff:7f00:1]'])(
    'a public page cannot lead to %s by redirect or image',
    async (host) => {
      const { get, site } = await setUp({ ...inside }, network);
      site.routes['/away'] = redirect(site.url('/secret', host));
      site.routes['/post'] = html(article('Post', site.url('/camera', host)));
      site.routes['/sly'] = html(article('Post', '/bounce'));
      site.routes['/bounce'] = redirect(site.url('/camera', host));
      expect(await get(site.url('/away', 'news.test'))).toEqual(FAILED);
      for (const path of ['/post', '/sly']) {
        expect(await get(site.url(path, 'news.test'))).toMatchObject({
          title: 'Post',
          thumbnail: null,
        });
      }
      expect(site.paths()).toEqual(['/away', '/post', '/sly', '/bounce']);
    },
  );

  test('nor can a name that turns private between two requests', async () => {
    const answers = [PUBLIC, PRIVATE];
    const turning = { ...network, resolve: async () => [at(answers.shift()!)] };
    const { get, site } = await setUp({ ...inside, '/': redirect('/secret') }, turning);
    expect([await get(site.url('/', 'news.test')), site.paths()]).toEqual([FAILED, ['/']]);
  });

  test('a public page can lead to another', async () => {
    const routes = { ...inside, '/': redirect('/post'), '/post': html(article('Post', '/camera')) };
    const { get, site } = await setUp(routes, network);
    expect(await get(site.url('/', 'news.test'))).toMatchObject({ thumbnail: { format: 'png' } });
  });

  test('one that the user saved is fetched, but not again by way of a public page', async () => {
    const { get, site } = await setUp({ ...inside });
    site.routes['/'] = redirect('/secret');
    expect(await get()).toMatchObject({ title: 'Router' });

    const answers = [true, false, true];
    const roundTrip = { resolve: async () => [at(PUBLIC)], isPrivate: () => answers.shift()! };
    const other = await setUp(
      { ...inside, '/': redirect('/out'), '/out': redirect('/secret') },
      roundTrip,
    );
    expect([await other.get(), other.site.paths()]).toEqual([FAILED, ['/', '/out']]);
  });
});

test.each([
  ['EAI_AGAIN', 'offline'],
  ['ENETUNREACH', 'offline'],
  ['ECONNREFUSED', 'failed'],
])('the error %s means %s', async (code, kind) => {
  const resolve = () => Promise.reject(Object.assign(new Error(code), { code }));
  const { get } = await setUp({}, { resolve, isPrivate: () => true });
  expect(await get()).toEqual({ kind });
});
