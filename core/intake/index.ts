export type { IntakeQueue } from './queue';
export { joinSharedParts, type Share } from './shared-note';
