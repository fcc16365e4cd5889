export { FIRST_DAY, LAST_DAY, MAX_INTERVAL } from '../model/due';
export * from '../time/calendar-days';
export { withDay, withRepeat, type RepeatPattern } from './edit-due';
export { isOverdue, occurrenceToTick } from './occurrences';
export type { HabitRecord } from './streaks';
export { SCREENFUL, TODAY_SECTIONS, type TaskList } from './task-lists';
export { taskTitle } from './task-title';
