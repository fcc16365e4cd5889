import type { Core } from '@notesort/core';

/** Only Android hands a notification's buttons to an app that is closed. */
export const answerInBackground: (startCore: () => Promise<Core>) => void = () => {};
