import { expect, test } from 'vitest';
import { isBareAddress, linkOf, partsOf } from './address';

test.each([
  ['see https://example.org/a.', 'https://example.org/a'],
  ['(https://example.org/a), then', 'https://example.org/a'],
  ['https://example.org/Mercury_(planet)!', 'https://example.org/Mercury_(planet)'],
  ['[read](https://example.org/a_(b))', 'https://example.org/a_(b)'],
  ['“https://example.org/?q=a,b&r[]=1”', 'https://example.org/?q=a,b&r[]=1'],
  ['www.example.org/x and http://other.example', 'https://www.example.org/x'],
  ['HTTP://EXAMPLE.ORG', 'HTTP://EXAMPLE.ORG'],
  ['http://[::1]:8080/a', 'http://[::1]:8080/a'],
  ['run `https://example.org/a` first', 'https://example.org/a'],
  ['\u202ahttps://example.org/a\u202c', 'https://example.org/a'],
  ['【https://example.org/a】', 'https://example.org/a'],
  ['awww.so.cute', null],
  ['me@www.example.org', null],
  ['www. and https:// alone', null],
  ['javascript:alert(1) ftp://example.org', null],
])('the link in %j is %j', (text, link) => expect(linkOf(text)).toBe(link));

test.each([
  [' https://example.org/a \n', true],
  ['<www.example.org>.', true],
  ['\ufffchttps://example.org/a\u200b', true],
  ['«https://example.org/a»。', true],
  ['read https://example.org', false],
  ['https://example.org https://example.com', false],
])('%j is a bare address: %s', (text, bare) => expect(isBareAddress(text)).toBe(bare));

test('a line break in a fragment does not make an address be searched over and over', () => {
  expect(partsOf(`https://${'a'.repeat(200_000)}#b\nc`)?.fragment).toBe('#b\nc');
});
