import { useLive } from './use-live';

/** Whether no model files the notes, because sorting is off or none could be loaded. */
export function useSortsByHand(): boolean {
  const status = useLive(['sorting-status'], (core) => core.sorting.status());
  return status === 'off' || status === 'unavailable';
}
