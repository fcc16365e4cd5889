import { UserError, type Sql } from '@notesort/core';
import wasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { wrap } from 'comlink';
import { Asset } from 'expo-asset';
import type { OpenInWorker } from './sql-worker';

async function openIn(worker: Worker): Promise<Sql | null> {
  const crashed = new Promise<never>((_, reject) => worker.addEventListener('error', reject));
  try {
    const wasmUrl = new URL(Asset.fromModule(wasm).uri, window.location.href).href;
    return await Promise.race([wrap<OpenInWorker>(worker)(wasmUrl), crashed]);
  } catch (cause) {
    worker.terminate();
    throw new UserError(
      'storage-failed',
      'This browser’s storage could not be opened. It may be full, or turned off as it is in ' +
        'some private windows. Your notes have not been changed.',
      { cause },
    );
  }
}

/** SQLite in a worker, on the browser's private file system. */
export async function openSql(): Promise<Sql> {
  const worker = new Worker(new URL('./sql-worker', window.location.href));
  const remote = await openIn(worker);
  if (!remote) {
    worker.terminate();
    throw new UserError(
      'database-in-use',
      'Your notes are open in another tab. Use that tab, or close it and try again.',
    );
  }
  // Without this the browser may clear the notes when space runs low. Some ask the user first.
  void navigator.storage.persist();
  return {
    query: (statement, params) => remote.query(statement, params),
    runEach: async (statement, paramLists) =>
      paramLists.length > 0 ? remote.runEach(statement, paramLists) : undefined,
    exec: (script) => remote.exec(script),
    // As when the tab closes. SQLite's own closing would empty the log into the database and delete
    // it, even if either is damaged.
    close: async () => worker.terminate(),
  };
}
