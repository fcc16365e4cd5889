export const MAX_LINK_TITLE_LENGTH = 1000;

/** One line of plain text, or null if nothing is left of it. */
export function toLinkTitle(written: string): string | null {
  const line = written
    .replace(/[^\s -\uffff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (line.length <= MAX_LINK_TITLE_LENGTH) return line || null;
  return `${line.slice(0, MAX_LINK_TITLE_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
