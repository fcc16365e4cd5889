import { describe, expect, test, vi } from 'vitest';
import { createFakeClock } from '../testing/fake-clock';
import { keywordSorter } from '../testing/keyword-sorter';
import { createTestCore, realWeights } from '../testing/test-core';
import { SorterBusyError } from './sorter';

const IDEA = { category: 'idea', confidence: 0.9 };
const sorterOf = (classify) => ({ isAvailable: async () => true, classify: vi.fn(classify) });
const refuse = () => Promise.reject(new Error('refused'));

/** A model whose answers come when the test says so. */
function heldSorter() {
  const calls = [];
  const sorter = sorterOf((text) => new Promise((answer) => calls.push({ text, answer })));
  return { sorter, calls, call: (n) => vi.waitUntil(() => calls[n], { interval: 1 }) };
}

describe('answers', () => {
  test.each([
    [{ category: 'idea', confidence: 0.6 }, 'idea', 0.6],
    [{ category: 'idea', confidence: 0.599 }, 'unclassified', 0.599],
    [{ category: 'idea', confidence: 1.01 }, 'unclassified', null],
    [{ category: 'idea', confidence: -0.1 }, 'unclassified', null],
    [{ category: 'idea', confidence: NaN }, 'unclassified', null],
    [{ category: 'recipe', confidence: 1 }, 'unclassified', null],
    ['idea', 'unclassified', null],
  ])('%j files the note as %s', async (reply, category, confidence) => {
    const { add } = await createTestCore({ systemSorter: sorterOf(async () => reply) });
    expect(await add('note')).toMatchObject({
      category,
      confidence,
      categorySource: 'model',
      classifyState: 'done',
    });
  });

  test('the user’s choice outlasts an edit, until the note is handed back', async () => {
    const { core, add, settle } = await createTestCore();
    const { id } = await add('idea: quiet kettle');
    await core.notes.file([id], 'journal');
    await core.notes.editText(id, 'buy a quiet kettle');
    await core.notes.finishEditing(id);
    expect(await settle(id)).toMatchObject({ category: 'journal', categorySource: 'user' });
    await core.notes.sortAutomatically([id]);
    expect(await settle(id)).toMatchObject({ category: 'task', categorySource: 'model' });
  });

  test('a late answer does not replace the user’s choice', async () => {
    const { sorter, call } = heldSorter();
    const { core, settle } = await createTestCore({ systemSorter: sorter });
    const { id } = await core.notes.capture('note');
    const asked = await call(0);
    await core.notes.file([id], 'journal');
    asked.answer(IDEA);
    expect(await settle(id)).toMatchObject({ category: 'journal' });
  });

  test('a late answer does not apply to new text', async () => {
    const { sorter, call } = heldSorter();
    const { core, settle } = await createTestCore({ systemSorter: sorter });
    const { id } = await core.notes.capture('old');
    const asked = await call(0);
    await core.notes.editText(id, 'new');
    await core.notes.finishEditing(id);
    asked.answer(IDEA);
    expect((await call(1)).text).toBe('new');
    (await call(1)).answer({ category: 'someday', confidence: 1 });
    expect(await settle(id)).toMatchObject({ category: 'someday' });
  });
});

