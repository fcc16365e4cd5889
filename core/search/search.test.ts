import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { highlight } from '../index';
import { createTestCore } from '../testing/test-core';
import { fold } from './fold';

const marked = (text, query) => highlight(text, query).map((h) => text.slice(h.start, h.end));

// With 1,001 newer notes, the ones under test are past the scan and come from the index.
describe.each([
  ['among the newest notes', 0],
  ['through the index', 1001],
])('%s', (_, newer) => {
  async function searching(texts) {
    const app = await createTestCore();
    await app.core.settings.update({ sorting: 'off' });
    const ids = await app.core.notes.captureMany(texts);
    await app.core.notes.captureMany(Array(newer).fill('0'));
    const find = async (query, options) =>
      (await app.core.search.find(query, options)).notes.map(({ text }) => text);
    return { ...app, ids, find };
  }

  test('accents are not needed, and the highlight covers the word as written', async () => {
    const texts = ['🎂 Crème brûlée'.normalize('NFC'), '🎂 Crème brûlée'.normalize('NFD')];
    const { find } = await searching(texts);
    expect(await find('BRULEE')).toEqual([texts[1], texts[0]]);
    expect(marked(texts[0], 'BRULEE')).toEqual(['brûlée'.normalize('NFC')]);
    expect(marked(texts[1], 'BRULEE')).toEqual(['brûlée'.normalize('NFD')]);
  });

  test('a note that has the word’s letters only in pieces is not found', async () => {
    const { find } = await searching(['bacon, act two', 'bacteria']);
    expect(await find('bact')).toEqual(['bacteria']);
  });

  test('punctuation is literal', async () => {
    const [code, sale] = ['Learn C++ (soon?)', '50% off, aisle 12-4'];
    const { find } = await searching([code, sale, 'plain']);
    for (const query of ['?', '(', 'c++']) expect(await find(query)).toEqual([code]);
    for (const query of ['%', '12-4']) expect(await find(query)).toEqual([sale]);
    for (const query of ['.', '_', '\\', '"', 'pla*', 'plain OR off', "'; DROP TABLE notes", ' ']) {
      expect(await find(query)).toEqual([]);
    }
  });

  test.each([
    ['Don’t say “no”', `don't "no"`],
    ['Straße in Łódź', 'lodz STRASSE'],
    ['ΟΔΟΣ İstanbul', 'οδος istanbul'],
    ['東京タワー', '東京'],
    ['한국어'.normalize('NFD'), '국어'],
    ['I ❤️ tea', '❤'],
    ['ends in z', 'z'],
  ])('%j is found by %j', async (text, query) => {
    expect(await (await searching([text, 'other'])).find(query)).toEqual([text]);
  });

  test('a done note is found by its tag, unless completed notes are left out', async () => {
    const { core, ids, find } = await searching(['send report']);
    await core.tags.add(ids, 'Work');
    await core.tasks.setDone(ids[0], true);
    for (const query of ['work', '#work', 'report wo']) {
      expect(await find(query)).toEqual(['send report']);
    }
    expect(await find('work', { includeDone: false })).toEqual([]);
  });

  test('search gives exactly what a plain scan gives, through edits, tags and deletions', async () => {
    const { core, clock } = await searching([]);
    const unit = fc.constantFrom(...'aaabbcAB  \nÉéeß’\'"%_\\*-#(Σς東🎂\0', '\u0301', 'ss');
    const text = fc.string({ unit, minLength: 1, maxLength: 14 }).filter((t) => t.trim() !== '');
    const steps = fc.sample(fc.tuple(text, fc.nat(), fc.nat(5)), { seed: 7, numRuns: 300 });
    const ids = [];
    for (const [words, pick, action] of steps) {
      // Each is older than the filler, and some are as old as each other.
      clock.advance(ids.length === 0 ? -1e6 : (pick % 3) - 1);
      const id = ids[pick % ids.length];
      if (!id || action > 2) ids.push((await core.notes.capture(words)).id);
      else if (action === 0) await core.notes.editText(id, words);
      else if (action === 1) await core.tags.add([id], `t${words}`);
      else if (pick % 2) await core.notes.remove([id]);
    }
    const { notes } = await core.notes.list({}, { limit: 5000 });
    const fields = notes.map((note) =>
      [note.text, ...note.tags.map((t) => `#${t.name}`)].map(fold),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, minLength: 1, maxLength: 5 }), async (query) => {
        const words = fold(query).split(/\s/).filter(Boolean);
        const scanned = notes.filter(
          (_, at) => words.length && words.every((w) => fields[at].some((f) => f.includes(w))),
        );
        const found = [];
        let after = null;
        do {
          const page = await core.search.find(query, { after, limit: 40 });
          found.push(...page.notes);
          after = page.next;
        } while (after);
        expect(found.map(({ id }) => id)).toEqual(scanned.map(({ id }) => id));
      }),
      { seed: 2, numRuns: 400 },
    );
  });
});

test.each([
  ['too many to sort', 1100, 1],
  ['common enough to scan for', 60, 20],
])('matches that are %s come newest first', async (_, count, every) => {
  const { core } = await createTestCore();
  await core.settings.update({ sorting: 'off' });
  const texts = Array.from({ length: count * every }, (_, n) => (n % every ? '-' : `plum ${n}`));
  await core.notes.captureMany([...texts, ...Array(every > 1 ? 0 : 250).fill('-')]);
  const { notes } = await core.search.find('plum');
  const plums = texts.filter((text) => text !== '-').reverse();
  expect(notes.map(({ text }) => text)).toEqual(plums.slice(0, 50));
});

test('a highlight, folded, holds the word that was searched for', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'grapheme' }), (left, right) => {
      expect(marked(`${left} Zèßq ${right}`, 'zessq')).toEqual(['Zèßq']);
    }),
    { seed: 3 },
  );
  expect(marked('banana split', 'ana ban lit')).toEqual(['bana', 'lit']);
});

test('a pasted page is refused as a query', async () => {
  const { core } = await createTestCore();
  await expect(core.search.find('a '.repeat(501))).rejects.toThrow(/1,000/);
  const manyWords = Array.from({ length: 450 }, (_, n) => String.fromCharCode(0x4e00 + n));
  expect((await core.search.find(manyWords.join(' '))).notes).toEqual([]);
});
