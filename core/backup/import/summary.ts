import { shorten, startOfText } from '../../model/shorten';
import type { Remark } from '../foreign-note';

const MAX_EXAMPLES = 3;
const MAX_EXAMPLE_LENGTH = 60;
/** A reason that quotes its file could otherwise make the summary as long as the file. */
const MAX_REASONS = 30;

export interface RemarkGroup {
  readonly reason: string;
  readonly count: number;
  readonly examples: readonly string[];
}

export type Outcome = 'new' | 'updated' | 'restored' | 'unchanged';

export interface ImportSummary extends Readonly<Record<Outcome | 'skipped', number>> {
  /** What the files were taken to be: "Notesort backup", "Google Keep". */
  readonly formats: readonly string[];
  /** How many of the notes here were replaced, and now have a copy in Recently Deleted. */
  readonly setAside: number;
  readonly whySkipped: readonly RemarkGroup[];
  /** What imported notes had that was left out or changed. */
  readonly notKept: readonly RemarkGroup[];
}

export interface Remarks {
  add(remark: Remark): void;
  groups(): RemarkGroup[];
}

function asExample(what: string): string {
  const line = startOfText(what.trim(), 400).replace(/[\s\p{Cc}]+/gu, ' ');
  return shorten(line, MAX_EXAMPLE_LENGTH);
}

export function createRemarks(): Remarks {
  const byReason = new Map<string, { reason: string; count: number; examples: string[] }>();
  return {
    add(remark) {
      const hasRoom = byReason.size < MAX_REASONS || byReason.has(remark.reason);
      const reason = hasRoom ? remark.reason : 'Other reasons';
      const group = byReason.get(reason) ?? { reason, count: 0, examples: [] };
      byReason.set(reason, group);
      group.count++;
      if (group.examples.length === MAX_EXAMPLES) return;
      const example = asExample(remark.what);
      if (example && !group.examples.includes(example)) group.examples.push(example);
    },
    groups: () => [...byReason.values()],
  };
}
