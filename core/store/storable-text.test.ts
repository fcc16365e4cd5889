import { expect, test } from 'vitest';
import { openNodeSql } from '../../cli/adapters/node-sql';
import { createBackupApp, handWritten } from '../backup/testing/backup-app';
import type { Sql, SqlValue } from './sql';

const WRITTEN = 'before\0after';
const STORED = 'before\ufffdafter';

/** The app on a driver that ends each text at a NUL, as the iPhone's does. */
function appThatCutsAtNul() {
  const whole = openNodeSql(':memory:');
  const cut = (params: readonly SqlValue[]) =>
    params.map((value) => (typeof value === 'string' ? value.split('\0', 1).join('') : value));
  const sql: Sql = {
    ...whole,
    query: (statement, params) => whole.query(statement, cut(params)),
    runEach: (statement, lists) => whole.runEach(statement, lists.map(cut)),
  };
  return createBackupApp({ sql });
}

test('what follows a NUL is kept and found, whether it was typed, shared or imported', async () => {
  const app = await appThatCutsAtNul();
  await app.add(WRITTEN);
  await app.core.intake.receive({ text: WRITTEN, images: [] });
  await app.bringIn(handWritten([{ text: WRITTEN, linkTitle: WRITTEN, tags: [WRITTEN] }]));
  expect(await app.texts()).toEqual([STORED, STORED, STORED]);
  expect((await app.core.search.find('after')).notes).toHaveLength(3);
  expect(await app.core.notes.get('note-0')).toMatchObject({
    linkTitle: STORED,
    tags: [{ name: 'before after' }],
  });
});

test('typing on after a pasted NUL makes no conflict copy', async () => {
  const app = await appThatCutsAtNul();
  const { id } = await app.add('before');
  await app.core.notes.editText(id, WRITTEN, 'before');
  await app.core.notes.editText(id, `${WRITTEN}!`, WRITTEN);
  expect(await app.texts()).toEqual([`${STORED}!`]);
});
