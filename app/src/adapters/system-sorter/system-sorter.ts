import type { Sorter } from '@notesort/core';

/** Android and browsers have no language model of their own to offer. */
export const systemSorter: Sorter | null = null;
