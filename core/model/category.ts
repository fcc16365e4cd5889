export const CATEGORIES = [
  'task',
  'idea',
  'knowledge',
  'reference',
  'journal',
  'waiting',
  'someday',
  'unclassified',
] as const;

export type Category = (typeof CATEGORIES)[number];

/** The picker and the prompt for Apple's model share these words. */
export const CATEGORY_MEANINGS: Readonly<Record<Category, string>> = {
  task: 'Something to do, soon or by a date',
  idea: 'Something new to make or try',
  knowledge: 'A fact, tip, lesson or quotation',
  reference: 'Details to look up later',
  journal: 'Your own day or feelings',
  waiting: 'The next move is someone else’s',
  someday: 'A wish, with no commitment',
  unclassified: 'Too little to tell',
};
