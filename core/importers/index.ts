import type { Importer } from '../backup/import-source';
import { bookmarks } from './bookmarks';
import { evernote } from './evernote/evernote';
import { icalendar } from './icalendar/icalendar';
import { keep } from './keep';
import { markdown } from './markdown/markdown';
import { pocket } from './pocket';
import { simplenote } from './simplenote';
import { todoTxt } from './todo-txt';
import { todoist } from './todoist/todoist';

/** In the order in which they are asked. Almost any text passes for the last two. */
export const IMPORTERS: readonly Importer[] = [
  simplenote,
  keep,
  evernote,
  icalendar,
  bookmarks,
  todoist,
  pocket,
  todoTxt,
  markdown,
];
