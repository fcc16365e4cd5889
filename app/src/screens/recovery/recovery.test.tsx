import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNotes, type SqlValue } from '@notesort/core';
import { firstDatabase, leavesOf, spoilPages } from '@notesort/core/testing/damage';
import { Directory, File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { unzipSync } from 'fflate';

import { openNodeSql } from '../../../../cli/adapters/node-sql';
import { storagePorts } from '../../adapters/storage-ports';
import { loadWeights } from '../../adapters/weights/load-weights';
import { startCore } from '../../boot/start-core';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// The app starts as on a phone, without what has nothing to do with storage.
jest.mock('../../adapters/notifier/notifier', () => ({ createNotifier: () => undefined }));
jest.mock('../../adapters/device-calendar/device-calendar', () => ({
  createDeviceCalendar: () => undefined,
}));
jest.mock('../../adapters/extensions/extensions', () => ({}));
jest.mock('../../adapters/links/previewer', () => ({ onReconnect() {} }));
jest.mock('../../adapters/sync/sync-ports', () => ({}));
jest.mock('../../adapters/system-sorter/system-sorter', () => ({
  systemSorter: jest.requireActual('@notesort/core/testing/keyword-sorter').keywordSorter,
}));
jest.mock('../../adapters/weights/load-weights', () => ({ loadWeights: () => Promise.reject() }));
jest.mock('../../widgets/widget-host', () => ({}));
jest.mock('../../adapters/pause/pause', () => ({ pause: async () => {} }));

const folder = mkdtempSync(join(tmpdir(), 'notesort-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** SQLite writes to a real folder, and expo-file-system's stand-in is shown what that holds. */
function mirror() {
  const shown = new Directory(Paths.document, 'SQLite');
  shown.create({ idempotent: true });
  for (const name of readdirSync(folder)) {
    new File(shown, name).write(new Uint8Array(readFileSync(join(folder, name))));
  }
}

jest.mocked(openDatabaseAsync).mockImplementation(async (name) => {
  const sql = openNodeSql(join(folder, name), { toRescue: true });
  mirror();
  const prepareAsync = async (statement: string) => ({
    finalizeAsync: async () => {},
    executeForRawResultAsync: async (params: SqlValue[]) => ({
      getAllAsync: () => sql.query(statement, params),
    }),
  });
  const isInTransactionAsync = () =>
    sql.exec('BEGIN; ROLLBACK').then(
      () => false,
      () => true,
    );
  const used = { execAsync: sql.exec, closeAsync: sql.close, prepareAsync, isInTransactionAsync };
  return used as unknown as SQLiteDatabase;
});

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('damage met while saving leads to a recovery that loses nothing, not even the draft', async () => {
  const before = await openNotes({ ...storagePorts, systemSorter: null, loadWeights });
  await before.notes.capture('buy milk');
  await before.backup.backUpIfDue();
  await before.notes.capture('after the backup');
  await before.settings.update({ sorting: 'off' });
  before.start();
  await before.settled();
  await before.close();
  const file = join(folder, 'notes.db');
  spoilPages(file, leavesOf(file, 'note_tags_by_tag'));

  jest.mocked(startCore).mockImplementation(jest.requireActual('../../boot/start-core').startCore);
  renderRouter('src/app');
  for (const attempt of [1, 2]) {
    fireEvent.changeText(await screen.findByLabelText('New note'), 'half a thought #home');
    await press('Save');
    expect(await screen.findByText(/^Today, .* · \d notes?$/)).toBeOnTheScreen();
    await expect(startCore()).rejects.toMatchObject({ code: 'database-unreadable' });
    if (attempt === 1) await press('Try opening again');
  }
  const damaged = firstDatabase(folder);

  await press('Recover my notes');
  expect(await screen.findByText('2 notes recovered')).toBeOnTheScreen();
  await press('Open my notes');
  expect(await screen.findByText('after the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('New note')).toHaveDisplayValue('half a thought #home');
  expect(firstDatabase(folder)).toEqual(damaged);

  act(() => router.navigate('/backups'));
  await press('Save the damaged files');
  const saved = unzipSync(await new File(jest.mocked(shareAsync).mock.lastCall![0]).bytes());
  expect(damaged.map(([name]) => [name, Buffer.from(saved[name!]!).toString('base64')])).toEqual(
    damaged,
  );
  await press('Delete the damaged files');
  await press('Delete them');
  expect((await storagePorts.databases.list()).sort()[0]).toBe('notes-2.db');
  expect(await storagePorts.databases.list()).not.toContain('notes.db');
  await (await startCore()).close();
});
