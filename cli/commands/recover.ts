import { join } from 'node:path';
import { createRecovery, findingsOf } from '@notesort/core';
import { devicePorts } from '../device-ports';
import type { SharedOptions } from '../options';
import { longWork } from './long-work';

export async function recover(options: SharedOptions): Promise<void> {
  const recovery = createRecovery(devicePorts(options));
  if (!(await recovery.isDamaged())) {
    const sound = 'The notes database is sound. Nothing was changed.';
    return console.log(options.json ? JSON.stringify({ damaged: false }) : sound);
  }
  const report = await longWork((work) => recovery.recover(work));
  if (!report) return;
  const kept = (await recovery.keptFiles()).map((name) => join(options.data, name));
  if (options.json) return console.log(JSON.stringify({ damaged: true, ...report, kept }));
  for (const { title, detail } of findingsOf(report, (time) => time.replace('T', ' '))) {
    console.log(`${title}. ${detail}`);
  }
  console.log(['The damaged files are kept, and no longer used:', ...kept].join('\n  '));
}
