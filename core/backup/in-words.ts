import type { ExportSummary } from './export-backup';
import type { ImportSummary } from './import/summary';

export const OUTCOMES = ['new', 'updated', 'restored', 'unchanged', 'skipped'] as const;

export function grouped(count: number): string {
  return String(count).replace(/\B(?=(?:\d{3})+$)/g, ',');
}

/** "1 note", "1,200 notes". */
export function counted(count: number, noun: 'note' | 'photo'): string {
  return `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "2 restored, 3 unchanged". */
export function summaryInWords(summary: ImportSummary): string {
  const found = OUTCOMES.filter((outcome) => summary[outcome] > 0);
  return found.map((outcome) => `${grouped(summary[outcome])} ${outcome}`).join(', ') || 'No notes';
}

export function exportInWords({ notes, photos, missingPhotos }: ExportSummary): string {
  const alsoPhotos = photos > 0 ? ` and ${counted(photos, 'photo')}` : '';
  const exported = `Exported ${counted(notes, 'note')}${alsoPhotos}.`;
  if (missingPhotos === 0) return exported;
  return `${exported} ${counted(missingPhotos, 'photo')} could not be found on this device.`;
}