describe('the queue', () => {
  test('asks about one note at a time, with new captures ahead of imported notes', async () => {
    const { sorter, call, calls } = heldSorter();
    const { core, ports } = await createTestCore({ systemSorter: sorter });
    await core.notes.captureMany(['first', 'imported']);
    await call(0);
    await ports.sql.exec(`UPDATE notes SET origin = 'import'`);
    await core.notes.capture('captured');
    for (const n of [0, 1, 2]) {
      const asked = await call(n);
      expect(calls).toHaveLength(n + 1);
      asked.answer(IDEA);
    }
    expect(calls.map(({ text }) => text)).toEqual(['first', 'captured', 'imported']);
  });

  test('on a slow device, the first answers are shown before the last are worked out', async () => {
    const clock = createFakeClock();
    const pause = async () => clock.advance(20);
    const ports = { clock, pause, systemSorter: null, loadWeights: realWeights };
    const { core } = await createTestCore(ports);
    const sortedCounts = new Set<number>();
    core.watch(async () => void sortedCounts.add((await core.notes.counts()).task));
    await core.notes.captureMany(Array(60).fill('call the plumber about the kitchen tap'));
    await core.settled();
    expect([...sortedCounts].filter((count) => count > 0 && count < 60)).not.toEqual([]);
    expect(sortedCounts).toContain(60);
  });

  test('a call over 10 seconds fails, and the next note is still sorted', async () => {
    const { sorter, call } = heldSorter();
    const { core, clock, settle } = await createTestCore({ systemSorter: sorter });
    const [stuck, next] = await core.notes.captureMany(['stuck', 'next']);
    await call(0);
    clock.advance(10_000);
    (await call(1)).answer(IDEA);
    expect(await settle(stuck)).toMatchObject({ classifyState: 'failed' });
    expect(await settle(next)).toMatchObject({ category: 'idea' });
  });

  test('a failed call is retried once at the next foreground, then the built-in model answers', async () => {
    const systemSorter = sorterOf(refuse);
    const { core, add, settle } = await createTestCore({ systemSorter, loadWeights: realWeights });
    const { id, classifyState } = await add('buy milk');
    expect([classifyState, systemSorter.classify.mock.calls.length]).toEqual(['failed', 1]);
    core.wake('foreground');
    expect(await settle(id)).toMatchObject({ category: 'task', classifyState: 'done' });
    expect(systemSorter.classify).toHaveBeenCalledTimes(2);
  });

  test('with no other model, a note that failed twice is left to the user', async () => {
    const systemSorter = sorterOf(refuse);
    const { core, add, settle } = await createTestCore({ systemSorter });
    const { id } = await add('note');
    for (let n = 0; n < 3; n++) {
      core.wake('foreground');
      expect(await settle(id)).toMatchObject({ category: 'unclassified', classifyState: 'failed' });
    }
    expect(systemSorter.classify).toHaveBeenCalledTimes(2);
  });

  test('a rate limit makes the queue wait, and uses up no retry', async () => {
    const systemSorter = sorterOf(() => Promise.reject(new SorterBusyError()));
    const { add, settle, clock } = await createTestCore({ systemSorter });
    const { id } = await add('buy milk');
    expect(await add('buy eggs')).toMatchObject({ classifyState: 'pending' });
    expect(systemSorter.classify).toHaveBeenCalledTimes(1);
    systemSorter.classify.mockImplementation(keywordSorter.classify);
    clock.advance(30_000);
    expect(await settle(id)).toMatchObject({ category: 'task', sortFailures: 0 });
  });
});

describe('the choice of model', () => {
  const MANUAL = { category: 'unclassified', categorySource: 'none', classifyState: 'unavailable' };

  test('notes saved with sorting off are sorted when it is turned on', async () => {
    const { core, add, settle } = await createTestCore();
    await core.settings.update({ sorting: 'off' });
    const [left, chosen] = [await add('buy milk'), await add('buy eggs')];
    expect([left, await core.sorting.status()]).toMatchObject([MANUAL, 'off']);
    await core.notes.file([chosen.id], 'idea');
    await core.settings.update({ sorting: 'automatic' });
    expect(await settle(left.id)).toMatchObject({ category: 'task' });
    expect(await settle(chosen.id)).toMatchObject({ category: 'idea' });
  });

  test('a model that cannot load means manual sorting, until it can', async () => {
    const loadWeights = vi.fn(async () => new Uint8Array(100));
    const { core, add, settle } = await createTestCore({ systemSorter: null, loadWeights });
    const note = await add('buy milk');
    expect([note, await core.sorting.status()]).toMatchObject([MANUAL, 'unavailable']);
    loadWeights.mockImplementation(realWeights);
    core.wake('foreground');
    expect(await settle(note.id)).toMatchObject({ category: 'task' });
    expect(await core.sorting.status()).toBe('built-in');
  });

  test('Built-in never asks the system’s model', async () => {
    const systemSorter = sorterOf(async () => IDEA);
    const { core, add } = await createTestCore({ systemSorter, loadWeights: realWeights });
    expect(await core.sorting.status()).toBe('system');
    await core.settings.update({ sorting: 'built-in' });
    expect(await add('buy milk')).toMatchObject({ category: 'task' });
    expect(systemSorter.classify).not.toHaveBeenCalled();
  });

  test('an unsure note offers its two likeliest categories', async () => {
    const systemSorter = sorterOf(async () => ({ category: 'idea', confidence: 0.3 }));
    const { add } = await createTestCore({ systemSorter, loadWeights: realWeights });
    expect(await add('buy milk')).toMatchObject({
      category: 'unclassified',
      guesses: ['task', expect.any(String)],
    });
  });
});

