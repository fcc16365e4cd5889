export { suggestedDue } from './due-from-text';
export type { Dates } from './dates';
export type { RegionPort } from './region';
