export { completeHashtag, unfinishedHashtag } from './complete-hashtag';
export type { TagUse } from './list-tags';
