import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createPageReader } from './read-page';

const URL_OF_PAGE = new URL('https://example.org/news/post');

/** Text is UTF-8; a list of numbers is those bytes. */
const bytes = (...parts: (string | number[] | Buffer)[]) =>
  Buffer.concat(parts.map((part) => Buffer.from(part as string)));

function read(page: string | Buffer, contentType = 'text/html', chunkBytes = Infinity) {
  const reader = createPageReader(URL_OF_PAGE, contentType);
  let rest = bytes(page);
  while (rest.length > 0 && !reader.write(rest.subarray(0, chunkBytes))) {
    rest = rest.subarray(chunkBytes);
  }
  return reader.end();
}

const og = (name: string, content: string) => `<meta property="og:${name}" content="${content}">`;
const FILLER = '<p>Some words.</p>'.repeat(1000);

describe('the title', () => {
  test.each([
    ['is og:title', `<title>Site</title>${og('title', 'Post')}${og('title', 'Other')}`, 'Post'],
    ['falls back to <title>', `${og('title', ' ')}<title>One</title><title>Two</title>`, 'One'],
    ['may be given by name', `<META CONTENT=Post NAME='OG:Title'>`, 'Post'],
    ['may have its colon escaped', `<meta property="og&#x3A;title" content="Post">`, 'Post'],
    ['may share its tag', `<meta property="twitter:title og:title" content="Post">`, 'Post'],
    ['is one that can be seen', `${og('title', '&#8203;')}<title>Page</title>`, 'Page'],
    ['cannot reverse the words beside it', '<title>A\u202e b\u009b</title>', 'A b'],
    ['may come late', `<title>Site</title><body>${FILLER}${og('title', 'Post')}`, 'Post'],
    ['is never a drawing’s', '<body><svg><title>Icon</title></svg><title>Page</title>', 'Page'],
    ['is not in a script', `<script>'${og('title', 'No')}'</script><title>Page</title>`, 'Page'],
    ['is not in a comment', `<!-- ${og('title', 'No')} --><title>Page</title>`, 'Page'],
    ['is not in a template', `<template>${og('title', 'No')}</template>`, null],
    ['is one line', '<title>\n A\u00a0\u3000 b\u0007 </title>', 'A b'],
    [
      'keeps markup as text',
      '<title><b>Hi</b><script>x()</script></title>',
      '<b>Hi</b><script>x()</script>',
    ],
    ['is what arrived of it', '<title>Half a ti', 'Half a ti'],
    ['may be missing', '<h1>Heading</h1>', null],
  ])('%s', (_, page, title) => expect(read(page).title).toBe(title));

  test('has its character references decoded exactly once', () => {
    const written = 'Salt &amp; Pepper &#8211; it&#x27;s &ldquo;easy&rdquo; &amp;lt;3';
    for (const page of [`<title>${written}</title>`, og('title', written)]) {
      expect(read(page).title).toBe("Salt & Pepper – it's “easy” &lt;3");
    }
  });

  test('is cut at 1,000 characters, and not inside one', () => {
    expect(read(`<title>${'🎂'.repeat(9000)}</title>`).title).toBe(`${'🎂'.repeat(499)}…`);
  });
});

describe('the image', () => {
  test.each([
    [
      og('image', '') + og('image', 'a b.png?x=1&amp;y=2&copy=3'),
      'https://example.org/news/a%20b.png?x=1&y=2&copy=3',
    ],
    [og('image', '//cdn.example/a.png') + og('image', '/b.png'), 'https://cdn.example/a.png'],
    [
      `${og('title', 'T')}${og('image', 'a.png')}<base href="/img/">`,
      'https://example.org/img/a.png',
    ],
    [og('image', 'javascript:alert(1)'), null],
    [og('image', 'file:///a.png'), null],
    [og('image', 'https://'), null],
    ['<meta name="twitter:image" content="/a.png"><img src="/b.png">', null],
  ])('in %s is %s', (page, image) => expect(read(page, 'text/html', 1).imageUrl).toBe(image));
});

