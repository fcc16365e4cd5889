/** Only the browser has keyboard shortcuts. */
export function ShortcutsRow(): null {
  return null;
}
