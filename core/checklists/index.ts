export {
  blocksOf,
  itemsOf,
  withLabel,
  withoutItem,
  withTick,
  type ChecklistItem,
} from './checklist-lines';
export { looksLikeList } from './make-checklist';
