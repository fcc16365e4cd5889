import type { ActOnNotes } from './use-note-actions';
import type { Selection } from './use-selection';

export type UseCardKeys = (selection: Selection, act: ActOnNotes, selectAll: () => void) => void;

/** Only the browser has keyboard shortcuts. */
export const useCardKeys: UseCardKeys = () => {};
