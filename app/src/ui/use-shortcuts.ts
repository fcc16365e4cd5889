/** What each key does, by its `KeyboardEvent.key`. */
export type Shortcuts = Readonly<Record<string, (() => void) | undefined>>;

/** Only the browser has keyboard shortcuts. */
export const useShortcuts: (shortcuts: Shortcuts, enabled?: boolean) => void = () => {};
