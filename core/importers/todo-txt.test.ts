import { expect, test } from 'vitest';
import { importText } from './testing/import-into-app';

test.each([
  ['(A) 2026-03-02 Wash up', { text: 'Wash up', priority: 'high', createdOn: '2026-03-02' }],
  ['(B) Wash up', { priority: 'medium', category: 'task' }],
  ['(Q) Wash up', { priority: 'low' }],
  ['(a) Wash up (B)', { text: '(a) Wash up (B)', priority: null }],
  ['due:2027-02-01', { text: 'due:2027-02-01', dueDate: '2027-02-01' }],
  ['xerox it', { text: 'xerox it', done: false }],
  [
    'x 2026-03-04 2026-03-02 Wash up pri:A',
    {
      text: 'Wash up',
      doneAt: '2026-03-04T17:00:00.000Z',
      createdOn: '2026-03-02',
      priority: 'high',
    },
  ],
  ['x (B) 2026-03-04 Wash up', { text: 'Wash up', done: true, priority: 'medium' }],
  ['Mail a@b.example 1+1 @Büro, +C++ @ + @猫', { tags: ['Büro', 'C++', '猫'] }],
  ['Pay due:2027-02-01 rent', { text: 'Pay rent', dueDate: '2027-02-01', dueTime: null }],
  ['Pay due:2027-02-30', { text: 'Pay due:2027-02-30', dueDate: null }],
  [
    'Pay due:2027-01-31 rec:+3m',
    { repeat: { freq: 'monthly', interval: 3, anchor: '2027-01-31' } },
  ],
  ['Stand up rec:1b', { dueDate: '2027-01-06', repeat: { weekdays: [1, 2, 3, 4, 5] } }],
  ['Stand up due:2027-01-09 rec:3b', { text: 'Stand up rec:3b', repeat: null }],
  ['x Pay due:2027-01-01 rec:1m', { done: true, repeat: null }],
])('%s', async (line, expected) => {
  expect((await importText('todo.txt', line)).notes).toMatchObject([expected]);
});

test('a line that repeats another is a task too', async () => {
  expect((await importText('list.txt', 'Milk\n\nMilk\nEggs\n')).texts).toEqual([
    'Eggs',
    'Milk',
    'Milk',
  ]);
});

test('a text file of paragraphs is one note, not a list of tasks', async () => {
  const { summary } = await importText('letter.txt', `Dear Jo,\n\n${'We walked on. '.repeat(30)}`);
  expect(summary).toMatchObject({ formats: ['Markdown'], new: 1 });
});
