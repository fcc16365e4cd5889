import { expect, it } from 'vitest';
import { createTestCore, realWeights } from '../testing/test-core';
import { memoryFile } from '../testing/memory-backups';

const AT = '2026-01-01T00:00:00.000Z';

const filed = (category: string, count: number) =>
  Array.from({ length: count }, (_, at) => {
    return { id: `${category}-${at}`, text: `note ${at}`, createdAt: AT, updatedAt: AT, category };
  });

it('learns from the newest 100 notes of each category that arrive already filed', async () => {
  const { core, ports } = await createTestCore({ systemSorter: null, loadWeights: realWeights });
  const notes = [...filed('journal', 3), ...filed('idea', 300)];
  await core.backup.import([memoryFile('notes.json', JSON.stringify({ version: 1, notes }))]);
  await core.settled();

  const examples = await ports.sql.query(
    'SELECT noteId, vector IS NOT NULL FROM sort_examples ORDER BY seq',
    [],
  );
  expect(examples).toEqual([...notes.slice(0, 3), ...notes.slice(-100)].map(({ id }) => [id, 1]));
});