describe('the encoding', () => {
  const GBK = [0xd6, 0xd0, 0xce, 0xc4];
  const titled = (before: string, title: number[], after = '') =>
    bytes(`${before}<title>`, title, `</title>${after}`);
  const HTTP_EQUIV = '<meta http-equiv="Content-Type" content="text/html; charset=Shift_JIS">';
  const JIS = [0x1b, 0x24, 0x42, 0x3c, 0x22, 0x1b, 0x28, 0x42];

  test.each([
    ['a meta tag saying gbk', titled('<meta charset=gbk>', GBK), '', '中文'],
    [
      'a meta tag saying utf-8',
      titled('<meta charset=utf-8>', [0x43, 0x61, 0x66, 0xc3, 0xa9]),
      '',
      'Café',
    ],
    ['an http-equiv tag', titled(HTTP_EQUIV, [0x93, 0xfa, 0x96, 0x7b]), '', '日本'],
    [
      'a meta tag after the title',
      titled('', GBK, `<!--${FILLER}--><meta charset=gb2312>`),
      '',
      '中文',
    ],
    [
      'an encoding whose bytes look like markup',
      titled('<meta charset=iso-2022-jp>', JIS),
      '',
      '滋',
    ],
    ['an XML declaration', titled('<?xml version="1.0" encoding="GBK"?>', GBK), '', '中文'],
    ['nothing, in a script that cannot be guessed', titled('', GBK), '', null],
    ['the header, over a meta tag', titled('<meta charset=utf-8>', GBK), '; charset="GBK"', '中文'],
    [
      'the byte-order mark, over the header',
      bytes('\ufeff<title>Café</title>'),
      '; charset=gbk',
      'Café',
    ],
    ['UTF-16', Buffer.from('\ufeff<title>中文</title>', 'utf16le'), '', '中文'],
    [
      'a meta tag that cannot be right',
      bytes('<meta charset=utf-16><title>Café</title>'),
      '',
      'Café',
    ],
    ['nothing, in UTF-8', bytes('<title>Café</title>'), '', 'Café'],
    ['nothing, in windows-1252', titled('', [0x93, 0x43, 0x61, 0x66, 0xe9, 0x94]), '', '“Café”'],
    ['an unknown name, with no garbage', titled('<meta charset=x-odd>', GBK), '', null],
    [
      'an unknown name, but plain letters',
      bytes('<title>Plain</title>'),
      '; charset=x-odd',
      'Plain',
    ],
    [
      'one that is not decoded',
      bytes('<meta charset=hz-gb-2312><title>~{VPND~}</title>'),
      '',
      null,
    ],
    ['the wrong name, with no garbage', titled('', GBK), '; charset=utf-8', null],
  ])('follows %s', (_, page, charset, title) => {
    for (const chunkBytes of [1, 7, Infinity]) {
      expect(read(page, `text/html${charset}`, chunkBytes).title).toBe(title);
    }
  });
});

test('reading stops once both tags are found', () => {
  const reader = createPageReader(URL_OF_PAGE, 'text/html');
  expect(reader.write(bytes(og('title', 'Post')))).toBe(false);
  expect(reader.write(bytes(og('image', 'https://example.org/a.png')))).toBe(true);
});

test('the answer does not depend on how the page is cut into chunks', () => {
  const part = fc.constantFrom(
    ...[og('title', 'Crème &amp; 中文'), og('image', '/a.png'), og('image', ''), '<p>og:image</p>'],
    ...['<title>Tête</title>', '<svg>', '</svg>', '<script>', '</script>', '<!--', '-->', '<p>'],
  );
  const whole = fc.array(part, { maxLength: 12 }).map((parts) => parts.join(''));
  fc.assert(
    fc.property(whole, fc.integer({ min: 1, max: 50 }), (page, chunkBytes) => {
      expect(read(`<body>${page}`, 'text/html', chunkBytes)).toEqual(read(`<body>${page}`));
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('a page of half a megabyte of spaces after “charset=” is read to its title', () => {
  const meta = `<meta http-equiv="Content-Type" content="charset=${' '.repeat(500_000)};">`;
  expect(read(`${meta}<title>Tides</title>`).title).toBe('Tides');
});
