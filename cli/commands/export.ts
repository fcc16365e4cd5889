import { extname } from 'node:path';
import { exportInWords, UserError, type BackupFormat } from '@notesort/core';
import { fileSink } from '../adapters/disk-files';
import type { SharedOptions } from '../options';
import { withIdleCore } from '../with-core';
import { longWork } from './long-work';

const FORMATS: Readonly<Record<string, BackupFormat>> = { '.json': 'json', '.zip': 'markdown' };

export async function exportFile(file: string, options: SharedOptions): Promise<void> {
  const format = FORMATS[extname(file).toLowerCase()];
  if (!format) {
    throw new UserError('bad-input', 'End the name with .json for JSON, or .zip for Markdown.');
  }
  await withIdleCore(options, async (core) => {
    const summary = await longWork(async (work) =>
      core.backup.export(format, await fileSink(file), work),
    );
    if (!summary) return;
    console.log(
      options.json
        ? JSON.stringify({ file, format, ...summary })
        : `${file}: ${exportInWords(summary)}`,
    );
  });
}
