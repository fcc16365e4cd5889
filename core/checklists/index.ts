export {
  blocksOf,
  itemsOf,
  withLabel,
  withoutItem,
  withTick,
  type ChecklistItem,
  type TextBlock,
} from './checklist-lines';
export { looksLikeList } from './make-checklist';
