/** A browser has no menu of actions. Its keys and the selection bar do the same. */
export const useReaderActions = (): object => ({});
