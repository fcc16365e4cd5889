export { createCore, type Core } from './core';
export type { Ports } from './ports';

export * from './model/address';
export * from './model/category';
export * from './model/due';
export * from './model/note';
export * from './model/note-text';
export * from './model/photo';
export * from './model/tag';
export * from './model/time';
export * from './model/user-error';

export * from './calendar';
export * from './dates';
export * from './links';
export * from './media';
export * from './photos';
export * from './reminders';
export * from './tasks';

export type { CaptureOptions } from './notes/capture';
export type { NoteCounts } from './notes/list-notes';
export { highlight, type Highlight } from './search/highlight';
export type { SearchOptions } from './search/search';
export { LAYOUTS, SORTING_CHOICES, THEMES, type Settings } from './settings/settings';
export { createAppleSorter, type AppleBridge } from './sorting/apple/apple-sorter';
export { keywordSorter } from './sorting/keyword-sorter';
export type { Sorter } from './sorting/sorter';
export type { SortingStatus } from './sorting/sorting';
export type { Undo } from './store/edit-notes';
export type { Cursor, NoteFilter, NotePage, PageRequest } from './store/note-pages';
export type { Sql, SqlValue } from './store/sql';
export { createStatementCache } from './store/statement-cache';
export { explainStorageError } from './store/storage-error';
export { localNow, type Clock } from './time/clock';
export { systemClock } from './time/system-clock';
