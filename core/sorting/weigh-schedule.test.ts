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
  ['flight 1/22 6:45a', '2027-01-22', '06:45'],
  ['passport appointment 2027-02-11 10:15', '2027-02-11', '10:15'],
  ['renew domain 2027-03-09', '2027-03-09', null],
  ['car service 1/29', '2027-01-29', null],
])(
  '%j is an appointment, although its digits look like details',
  async (text, dueDate, dueTime) => {
    expect(await add(text)).toMatchObject({ category: 'task', dueDate, dueTime });
  },
);

test.each([
  ['passport expires 2031-04-02', 'reference'],
  ['booking ref XK29PL 2/14', 'reference'],
  ['last bus 11:40pm', 'reference'],
  ['museum free sundays 10am', 'reference'],
  ['wrench 7/16', 'reference'],
  ['see the northern lights', 'someday'],
  ['library open mon-fri 9am', 'reference'],
  ["Tom's birthday 14 March", 'reference'],
])('%j stays %s, with no date', async (text, category) => {
  expect(await add(text)).toMatchObject({ category, dueDate: null });
});
