import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createCore, explainStorageError, systemClock, UserError, type Core } from '@notesort/core';
import { backupFolder } from './adapters/disk-files';
import { imageFromBytes } from './adapters/image-from-bytes';
import { mediaFolder } from './adapters/media-folder';
import { openNodeSql } from './adapters/node-sql';
import { previewer } from './adapters/previewer';
import { processRegion } from './adapters/region';
import { shiftedClock } from './adapters/shifted-clock';
import type { SharedOptions } from './options';
import { reportFailure } from './output';

async function openCore({ data, now, offline }: SharedOptions): Promise<Core> {
  const file = join(data, 'notes.db');
  try {
    mkdirSync(data, { recursive: true, mode: 0o700 });
    return await createCore({
      sql: openNodeSql(file),
      clock: now ? shiftedClock(now) : systemClock,
      region: processRegion,
      media: mediaFolder(join(data, 'media')),
      previewer: offline ? undefined : previewer({ thumbnails: false }),
      backupFolder: backupFolder(join(data, 'backups')),
      imageFromBytes,
      newId: randomUUID,
      pause: () => setImmediate(),
      systemSorter: null,
      loadWeights: () => readFile(new URL('weights.bin', import.meta.url)),
    });
  } catch (failure) {
    const error = explainStorageError(failure);
    if (!(error instanceof UserError)) throw error;
    throw new UserError(error.code, `${error.message} (${file})`, { cause: error });
  }
}

/** Runs a command on the notes, with no jobs beside it. */
export async function withIdleCore(
  options: SharedOptions,
  command: (core: Core) => Promise<void>,
): Promise<void> {
  const core = await openCore(options);
  try {
    await command(core);
  } finally {
    await core.close();
  }
}

/** Runs a command while jobs finish whatever an interrupted one left undone, then backs up. */
export const withCore: typeof withIdleCore = (options, command) =>
  withIdleCore(options, async (core) => {
    core.onProblem(reportFailure);
    core.start();
    await command(core);
    await core.backup.backUpIfDue();
  });

/** For commands that should find the notes sorted and never wait for a page. */
export const withSettledCore: typeof withCore = (options, command) =>
  withCore({ ...options, offline: true }, async (core) => {
    await core.settled();
    await command(core);
  });

/** For commands that show headlines: links that were left waiting are visited first. */
export const withPreviews: typeof withCore = (options, command) =>
  withCore(options, async (core) => {
    await core.links.settled();
    await command(core);
  });
