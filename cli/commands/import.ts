import { summaryInWords, type ImportSummary, type RemarkGroup } from '@notesort/core';
import { pickedFile } from '../adapters/disk-files';
import type { SharedOptions } from '../options';
import { jsonLine, oneLine } from '../output';
import { withIdleCore } from '../with-core';
import { longWork } from './long-work';

function listed(heading: string, groups: readonly RemarkGroup[]): string[] {
  const lines = groups.map(({ reason, count, examples }) => {
    const shown = examples.map((example) => `“${example}”`).join(', ');
    return oneLine(`  ${reason} (${count})${shown && `: ${shown}`}`);
  });
  return lines.length > 0 ? [heading, ...lines] : [];
}

function inWords(summary: ImportSummary): string {
  return [
    `${summary.formats.join(', ')}: ${summaryInWords(summary)}`,
    ...listed('Skipped:', summary.whySkipped),
    ...listed('Not kept as it was:', summary.notKept),
    ...(summary.setAside > 0 ? ['What was replaced is in Recently Deleted.'] : []),
  ].join('\n');
}

/** It does not wait for sorting, which the next command takes up. */
export async function importFiles(paths: readonly string[], options: SharedOptions): Promise<void> {
  const files = await Promise.all(paths.map(pickedFile));
  await withIdleCore(options, async (core) => {
    const summary = await longWork((work) => core.backup.import(files, work));
    if (summary) console.log(options.json ? jsonLine(summary) : inWords(summary));
  });
}
