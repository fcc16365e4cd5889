import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTestCore } from '../testing/test-core';
import { itemsOf, withLabel, withoutItem, withTick } from './checklist-lines';
import { asChecklist, looksLikeList } from './make-checklist';

const labels = (text: string) => itemsOf(text).map(({ label }) => label);

describe('reading items', () => {
  test('takes every Markdown marker, indents and Windows line ends', () => {
    expect(itemsOf('Trip\r\n- [ ] tent\r\n  * [X] pegs\r\n1. [x] map\r\n+ [ ]')).toMatchObject([
      { line: 1, label: 'tent', checked: false, indented: false },
      { line: 2, label: 'pegs', checked: true, indented: true },
      { line: 3, label: 'map', checked: true },
      { line: 4, label: '', checked: false },
    ]);
  });

  test.each(['a - [ ] b', '- [x](https://example.org)', '[ ] bare', '```\n- [ ] code\n```'])(
    'finds none in %j',
    (text) => expect(itemsOf(text)).toEqual([]),
  );

  test('a tick changes one character, and unticking gives the text back', () => {
    const line = fc.constantFrom('- [ ] a [ ] b', '  * [ ] $& é', '', 'words [x]', '2) [ ] c\r');
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        const text = lines.join('\n');
        for (const item of itemsOf(text)) {
          const ticked = withTick(text, item.line, true);
          expect(text.split('').filter((char, at) => char !== ticked[at])).toEqual([' ']);
          expect(itemsOf(ticked).filter(({ checked }) => checked)).toEqual([
            { ...item, checked: true },
          ]);
          expect(withTick(ticked, item.line, false)).toBe(text);
        }
      }),
      { seed: 6 },
    );
  });

  test('rewording keeps the tick, and pasted lines become items', () => {
    expect(withLabel('Hi\n  * [x] a', 1, 'b\nc\n- [x] d')).toBe(
      'Hi\n  * [x] b\n  * [ ] c\n- [x] d',
    );
    expect(withoutItem('Hi\n- [ ] a\n- [ ] b', 1)).toBe('Hi\n- [ ] b');
  });
});

describe('making a checklist', () => {
  test.each([
    ['milk, eggs, bread', ['milk', 'eggs', 'bread']],
    ['milk,eggs,bread', ['milk', 'eggs', 'bread']],
    ['milk, eggs and bread.', ['milk', 'eggs', 'bread']],
    ['milk, eggs, and salt and pepper', ['milk', 'eggs', 'salt and pepper']],
    ['1,000 nails; paint (red, matt); glue', ['1,000 nails', 'paint (red, matt)', 'glue']],
    ['https://example.org/a,b, tea, jam', ['https://example.org/a,b', 'tea', 'jam']],
    ['牛奶，鸡蛋、面包', ['牛奶', '鸡蛋', '面包']],
    ['tent\n\npegs, spare\nmap', ['tent', 'pegs, spare', 'map']],
    ['1. tent\n2. pegs\n• map', ['tent', 'pegs', 'map']],
  ])('%j is offered, and gives %j', (text, items) => {
    expect(looksLikeList(text)).toBe(true);
    expect(labels(asChecklist(text))).toEqual(items);
  });

  test.each([
    ['Shop: tea, jam #home #sat', 'Shop:\n- [ ] tea\n- [ ] jam\n\n#home #sat'],
    ['Trip\n- tent\n- map', 'Trip\n- [ ] tent\n- [ ] map'],
    ['call at 10:30 about room #12', '- [ ] call at 10:30 about room #12'],
  ])('%j becomes %j', (text, made) => expect(asChecklist(text)).toBe(made));

  test.each([
    'buy milk',
    'salt and pepper',
    'Well, I thought it would rain all day, but it never did',
    '- [ ] a, b, c',
  ])('%j is not offered', (text) => expect(looksLikeList(text)).toBe(false));
});

describe('in a note', () => {
  test('a tick leaves its date, link, tags and category as they were', async () => {
    const { core, add, settle, clock, restart } = await createTestCore();
    const note = await add('buy tomorrow 5pm #home\n- [ ] milk\n- [ ] https://example.org/tea');
    expect(note).toMatchObject({ dueDate: '2027-01-07', url: 'https://example.org/tea' });

    clock.advanceTo('2027-01-07T09:00');
    await core.checklists.tick(note.id, itemsOf(note.text)[1], true);
    await core.notes.finishEditing(note.id);
    const ticked = await settle(note.id);
    const text = note.text.replace('[ ] https', '[x] https');
    expect(ticked).toEqual({ ...note, text, updatedAt: clock.now().toISOString() });
    expect(await (await restart()).settle(note.id)).toEqual(ticked);
  });

  test('quick ticks all land, and one that arrives twice stays ticked', async () => {
    const { core, add, settle } = await createTestCore();
    const { id, text } = await add('- [ ] a\n- [ ] b');
    const [a, b] = itemsOf(text);
    await Promise.all([a, b, a].map((item) => core.checklists.tick(id, item, true)));
    expect((await settle(id)).text).toBe('- [x] a\n- [x] b');
  });

  test('a tick never lands on a line that took the place of its item', async () => {
    const { core, add, settle } = await createTestCore();
    const { id, text } = await add('- [ ] a\n- [ ] b');
    await core.notes.editText(id, '- [ ] b');
    await expect(core.checklists.tick(id, itemsOf(text)[0], true)).rejects.toThrow('has changed');
    expect((await settle(id)).text).toBe('- [ ] b');
  });

  test('an undo does not overwrite words that were typed or synced since', async () => {
    const { core, add, settle } = await createTestCore();
    const { id } = await add('milk, eggs');
    const undo = await core.checklists.make(id);
    await core.notes.editText(id, '- [ ] milk, eggs, jam');
    await expect(undo()).rejects.toThrow('has changed');
    expect((await settle(id)).text).toContain('jam');
  });

  test('making one can be undone, and is refused past the limit of a note', async () => {
    const { core, add, settle } = await createTestCore();
    const { id } = await add('milk, eggs, bread');
    const undo = await core.checklists.make(id);
    expect((await settle(id)).text).toBe('- [ ] milk\n- [ ] eggs\n- [ ] bread');
    await undo();
    expect((await settle(id)).text).toBe('milk, eggs, bread');

    const long = await add('ab\n'.repeat(5000));
    await expect(core.checklists.make(long.id)).rejects.toThrow('20,000');
  });
});
