import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { png } from '@notesort/core/testing/png';
import { article, file, html, startSite } from '@notesort/core/links/testing/site';
import { describe, expect, onTestFinished, test } from 'vitest';
import { newDevice } from './testing/notesort';

async function newSite() {
  const site = await startSite({
    '/post': html(article('Notes on sleep', '/cover.png')),
    '/cover.png': file('image/png', png()),
    '/data': file('application/json', '{"key": "for members only"}'),
  });
  onTestFinished(site.close);
  return site;
}

describe('the command line', () => {
  test('add waits for previews, keeps the order of its input and downloads no image', async () => {
    const [site, { json, data }] = [await newSite(), newDevice()];
    const lines = [site.url('/post'), site.url('/gone'), `read ${site.url('/once')}`];
    expect(await json(['add'], lines.join('\n'))).toMatchObject([
      {
        category: 'reference',
        linkState: 'ok',
        linkTitle: 'Notes on sleep',
        linkThumbUrl: site.url('/cover.png'),
      },
      { linkState: 'failed', linkTitle: null },
      { linkState: 'none', url: site.url('/once') },
    ]);
    expect(site.paths().sort()).toEqual(['/gone', '/post']);
    expect(existsSync(join(data, 'media'))).toBe(false);
  });

  test.each([['list'], ['search', 'sleep'], ['add', 'buy milk']])(
    'a link saved offline gets its headline at the next %s',
    async (...command) => {
      const [site, { json }] = [await newSite(), newDevice()];
      const waiting = [{ linkState: 'fetching', linkTitle: null }];
      expect(await json(['--offline', 'add', site.url('/post')])).toMatchObject(waiting);
      expect(await json(['--offline', 'list'])).toMatchObject(waiting);
      await json(['today']);
      expect(site.requests).toEqual([]);
      expect(await json(command)).toHaveLength(1);
      expect(await json(['--offline', 'search', 'sleep'])).toMatchObject([{ linkState: 'ok' }]);
    },
  );
});

describe('the preview endpoint', () => {
  async function ask(server: URL, body: unknown, headers: object, method = 'POST') {
    const sent = request(new URL('link-preview', server), { method, headers: { ...headers } });
    const [response] = await once(sent.end(JSON.stringify(body)), 'response');
    return { status: response.statusCode, body: await text(response), headers: response.headers };
  }

  test('gives its own page the preview and thumbnail, and nothing else of a site', async () => {
    const [site, server] = [await newSite(), await newDevice().serve()];
    const preview = async (url: string) =>
      JSON.parse((await ask(server, { url }, { origin: server.origin })).body);
    expect(await preview(site.url('/post'))).toEqual({
      kind: 'found',
      title: 'Notes on sleep',
      imageUrl: site.url('/cover.png'),
      thumbnail: { format: 'png', base64: png().toString('base64') },
    });
    const nothing = { kind: 'found', title: null, imageUrl: null, thumbnail: null };
    expect(await preview(site.url('/data'))).toEqual(nothing);
    expect(await preview(site.url('/cover.png'))).toEqual(nothing);
    expect(await preview('data:text/html,<title>No</title>')).toEqual({ kind: 'failed' });
  });

  test('refuses other pages and malformed requests without fetching', async () => {
    const [site, server] = [await newSite(), await newDevice().serve()];
    const [url, origin, rebound] = [site.url('/post'), server.origin, `other.test:${server.port}`];
    const answers = [
      await ask(server, { url }, {}),
      await ask(server, { url }, { origin: 'null' }),
      await ask(server, { url }, { origin: site.url('') }),
      await ask(server, { url }, { origin: `http://${rebound}`, host: rebound }),
      await ask(server, { url }, { origin, host: rebound }),
      await ask(server, undefined, { origin: site.url('') }, 'OPTIONS'),
      await ask(server, undefined, { origin }, 'GET'),
      await ask(server, { url }, { origin, 'content-length': 1e6 }),
      await ask(server, { url: 7 }, { origin }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([
      403, 403, 403, 403, 403, 403, 405, 413, 400,
    ]);
    expect(JSON.stringify(answers)).not.toContain('access-control');
    expect(site.requests).toEqual([]);
  });

  test('fetches nothing under --offline', async () => {
    const [site, server] = [await newSite(), await newDevice().serve('--offline')];
    const { body } = await ask(server, { url: site.url('/post') }, { origin: server.origin });
    expect([JSON.parse(body), site.requests]).toEqual([{ kind: 'offline' }, []]);
  });
});
