/** Only the browser has keyboard shortcuts. */
export function useAppShortcuts(): void {}