const RECIPES = [
  'Pancakes: 200g flour, 2 eggs, 300ml milk, pinch of salt',
  'Tomato soup: 1kg tomatoes, 1 onion, 500ml stock, simmer 20 min',
  'Flapjacks: 250g oats, 125g butter, 3 tbsp syrup, bake at 180',
  'Dal: 1 cup red lentils, 3 cups water, 1 tsp turmeric, 2 cloves garlic',
  'Scones: 350g flour, 85g butter, 175ml milk, bake 10 min at 220',
];
const ANOTHER = 'Shortbread: 300g flour, 200g butter, 100g sugar, bake 20 min at 160';

describe.each([
  ['the built-in model', null],
  ['the system’s model', sorterOf(async () => ({ category: 'reference', confidence: 0.9 }))],
])('learning while %s answers', (_, systemSorter) => {
  test('later notes follow corrections, after a restart too, until those notes go', async () => {
    const before = await createTestCore({ systemSorter, loadWeights: realWeights });
    expect((await before.add(ANOTHER)).category).toBe('reference');
    const ids = await before.core.notes.captureMany(RECIPES);
    await before.core.notes.file(ids, 'knowledge');
    const { core, add } = await before.restart();
    expect((await add(ANOTHER)).category).toBe('knowledge');
    expect((await add('tyres 33 front 31 rear')).category).toBe('reference');
    await core.notes.remove(ids);
    expect((await add(ANOTHER)).category).toBe('reference');
  });
});

test.each([
  ['is wrong in its own way', { category: 'idea', confidence: 0.9 }, 'knowledge'],
  ['alone is wrong', { category: 'idea', confidence: 0.9 }, 'reference'],
  ['is unsure', { category: 'idea', confidence: 0.3 }, 'knowledge'],
  ['gives no answer', null, 'knowledge'],
])('corrections are followed when the system’s model %s', async (_, reply, chosen) => {
  const systemSorter = sorterOf(async () => reply);
  const { core, add } = await createTestCore({ systemSorter, loadWeights: realWeights });
  const unrelated = (await add('slept badly again')).category;
  await core.notes.file(await core.notes.captureMany(RECIPES), chosen);
  expect((await add(ANOTHER)).category).toBe(chosen);
  expect((await add('slept badly again')).category).toBe(unrelated);
});

test('ticked tasks do not draw in a note on their topic that both models file elsewhere', async () => {
  const systemSorter = sorterOf(async () => ({ category: 'waiting', confidence: 0.9 }));
  const { core, add } = await createTestCore({ systemSorter, loadWeights: realWeights });
  const tasks = ['call', 'ring', 'email', 'pay', 'book'].map((verb) => `${verb} the plumber`);
  await core.notes.file(await core.notes.captureMany(tasks), 'task');
  expect((await add('waiting for the plumber')).category).toBe('waiting');
});
