import { expect, test } from 'vitest';
import { createTestCore, realWeights } from '../testing/test-core';

const { add } = await createTestCore({ systemSorter: null, loadWeights: realWeights });

test.each([
  'stretch every day',
  'Meditate every day at 7am',
  'gym weekdays 7am',
  'remind me of my anniversary every year on june fifth',
])('%j is a repeating task', async (text) => {
  expect(await add(text)).toMatchObject({ category: 'task', repeat: expect.any(Object) });
});

test.each([
  ['see the northern lights', 'someday'],
  ['library open mon-fri 9am', 'reference'],
  ["Tom's birthday 14 March", 'reference'],
])('%j stays %s, with no date', async (text, category) => {
  expect(await add(text)).toMatchObject({ category, dueDate: null });
});
